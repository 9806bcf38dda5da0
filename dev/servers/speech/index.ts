import type { LoopbackServer } from '../loopback-server';

export const speechServer: LoopbackServer = {
  settings: (ports) => ({ SPEECH_URL: `http://127.0.0.1:${ports.speech}/v1` }),
  start: () => Promise.resolve({ stop: () => Promise.resolve() }),
};
