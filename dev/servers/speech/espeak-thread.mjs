// Plain JavaScript, because a worker thread starts without the TypeScript loader.
import { Buffer } from 'node:buffer';
import { parentPort } from 'node:worker_threads';

import loadEspeak from '@echogarden/espeak-ng-emscripten';

const PROTOCOL_RATE = 24_000;

const espeak = new (await loadEspeak()).eSpeakNGWorker();

function atProtocolRate(samples) {
  const step = espeak.samplerate / PROTOCOL_RATE;
  return new Int16Array(Math.floor((samples.length - 1) / step)).map((_, index) => {
    const before = Math.floor(index * step);
    return samples[before] + (samples[before + 1] - samples[before]) * (index * step - before);
  });
}

parentPort.on('message', ({ input, voice }) => {
  const parts = [];
  espeak.set_voice(voice);
  espeak.synthesize(input, (part) => void parts.push(Buffer.from(part.buffer)));
  const samples = new Int16Array(new Uint8Array(Buffer.concat(parts)).buffer);
  parentPort.postMessage(atProtocolRate(samples));
});
