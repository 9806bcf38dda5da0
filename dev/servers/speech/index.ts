import express from 'express';
import { z } from 'zod';

import { listen, type HttpServer } from '../listen';
import type { LoopbackServer } from '../loopback-server';
import { startEspeak, type Speaker } from './espeak';

const voices = {
  en: [
    { id: 'en+f3', name: 'Alice' },
    { id: 'en', name: 'Arthur' },
    { id: 'en-us', name: 'Miles' },
  ],
  fr: [
    { id: 'fr+f3', name: 'Margaux' },
    { id: 'fr', name: 'Étienne' },
  ],
  de: [
    { id: 'de+f3', name: 'Greta' },
    { id: 'de', name: 'Konrad' },
  ],
};

const requestSchema = z.object({
  model: z.string(),
  input: z.string().min(1).max(4_096),
  voice: z.enum(Object.values(voices).flatMap((offered) => offered.map(({ id }) => id))),
  response_format: z.literal('pcm'),
});

export interface SpeechServer extends HttpServer {
  requests: z.infer<typeof requestSchema>[];
}

/** Speaks the OpenAI speech protocol with eSpeak NG. A test may hand in its own speaker. */
export async function startSpeech(
  port = 0,
  speaker: Speaker = startEspeak(),
): Promise<SpeechServer> {
  const requests: SpeechServer['requests'] = [];
  const app = express().post('/v1/audio/speech', express.json(), async ({ body }, response) => {
    const { data: request, error } = requestSchema.safeParse(body);
    if (error) return response.status(400).json({ error: { message: z.prettifyError(error) } });
    requests.push(request);
    try {
      const samples = await speaker.speak(request);
      return response.type('audio/pcm').send(Buffer.copyBytesFrom(samples));
    } catch (failure) {
      return response.status(503).json({ error: { message: String(failure) } });
    }
  });
  const server = await listen(app, port);
  return {
    url: `${server.url}/v1`,
    requests,
    async stop() {
      await Promise.all([server.stop(), speaker.stop?.()]);
    },
  };
}

export const speechServer: LoopbackServer = {
  settings: (ports) => ({
    SPEECH_URL: `http://127.0.0.1:${ports.speech}/v1`,
    SPEECH_MODEL: 'espeak-ng',
    SPEECH_VOICES: JSON.stringify(voices),
  }),
  start: (ports) => startSpeech(ports.speech),
};
