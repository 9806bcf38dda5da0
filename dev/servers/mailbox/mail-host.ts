import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import type { IMAPServer, IMAPServerOptions } from 'imapkit';
import { SMTPServer, type SMTPServerAuthentication } from 'smtp-server';

import { loopbackCertificate } from '../../stack/certificate';
import type { Running } from '../../stack/program';
import type { MailPorts } from './login';

export interface MailHost extends Running {
  kit: IMAPServer;
  ports: MailPorts;
}

interface MailHostOptions {
  /** Any free ones when absent. */
  ports?: MailPorts;
  acceptsPassword: (username: string, password: string) => boolean | Promise<boolean>;
  onSent: (raw: Buffer, recipients: string[]) => unknown;
  imap?: IMAPServerOptions;
}

/** One provider's IMAP, SMTP and OAuth servers, with TLS, on loopback. Nothing is relayed. */
export async function startMailHost({
  ports = { imap: 0, mailboxSmtp: 0, mailboxSignIn: 0 },
  acceptsPassword,
  onSent,
  imap,
}: MailHostOptions): Promise<MailHost> {
  const { default: imapkit } = await import('imapkit');
  const kit = imapkit({
    plugins: ['SASL-IR', 'AUTH-PLAIN', 'XOAUTH2', 'SPECIAL-USE', 'IDLE', 'UIDPLUS', 'LITERAL+'],
    users: {},
    secureConnection: true,
    credentials: loopbackCertificate(),
    oauth: { port: ports.mailboxSignIn, host: '127.0.0.1', refreshTokens: 'always' },
    ...imap,
  });

  async function accepts({
    username = '',
    password,
    accessToken,
  }: SMTPServerAuthentication): Promise<boolean> {
    if (accessToken) return 'user' in kit.checkAccessToken(accessToken, username);
    return acceptsPassword(username, password ?? '');
  }
  const smtp = new SMTPServer({
    ...loopbackCertificate(),
    authMethods: ['PLAIN', 'LOGIN', 'XOAUTH2'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth(login, _session, done) {
      accepts(login).then(
        (accepted) =>
          accepted ? done(null, { user: login.username }) : done(new Error('Refused')),
        done,
      );
    },
    onData(stream, { envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      buffer(stream)
        .then((raw) => onSent(raw, recipients))
        .then(() => done(), done);
    },
  });
  // A client that hangs up is no reason to stop serving.
  smtp.on('error', () => undefined);
  await once(smtp.listen(ports.mailboxSmtp, '127.0.0.1'), 'listening');

  return {
    kit,
    ports: {
      imap: await kit.start(ports.imap, '127.0.0.1'),
      mailboxSmtp: (smtp.server.address() as AddressInfo).port,
      mailboxSignIn: (kit.oauthServer?.address() as AddressInfo).port,
    },
    async stop() {
      await Promise.all([kit.stop(), new Promise<void>((resolve) => smtp.close(resolve))]);
    },
  };
}
