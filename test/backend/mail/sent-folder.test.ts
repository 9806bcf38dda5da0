import { expect, test } from 'vitest';

import { fileInSent, sendingAccount } from '@/backend/mailbox/outgoing';
import { HOUR } from '@/constants/time';

import { ADDRESS, rawMail } from '../../support/mailbox';
import { withLinkedMailbox } from './setup';

const HEADER_ID = '<reply@example.com>';
const reply = {
  from: ADDRESS,
  to: 'jonas@example.org',
  'message-id': HEADER_ID,
  'in-reply-to': '<1@example.org>',
};

async function withQuestion() {
  const setup = await withLinkedMailbox();
  const { user, mailbox, sync } = setup;
  mailbox.receive({ subject: 'Asks', text: 'Coming?', 'message-id': '<1@example.org>' });
  await sync();
  const account = await sendingAccount(user);
  return {
    ...setup,
    file: () => fileInSent(user, account, Buffer.from(rawMail(reply)), HEADER_ID),
  };
}

test('a reply is filed once, as read, and settles its thread at once', async () => {
  const { mailbox, file, sync, states, messages } = await withQuestion();
  await Promise.all([file(), file()]);
  expect(await states()).toEqual({ Asks: 'handled replied' });
  await sync();
  expect(mailbox.folders.listMessages('Sent')).toMatchObject([{ flags: ['\\Seen'] }]);
  expect(await messages()).toHaveLength(2);
});

test('a copy that the provider has filed is not doubled', async () => {
  const { mailbox, file } = await withQuestion();
  mailbox.addSent(reply);
  await file();
  expect(mailbox.folders.listMessages('Sent')).toHaveLength(1);
});

test('a reply that could not be filed is filed by a later sync, in a new Sent folder if need be', async () => {
  const { user, mailbox, file, sync, clock } = await withQuestion();
  mailbox.folders.deleteMailbox('Sent');
  mailbox.kit.script.add({ on: 'greeting', times: 1, close: true });
  await file();
  expect(() => mailbox.folders.listMessages('Sent')).toThrow();

  clock.now += HOUR;
  await Promise.all([sync(), sync()]);
  expect(mailbox.folders.listMessages('Sent')).toHaveLength(1);
  expect((await user.privateCollection('unfiledMail').get()).empty).toBe(true);
});
