import { once } from 'node:events';
import path from 'node:path';
import { Worker } from 'node:worker_threads';

import pLimit from 'p-limit';

export interface Speaker {
  /** 16-bit mono samples at 24 kHz. */
  speak: (sentence: { input: string; voice: string }) => Promise<Int16Array>;
  stop?: () => Promise<unknown>;
}

/** eSpeak NG in a thread of its own, since it would hold up every other loopback server. */
export function startEspeak(): Speaker {
  const oneAtATime = pLimit(1);
  let thread: Worker | undefined;
  return {
    speak: (sentence) =>
      oneAtATime(async () => {
        thread ??= new Worker(path.join(__dirname, 'espeak-thread.mjs'), { execArgv: [] }).once(
          'error',
          () => (thread = undefined),
        );
        thread.postMessage(sentence);
        const [samples] = (await once(thread, 'message')) as [Int16Array];
        return samples;
      }),
    stop: async () => thread?.terminate(),
  };
}
