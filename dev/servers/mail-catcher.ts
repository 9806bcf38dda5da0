import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

import type { Running } from '../stack/program';
import type { LoopbackServer } from './loopback-server';

export interface CaughtMail {
  recipients: string[];
  mail: ParsedMail;
}

export interface MailCatcher extends Running {
  port: number;
  url: string;
  caught: CaughtMail[];
}

/** Everything that the dev stack has sent, for the dev page. */
export const caughtInDevelopment: CaughtMail[] = [];

/** A real SMTP server that keeps what it is given and delivers nothing. */
export async function startMailCatcher(
  port = 0,
  options: SMTPServerOptions = {},
  caught: CaughtMail[] = [],
): Promise<MailCatcher> {
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then((mail) => {
        caught.push({ recipients: envelope.rcptTo.map(({ address }) => address), mail });
        done();
      }, done);
    },
    ...options,
  });
  // A client that hangs up is no reason to stop serving.
  smtp.on('error', () => undefined);
  await once(smtp.listen(port, '127.0.0.1'), 'listening');
  const bound = (smtp.server.address() as AddressInfo).port;
  return {
    port: bound,
    url: smtpUrl(bound),
    caught,
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}

function smtpUrl(port: number): string {
  return `smtp://127.0.0.1:${port}?requireTLS=false`;
}

export const mailCatcherServer: LoopbackServer = {
  settings: (ports) => ({ SMTP_URL: smtpUrl(ports.smtp), MAIL_FROM: 'dayward@example.com' }),
  start: (ports) => startMailCatcher(ports.smtp, {}, caughtInDevelopment),
};
