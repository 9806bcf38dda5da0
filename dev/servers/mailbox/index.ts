import type { LoopbackServer } from '../loopback-server';

export const mailboxServer: LoopbackServer = {
  settings: () => ({}),
  start: () => Promise.resolve({ stop: () => Promise.resolve() }),
};
