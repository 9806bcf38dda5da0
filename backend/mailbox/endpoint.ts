import { isIP } from 'node:net';
import type { ConnectionOptions } from 'node:tls';

import { SECOND } from '@/constants/time';
import type { MailServer } from '@/types/mail-login';

import { allowedAddresses } from '../dialler/address-policy';
import type { Server } from '../server';

interface Endpoint {
  host: string;
  port: number;
  secure: boolean;
  tls: ConnectionOptions;
  connectionTimeout: number;
  greetingTimeout: number;
  socketTimeout: number;
}

/** Options that imapflow and nodemailer share: a checked address, verified under its own name. */
export async function endpointOf(
  { addresses, settings }: Server,
  { host, port, security }: MailServer,
): Promise<Endpoint> {
  const allowed = await allowedAddresses(addresses, host);
  const timeout = settings.MAIL_TIMEOUT_SECONDS * SECOND;
  return {
    // Cloud Functions cannot count on a route for IPv6.
    host: (allowed.find(({ family }) => family === 4) ?? allowed[0]).address,
    port,
    secure: security === 'tls',
    tls: { ca: addresses.certificateAuthorities, ...(!isIP(host) && { servername: host }) },
    connectionTimeout: timeout / 2,
    greetingTimeout: timeout / 2,
    socketTimeout: timeout,
  };
}
