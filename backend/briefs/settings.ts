import { z } from 'zod';

import { localeSchema } from '@/types/common';

import { httpAddress, jsonText, positiveInteger } from '../setting-types';

const voiceSchema = z.object({ id: z.string().min(1).max(100), name: z.string().min(1) });

export const speechSettings = {
  /** An OpenAI-compatible address, up to and including `/v1`. */
  SPEECH_URL: httpAddress,
  SPEECH_MODEL: z.string(),
  SPEECH_KEY: z.string().optional(),
  /** The voices on offer for each language. The first is the default. */
  SPEECH_VOICES: jsonText.pipe(z.record(localeSchema, z.tuple([voiceSchema], voiceSchema))),
  /** How many sentences of one brief are synthesised at once. */
  SPEECH_CONCURRENCY: positiveInteger.default(8),
  SPEECH_TIMEOUT_MS: positiveInteger.default(30_000),
};
