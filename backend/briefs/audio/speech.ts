import axios from 'axios';

import { MEGABYTE } from '@/constants/limits';
import type { User } from '@/types/user';

import type { Settings } from '../../settings';

/** The user's voice, if it is still on offer for their language. */
export function voiceFor(settings: Settings, { locale, voice }: User): string {
  const voices = settings.SPEECH_VOICES[locale];
  return (voices.find(({ id }) => id === voice) ?? voices[0]).id;
}

/** One sentence as the protocol's `pcm`: 16-bit mono at 24 kHz. */
export async function synthesise(
  settings: Settings,
  voice: string,
  input: string,
  signal: AbortSignal,
): Promise<Int16Array> {
  // The library's own time-out ends with the first byte of the answer.
  const deadline = AbortSignal.timeout(settings.SPEECH_TIMEOUT_MS);
  const { data, headers } = await axios.post<Buffer>(
    `${settings.SPEECH_URL}/audio/speech`,
    { model: settings.SPEECH_MODEL, voice, input, response_format: 'pcm' },
    {
      headers: settings.SPEECH_KEY ? { authorization: `Bearer ${settings.SPEECH_KEY}` } : {},
      responseType: 'arraybuffer',
      maxContentLength: 5 * MEGABYTE,
      proxy: false,
      signal: AbortSignal.any([signal, deadline]),
    },
  );
  // Raw samples have no header, so anything else would be played as noise.
  const isPcm = /pcm|l16|octet-stream/i.test(String(headers['content-type']));
  if (!isPcm || data.length === 0) throw new TypeError('The speech server sent no PCM');
  return new Int16Array(new Uint8Array(data).buffer);
}
