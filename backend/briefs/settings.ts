import { httpAddress } from '../setting-types';

export const speechSettings = {
  /** An OpenAI-compatible address, up to and including `/v1`. */
  SPEECH_URL: httpAddress,
};
