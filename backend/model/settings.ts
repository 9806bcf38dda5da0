import { z } from 'zod';

import { httpAddress, positiveInteger } from '../setting-types';

export const modelSettings = {
  /** An OpenAI-compatible address, up to and including `/v1`. */
  MODEL_URL: httpAddress,
  MODEL_NAME: z.string(),
  MODEL_KEY: z.string().optional(),
  MODEL_TIMEOUT_MS: positiveInteger.default(60_000),
};
