import type SMTPTransport from 'nodemailer/lib/smtp-transport';

import type { Server } from '../server';
import type { Credentials } from './credentials';
import { endpointOf } from './endpoint';

export async function smtpOptions(
  server: Server,
  { login, secret }: Credentials,
): Promise<SMTPTransport.Options> {
  const user = login.username;
  return {
    ...(await endpointOf(server, login.smtp)),
    requireTLS: true,
    auth:
      'password' in secret
        ? { user, pass: secret.password }
        : { type: 'OAuth2', user, accessToken: secret.accessToken },
  };
}
