import { expect, test } from 'vitest';

import { DAY, HOUR } from '@/constants/time';

import { ADDRESS } from '../../support/mailbox';
import { withLinkedMailbox } from './setup';

const question = { text: 'Can you join us on Friday?', at: Date.now() - HOUR };

test('only a person who asks the user something is waiting', async () => {
  const { mailbox, sync, states } = await withLinkedMailbox();
  mailbox.receive({ ...question, subject: 'Asks' });
  mailbox.receive({ subject: 'Tells', text: 'It is signed.\r\n\r\n> Is it signed?' });
  mailbox.receive({ ...question, subject: 'In copy', to: 'tom@example.org', cc: ADDRESS });
  mailbox.receive({ ...question, subject: 'Letter', 'list-unsubscribe': '<mailto:a@example.org>' });
  mailbox.receive({ ...question, subject: 'Away', 'auto-submitted': 'auto-replied' });
  mailbox.receive({ ...question, subject: 'Returned', from: 'MAILER-DAEMON@example.org' });
  mailbox.receive({ ...question, subject: 'Old', at: Date.now() - 40 * DAY });
  await sync();
  expect(await states()).toEqual({
    Asks: 'waiting',
    Tells: 'arrived',
    'In copy': 'arrived',
    Letter: 'handled newsletter',
    Away: 'handled autoReply',
    Returned: 'arrived bounce',
    Old: 'handled old',
  });
});

test('what the user does in another mail program clears the item in one sync', async () => {
  const { mailbox, sync, states } = await withLinkedMailbox();
  mailbox.receive({ ...question, subject: 'Answered', 'message-id': '<1@example.org>' });
  mailbox.receive({ ...question, subject: 'Forwarded', 'message-id': '<2@example.org>' });
  const flagged = mailbox.receive({ ...question, subject: 'Flagged' });
  const archived = mailbox.receive({ ...question, subject: 'Archived' });
  await sync();

  mailbox.addSent({ 'in-reply-to': '<1@example.org>' });
  mailbox.addSent({ references: '<2@example.org>', to: 'tom@example.org' });
  mailbox.folders.setFlags('INBOX', [flagged], ['\\Answered']);
  mailbox.folders.expungeMessages('INBOX', [archived]);
  await sync();
  expect(await states()).toEqual({
    Answered: 'handled replied',
    Forwarded: 'waiting',
    Flagged: 'handled replied',
    Archived: 'handled filed',
  });
});

test('a thread holds together without References, and waits once', async () => {
  const { api, mailbox, sync, states, messages } = await withLinkedMailbox();
  const step = (number) => ({
    ...question,
    subject: `Mail ${number}`,
    at: Date.now() - (9 - number) * HOUR,
    'message-id': `<${number}@example.org>`,
    'in-reply-to': number > 1 ? `<${number - 1}@example.org>` : null,
  });
  mailbox.receive(step(1));
  mailbox.addSent(step(2));
  mailbox.receive(step(3));
  await sync();
  mailbox.receive(step(4));
  await sync();
  expect(await states()).toEqual({
    'Mail 1': 'handled replied',
    'Mail 3': 'handled newerMail',
    'Mail 4': 'waiting',
  });
  expect(await api.mailbox.thread({ threadId: (await messages())[0].threadId })).toHaveLength(4);
});

test('mail that the user moved back stays there until they answer again', async () => {
  const { user, mailbox, sync, states, messages } = await withLinkedMailbox();
  const uid = mailbox.receive({ ...question, subject: 'Asks', 'message-id': '<1@example.org>' });
  mailbox.addSent({ 'in-reply-to': '<1@example.org>' });
  mailbox.folders.setFlags('INBOX', [uid], ['\\Answered']);
  await sync();
  const { id } = (await messages()).find(({ folder }) => folder === 'inbox');
  await user.update('messages', id, { state: 'waiting', stateReason: 'byUser' });

  mailbox.folders.resetUidValidity('INBOX');
  mailbox.folders.resetUidValidity('Sent');
  await sync();
  await sync();
  expect(await states()).toEqual({ Asks: 'waiting byUser' });

  mailbox.addSent({ 'in-reply-to': '<1@example.org>' });
  await sync();
  expect(await states()).toEqual({ Asks: 'handled replied' });
});
