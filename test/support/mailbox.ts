import { randomUUID } from 'node:crypto';

import { addMailbox } from '@/dev/servers/mailbox';
import { devMailServers } from '@/dev/servers/mailbox/login';
import { startMailHost } from '@/dev/servers/mailbox/mail-host';

export const ADDRESS = 'alex@example.com';
export const MAIL_PASSWORD = 'mailbox-password';

/** A plain message from Jonas to `ADDRESS`. Any other field is a header; null leaves one out. */
export function rawMail({ text = 'Hello', at = Date.now(), ...given } = {}) {
  const headers = {
    from: 'Jonas Weber <jonas@example.org>',
    to: ADDRESS,
    subject: 'Grid study',
    date: new Date(at).toUTCString(),
    'message-id': `<${randomUUID()}@example.org>`,
    ...given,
  };
  const lines = Object.entries(headers).filter(([, value]) => value !== null);
  return `${lines.map((line) => line.join(': ')).join('\r\n')}\r\n\r\n${text}\r\n`;
}

/** An empty mailbox on IMAP, SMTP and OAuth servers of its own. */
export async function startMailbox({ address = ADDRESS, ...imap } = {}) {
  const sent: { raw: Buffer; recipients: string[] }[] = [];
  const host = await startMailHost({
    acceptsPassword: (_username, password) => password === MAIL_PASSWORD,
    onSent: (raw, recipients) => sent.push({ raw, recipients }),
    imap,
  });
  if ('profile' in imap) host.kit.control.addUser(address, { password: MAIL_PASSWORD });
  else addMailbox(host, address, MAIL_PASSWORD);
  const folders = host.kit.control.account(address);

  const add = (folder: string, { at = Date.now(), ...mail }) =>
    folders.addMessage(folder, { raw: rawMail({ at, ...mail }), internaldate: new Date(at) }).uid;
  return {
    ...host,
    sent,
    folders,
    login: { address, username: address, password: MAIL_PASSWORD, ...devMailServers(host.ports) },
    receive: (mail = {}) => add('INBOX', { to: address, ...mail }),
    /** As if written in another mail program. */
    addSent: (mail = {}, folder = 'Sent') =>
      add(folder, { from: address, to: 'jonas@example.org', ...mail }),
  };
}
