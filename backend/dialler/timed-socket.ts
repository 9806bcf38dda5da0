import { Socket } from 'node:net';

/** A socket for one connection, which ends in time even if the server never falls silent. */
export function timedSocket(lifetimeMs: number): Socket {
  // Whoever connects it hears of the end. By then they may have stopped listening.
  return new Socket({ signal: AbortSignal.timeout(lifetimeMs) }).on('error', () => undefined);
}
