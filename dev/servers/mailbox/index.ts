import { simpleParser } from 'mailparser';

import { SECOND } from '@/constants/time';

import type { LoopbackServer } from '../loopback-server';
import { caughtInDevelopment } from '../mail-catcher';
import { DEV_MAIL_DOMAIN, devMailbox, devMailServers, type MailPorts } from './login';
import { startMailHost, type MailHost } from './mail-host';
import { sampleMail } from './sample-mail';

export function mailProviderSettings(ports: MailPorts): Record<string, string> {
  const signIn = `http://127.0.0.1:${ports.mailboxSignIn}`;
  const oauth = {
    authorizationUrl: `${signIn}/authorize`,
    tokenUrl: `${signIn}/token`,
    clientId: 'imapkit',
    scopes: ['mail'],
  };
  const provider = { id: 'dev', name: 'Dev Mail', domains: [DEV_MAIL_DOMAIN], oauth };
  return { MAIL_PROVIDERS: JSON.stringify([{ ...provider, ...devMailServers(ports) }]) };
}

export function addMailbox({ kit }: MailHost, address: string, password: string): void {
  // Mailboxes live in memory, so each start must number them anew.
  const uidvalidity = Math.floor(Date.now() / SECOND);
  const folders = { Sent: { 'special-use': '\\Sent', uidvalidity } };
  const storage = { INBOX: { uidvalidity }, '': { separator: '/', folders } };
  kit.control.addUser(address, { password, storage });
}

function hasMailbox({ kit }: MailHost, address: string): boolean {
  return kit.control.listUsers().some(({ name }) => name === address);
}

async function openSampleMailbox(host: MailHost, address: string): Promise<void> {
  const mails = await sampleMail(address, Date.now());
  if (hasMailbox(host, address)) return;
  addMailbox(host, address, devMailbox.password);
  for (const { folder, ...mail } of mails)
    host.kit.control.account(address).addMessage(folder, mail);
}

export const mailboxServer: LoopbackServer = {
  settings: mailProviderSettings,
  async start(ports) {
    const host: MailHost = await startMailHost({
      ports,
      async acceptsPassword(address, password) {
        if (password !== devMailbox.password) return false;
        if (!hasMailbox(host, address)) await openSampleMailbox(host, address);
        return true;
      },
      async onSent(raw, recipients) {
        caughtInDevelopment.push({ recipients, mail: await simpleParser(raw) });
        for (const address of recipients.filter((recipient) => hasMailbox(host, recipient)))
          host.kit.control.account(address).addMessage('INBOX', { raw });
      },
    });
    await openSampleMailbox(host, devMailbox.address);
    return host;
  },
};
