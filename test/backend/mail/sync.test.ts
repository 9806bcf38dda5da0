import MailComposer from 'nodemailer/lib/mail-composer';
import { expect, onTestFinished, test } from 'vitest';

import { syncMailboxes } from '@/backend/mailbox/sync/mailboxes';
import { MEGABYTE } from '@/constants/limits';
import { DAY, HOUR, MINUTE } from '@/constants/time';
import { listen } from '@/dev/servers/listen';

import { rawMail } from '../../support/mailbox';
import { withLinkedMailbox } from './setup';

test('an empty mailbox syncs, and is looked at again in ten minutes', async () => {
  const { sync, clock, account } = await withLinkedMailbox();
  expect(await sync()).toBe(clock.now + 10 * MINUTE);
  expect(await account()).toMatchObject({
    status: 'connected',
    progress: null,
    lastSyncAt: clock.now,
  });
});

test('takes text for 30 days and headers for 12 months, and changes no flag', async () => {
  const { mailbox, sync, messages } = await withLinkedMailbox();
  for (const days of [400, 300, 20])
    mailbox.receive({ subject: `${days}`, at: Date.now() - days * DAY });
  mailbox.addSent({ subject: '0', to: 'Jonas Weber <Jonas@Example.org>' });
  await sync();
  expect((await messages()).sort((one, other) => one.receivedAt - other.receivedAt)).toMatchObject([
    { subject: '300', text: '', textKept: 'none', fromName: 'Jonas Weber' },
    { subject: '20', text: 'Hello', snippet: 'Hello', people: ['jonas@example.org'] },
    { subject: '0', folder: 'sent', toNames: ['Jonas Weber'], people: ['jonas@example.org'] },
  ]);
  expect(mailbox.folders.listMessages('INBOX').flatMap(({ flags }) => flags)).toEqual([]);
});

test('a sync with nothing new writes only its status', async () => {
  const { server, user, mailbox, sync, clock, accountId } = await withLinkedMailbox();
  mailbox.receive({ text: 'Are you coming?' });
  mailbox.addSent();
  await sync();
  const writeTimes = async () => {
    const collections = await server.db.doc(`users/${user.uid}`).listCollections();
    const all = await Promise.all(collections.map((collection) => collection.get()));
    return new Map(
      all.flatMap(({ docs }) =>
        docs.map(({ ref, updateTime }) => [ref.path, updateTime.valueOf()]),
      ),
    );
  };
  const before = await writeTimes();
  clock.now += HOUR;
  await sync();
  const written = [...(await writeTimes())].filter(([path, time]) => before.get(path) !== time);
  expect(written.map(([path]) => path)).toEqual([`users/${user.uid}/accounts/${accountId}`]);
});

test('a long sync goes newest first, shows progress, and resumes after a broken connection', async () => {
  const { user, mailbox, sync, clock, account, messages } = await withLinkedMailbox();
  for (let age = 900; age > 0; age--)
    mailbox.receive({ subject: `${age}`, at: Date.now() - 40 * DAY - age * HOUR });
  expect(await syncMailboxes(user, 0)).toBe(clock.now);
  expect(Math.max(...(await messages()).map(({ subject }) => Number(subject)))).toBe(400);
  expect((await account()).progress).toBeCloseTo(4 / 9);

  mailbox.receive({ subject: 'Newest' });
  mailbox.kit.script.add({
    on: 'response',
    command: 'UID FETCH',
    match: /UID 5\b/,
    times: 1,
    truncate: 20,
  });
  await sync();
  expect(await account()).toMatchObject({ status: 'error', error: 'errors.dial.unreachable' });
  expect((await messages()).map(({ subject }) => subject)).toContain('Newest');

  const fetched = mailbox.kit.script.add({
    on: 'response',
    command: 'UID FETCH',
    untagged: true,
    after: '',
  });
  await sync();
  expect(fetched.hits).toBe(101);
  expect(await messages()).toHaveLength(901);
  expect(await account()).toMatchObject({ status: 'connected', progress: null });
});

test('a changed UIDVALIDITY doubles nothing and loses nothing', async () => {
  const { mailbox, sync, messages } = await withLinkedMailbox();
  mailbox.receive({ subject: 'A' });
  mailbox.receive({ subject: 'B', 'message-id': null });
  await sync();
  mailbox.receive({ subject: 'C' });
  mailbox.folders.resetUidValidity('INBOX', { uids: 'shuffle', seed: 1 });
  await sync();
  expect((await messages()).map(({ subject }) => subject).sort()).toEqual(['A', 'B', 'C']);
});

test.each([
  { on: 'greeting' },
  { on: 'command', command: 'AUTHENTICATE PLAIN' },
  { on: 'command', command: 'UID SEARCH' },
  { on: 'command', command: 'UID FETCH' },
])('a server that hangs at %o is given up on, and tried again', async (moment) => {
  const { server, mailbox, sync, account, messages } = await withLinkedMailbox();
  mailbox.receive();
  const hang = mailbox.kit.script.add({ ...moment, drop: true });
  server.settings.MAIL_TIMEOUT_SECONDS = 2;
  await sync();
  expect(await account()).toMatchObject({ status: 'error', error: 'errors.dial.timeout' });

  hang.remove();
  server.settings.MAIL_TIMEOUT_SECONDS = 30;
  await sync();
  expect(await messages()).toHaveLength(1);
});

test('time spent on a slow model is not taken for a silent mail server', async () => {
  let asked = 0;
  const model = await listen((_request, response) => {
    asked++;
    setTimeout(() => response.writeHead(400).end(), 5_000);
  });
  onTestFinished(model.stop);
  const { server, mailbox, sync, account, messages } = await withLinkedMailbox({
    settings: { MODEL_URL: model.url },
  });
  mailbox.addSent({ text: "I'll send the deck tomorrow." });
  for (let count = 0; count < 9; count++) mailbox.addSent();
  for (let count = 0; count < 101; count++) mailbox.receive();
  server.settings.MAIL_TIMEOUT_SECONDS = 4;
  await sync();
  expect(asked).toBe(1);
  expect(await account()).toMatchObject({ status: 'connected' });
  expect(await messages()).toHaveLength(111);
});

test('a 30 MB message gives its text and the names of its files, without being downloaded', async () => {
  const { mailbox, sync, messages } = await withLinkedMailbox();
  const attachments = [
    { filename: 'scan.pdf', content: Buffer.alloc(22 * MEGABYTE) },
    { filename: false, contentType: 'text/plain', contentDisposition: 'inline', content: 'Grüße' },
    { filename: 'annex.pdf', content: 'annex' },
  ];
  const raw = await new MailComposer({ from: 'jonas@example.org', attachments }).compile().build();
  mailbox.folders.addMessage('INBOX', { raw });
  let bytesSent = 0;
  mailbox.kit.on('trace', ({ data }) => (bytesSent += data.length));
  await sync();
  expect(raw.length).toBeGreaterThan(30 * MEGABYTE);
  expect(await messages()).toMatchObject([
    { text: 'Grüße', attachmentNames: ['scan.pdf', 'annex.pdf'] },
  ]);
  expect(bytesSent).toBeLessThan(MEGABYTE);
});

test('a message that cannot be parsed holds up no other', async () => {
  const { mailbox, sync, messages } = await withLinkedMailbox();
  mailbox.folders.addMessage('INBOX', { raw: Buffer.from([0xff, 0xfe, 1, 2, 3]) });
  const tooManyParts = {
    'content-type': 'multipart/mixed; boundary=b',
    text: '--b\r\n\r\nx\r\n'.repeat(2_000),
  };
  mailbox.folders.addMessage('INBOX', { raw: rawMail({ subject: 'Broken', ...tooManyParts }) });
  mailbox.receive({ subject: 'Whole', date: 'some day' });
  await sync();
  const kept = (await messages()).map(({ subject, textKept }) => [subject, textKept]);
  expect(Object.fromEntries(kept)).toEqual({ Broken: 'none', Whole: 'all' });
});

test.each(['gmail', 'yahoo', 'icloud', 'zoho', 'yandex', 'coremail'])(
  'syncs a server with the quirks of %s',
  async (profile) => {
    const { mailbox, sync, states } = await withLinkedMailbox({ profile, plugins: [] });
    const sentFolder = mailbox.folders
      .listMailboxes()
      .find(({ path, specialUse, flags }) => /Sent/.test([path, specialUse, flags].join())).path;
    mailbox.receive({ subject: 'Asks', text: 'Coming?', 'message-id': '<1@example.org>' });
    await sync();
    await sync();
    expect(await states()).toEqual({ Asks: 'waiting' });
    mailbox.addSent({ 'in-reply-to': '<1@example.org>' }, sentFolder);
    await sync();
    expect(await states()).toEqual({ Asks: 'handled replied' });
  },
);
