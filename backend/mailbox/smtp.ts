import type SMTPTransport from 'nodemailer/lib/smtp-transport';

import { timedSocket } from '../dialler/timed-socket';
import type { Server } from '../server';
import type { Credentials } from './credentials';
import { endpointOf } from './endpoint';

/** Good for one connection. */
export async function smtpOptions(
  server: Server,
  { login, secret }: Credentials,
): Promise<SMTPTransport.Options> {
  const user = login.username;
  const endpoint = await endpointOf(server, login.smtp);
  return {
    ...endpoint,
    socket: timedSocket(2 * endpoint.socketTimeout),
    requireTLS: true,
    auth:
      'password' in secret
        ? { user, pass: secret.password }
        : { type: 'OAuth2', user, accessToken: secret.accessToken },
  };
}
