import { setTimeout as wait } from 'node:timers/promises';

import { onTestFinished } from 'vitest';

import { startSpeech } from '@/dev/servers/speech';

/** A speech server that answers each sentence with a short tone, and that a test can slow or break. */
export async function startToneSpeech(atEnd = onTestFinished) {
  const state = { isDown: false, delayMs: 0, atOnce: 0, mostAtOnce: 0, gate: Promise.resolve() };
  const server = await startSpeech(0, {
    async speak({ input }) {
      if (state.isDown) throw new Error('down');
      state.mostAtOnce = Math.max(state.mostAtOnce, ++state.atOnce);
      await Promise.all([state.gate, wait(state.delayMs)]);
      state.atOnce--;
      return Int16Array.from({ length: input.length * 24 }, (_, at) => 8_000 * Math.cos(at / 9));
    },
  });
  atEnd(server.stop);
  return Object.assign(state, { url: server.url, requests: server.requests });
}
