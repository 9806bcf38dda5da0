import type { LoopbackServer } from '../loopback-server';

export const feedsServer: LoopbackServer = {
  settings: () => ({}),
  start: () => Promise.resolve({ stop: () => Promise.resolve() }),
};
