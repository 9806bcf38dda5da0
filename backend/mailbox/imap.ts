import type { ImapFlow, SearchObject } from 'imapflow';

import { MEGABYTE } from '@/constants/limits';
import { MINUTE } from '@/constants/time';
import { AppError } from '@/domain/app-error';

import type { Server } from '../server';
import type { Credentials } from './credentials';
import { endpointOf } from './endpoint';
import { mailServerError } from './refusal';

/** Ends a connection to a server that never falls silent but never finishes either. */
const LONGEST_CONNECTION_MS = 7 * MINUTE;

/** Logs in over TLS, does the work and hangs up. What the server did wrong becomes an AppError. */
export async function withImap<Result>(
  server: Server,
  { login, secret }: Credentials,
  work: (imap: ImapFlow) => Promise<Result>,
): Promise<Result> {
  const library = await import('imapflow');
  const endpoint = await endpointOf(server, login.imap);
  const imap = new library.ImapFlow({
    ...endpoint,
    servername: endpoint.tls.servername,
    doSTARTTLS: endpoint.secure ? undefined : true,
    auth: {
      user: login.username,
      ...('password' in secret ? { pass: secret.password } : { accessToken: secret.accessToken }),
    },
    // While it idles, the time that our own work takes does not count as the server's silence.
    autoIdleDelay: endpoint.socketTimeout / 4,
    maxLiteralSize: 2 * MEGABYTE,
    maxLineLength: 8 * MEGABYTE,
    maxResponseSize: 16 * MEGABYTE,
    clientInfo: { name: 'Dayward' },
    logger: false,
  });
  let brokenBy: unknown;
  imap.on('error', (error) => (brokenBy ??= error));
  const deadline = setTimeout(() => imap.close(), LONGEST_CONNECTION_MS);
  try {
    await imap.connect().catch((error: unknown) => Promise.reject(mailServerError(error, login)));
    const result = await work(imap);
    await imap.logout().catch(() => undefined);
    return result;
  } catch (error) {
    const isServersFault = !imap.usable || Object.hasOwn(Object(error), 'responseStatus');
    throw isServersFault ? mailServerError(brokenBy ?? error, login) : error;
  } finally {
    clearTimeout(deadline);
    imap.close();
  }
}

/** Found by its special-use mark or its name, in any language. Null when there is none. */
export async function sentFolderPath(imap: ImapFlow): Promise<string | null> {
  return (await imap.list()).find(({ specialUse }) => specialUse === '\\Sent')?.path ?? null;
}

/** UIDs in the open folder. A search that fails must not pass for one that found nothing. */
export async function searchUids(imap: ImapFlow, query: SearchObject): Promise<number[]> {
  const uids = await imap.search(query, { uid: true });
  if (!Array.isArray(uids)) throw new AppError('accounts.errors.busy');
  return uids;
}
