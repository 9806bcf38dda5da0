import type { MailLogin } from '@/types/mail-login';

import type { Ports } from '../../addresses';
import { testLogin } from '../../test-login';

export type MailPorts = Pick<Ports, 'imap' | 'mailboxSmtp' | 'mailboxSignIn'>;

export const DEV_MAIL_DOMAIN = 'example.com';

export const devMailbox = { address: testLogin.email, password: 'mailbox-dev' };

export function devMailServers(ports: MailPorts): Pick<MailLogin, 'imap' | 'smtp'> {
  return {
    imap: { host: 'localhost', port: ports.imap, security: 'tls' },
    smtp: { host: 'localhost', port: ports.mailboxSmtp, security: 'starttls' },
  };
}
