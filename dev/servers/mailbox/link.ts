import { createTransport } from 'nodemailer';

import { linkMailbox } from '@/backend/mailbox/link';
import { syncMailboxes } from '@/backend/mailbox/sync/mailboxes';
import type { UserScope } from '@/backend/records/user-scope';

import { loopbackCertificate } from '../../stack/certificate';
import { devMailbox, devMailServers, type MailPorts } from './login';

/** Gives an address a mailbox of its own, with the sample mail: its first SMTP login opens one. */
export async function openDevMailbox(ports: MailPorts, address: string): Promise<void> {
  await createTransport({
    host: '127.0.0.1',
    port: ports.mailboxSmtp,
    tls: { ca: loopbackCertificate().cert },
    auth: { user: address, pass: devMailbox.password },
  }).verify();
}

/** Opens, links and syncs a mailbox for the user's own address. */
export async function linkDevMailbox(user: UserScope, ports: MailPorts): Promise<void> {
  const address = user.profile.email;
  await openDevMailbox(ports, address);
  const { imap, smtp } = await linkMailbox(user, {
    address,
    login: { username: address, ...devMailServers(ports), providerId: null },
    secret: { password: devMailbox.password },
  });
  if (imap ?? smtp) throw new Error(`The dev mailbox refused its login: ${(imap ?? smtp)?.code}`);
  await syncMailboxes(user);
}
