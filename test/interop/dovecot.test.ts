import { ImapFlow } from 'imapflow';
import { simpleParser } from 'mailparser';
import MailComposer from 'nodemailer/lib/mail-composer';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { MEGABYTE } from '@/constants/limits';
import { DAY, HOUR } from '@/constants/time';
import { loopbackCertificate } from '@/dev/stack/certificate';

import { createBackend } from '../support/backend';
import { MAIL_PASSWORD, rawMail, startMailbox } from '../support/mailbox';
import { startDovecot } from './dovecot';

let dovecot;
beforeAll(async () => {
  dovecot = await startDovecot(MAIL_PASSWORD);
});
afterAll(() => dovecot?.stop());

/** A new mailbox on Dovecot, with a second mail program logged in to it. */
async function withDovecot(security = 'tls') {
  const { user, api } = await createBackend().createUser({ signature: 'Alex Morgan, Brightmoor' });
  const address = user.profile.email;
  const outgoing = await startMailbox({ address });
  const other = new ImapFlow({
    host: '127.0.0.1',
    port: dovecot.ports.tls,
    secure: true,
    tls: { ca: loopbackCertificate().cert },
    auth: { user: address, pass: MAIL_PASSWORD },
    logger: false,
  });
  await other.connect();
  onTestFinished(() => Promise.all([other.logout(), outgoing.stop()]));
  return {
    user,
    api,
    other,
    address,
    sent: outgoing.sent,
    login: {
      ...outgoing.login,
      imap: { host: 'localhost', port: dovecot.ports[security], security },
    },
    add: (folder, { at = Date.now() - HOUR, ...mail }) =>
      other.append(folder, rawMail({ to: address, at, ...mail }), [], new Date(at)),
    async read(folder) {
      await other.mailboxOpen(folder);
      return other.fetchAll('1:*', { flags: true, source: { maxLength: 10_000 } });
    },
    find: async (subject) => (await user.list('messages')).find((mail) => mail.subject === subject),
  };
}

test.each(['tls', 'starttls'])('links over %s, and names a wrong password', async (security) => {
  const { api, user, login } = await withDovecot(security);
  expect((await api.mailbox.link({ ...login, password: 'wrong' })).imap).toEqual({
    code: 'accounts.errors.wrongPassword',
  });
  await api.mailbox.link(login);
  await api.mailbox.sync();
  expect(await user.list('accounts')).toMatchObject([{ status: 'connected', progress: null }]);
});

test('syncs without changing a flag, and follows what another mail program does', async () => {
  const { api, other, address, login, add, read, find } = await withDovecot();
  await add('INBOX', { subject: 'Ancient', at: Date.now() - 400 * DAY });
  await add('INBOX', { subject: 'Old', at: Date.now() - 100 * DAY });
  await add('INBOX', { subject: 'Asks', text: 'Coming?', 'message-id': '<1@example.org>' });
  const { uid } = await add('INBOX', { subject: 'Deleted', text: 'Coming?' });
  const attachments = [
    { filename: 'Maße.pdf', content: Buffer.alloc(23 * MEGABYTE) },
    { filename: false, contentType: 'text/plain', contentDisposition: 'inline', content: 'Grüße' },
  ];
  await other.append(
    'INBOX',
    await new MailComposer({ subject: 'Large', attachments }).compile().build(),
  );
  await api.mailbox.link(login);
  await api.mailbox.sync();

  expect(await find('Ancient')).toBeUndefined();
  expect(await find('Old')).toMatchObject({ textKept: 'none', fromEmail: 'jonas@example.org' });
  expect(await find('Asks')).toMatchObject({ text: 'Coming?', state: 'waiting' });
  expect(await find('Large')).toMatchObject({ text: 'Grüße', attachmentNames: ['Maße.pdf'] });
  const flags = (await read('INBOX')).flatMap((mail) => [...mail.flags]);
  expect(flags.filter((flag) => flag !== '\\Recent')).toEqual([]);

  await add(dovecot.sentFolder, {
    from: address,
    to: 'jonas@example.org',
    'in-reply-to': '<1@example.org>',
  });
  await other.messageDelete([uid], { uid: true });
  await api.mailbox.sync();
  expect(await find('Asks')).toMatchObject({ state: 'handled', stateReason: 'replied' });
  expect(await find('Deleted')).toMatchObject({ state: 'handled', stateReason: 'filed' });
});

test('an approved reply goes to Reply-To, signed and threaded, and is in Sent once', async () => {
  const { api, user, address, login, add, read, find, sent } = await withDovecot();
  await add('INBOX', {
    subject: 'Asks',
    text: 'Coming?',
    'reply-to': 'office@example.org',
    'message-id': '<2@example.org>',
    references: '<1@example.org>',
  });
  await api.mailbox.link(login);
  await api.mailbox.sync();
  const source = { collection: 'messages', id: (await find('Asks')).id };
  const id = await api.drafts.prepare({ reason: 'reply', source });
  await api.drafts.approve({ id, shown: await user.get('drafts', id) });
  await api.mailbox.sync();

  expect(sent).toMatchObject([{ recipients: ['office@example.org'] }]);
  const copies = await read(dovecot.sentFolder);
  expect(copies).toHaveLength(1);
  expect(copies[0].flags).toContain('\\Seen');
  expect(await simpleParser(copies[0].source)).toMatchObject({
    from: { value: [{ address }] },
    subject: 'Re: Asks',
    inReplyTo: '<2@example.org>',
    references: ['<1@example.org>', '<2@example.org>'],
    text: expect.stringContaining('Alex Morgan, Brightmoor'),
  });
  expect(await api.mailbox.thread(await find('Asks'))).toHaveLength(2);
  expect(await find('Asks')).toMatchObject({ stateReason: 'replied' });
});
