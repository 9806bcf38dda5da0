import type { LoopbackServer } from '../loopback-server';

export const calendarServer: LoopbackServer = {
  settings: () => ({}),
  start: () => Promise.resolve({ stop: () => Promise.resolve() }),
};
