import pLimit from 'p-limit';

import { MINUTE } from '@/constants/time';
import { sentencesOf } from '@/domain/briefs/transcript';
import type { Brief, BriefSection } from '@/types/brief';

import type { Settings } from '../../settings';
import { encodeMp3 } from './mp3';
import { SAMPLES_PER_MS, waveformOf, withPause } from './samples';
import { synthesise } from './speech';

const PAUSE_AFTER_SENTENCE_MS = 320;
const PAUSE_AFTER_SECTION_MS = 900;
/** Far beyond any brief. As an MP3 it still fits the 10 MiB of one commit. */
const MOST_SAMPLES = 20 * MINUTE * SAMPLES_PER_MS;

export interface Narration extends Pick<Brief, 'sections' | 'durationMs' | 'waveform'> {
  mp3: Buffer;
}

/** Synthesises several sentences at once, and gives them in their order. */
function speakAll(
  settings: Settings,
  voice: string,
  sections: BriefSection[],
  signal: AbortSignal,
): Promise<Int16Array>[] {
  const limit = pLimit(settings.SPEECH_CONCURRENCY);
  let samples = 0;
  async function speak(text: string): Promise<Int16Array> {
    const clip = await synthesise(settings, voice, text, signal);
    samples += clip.length;
    if (samples > MOST_SAMPLES) throw new RangeError('The speech server sent too much');
    return clip;
  }
  return sections.flatMap((section) =>
    sentencesOf(section).map(async ({ text }, index, { length }) =>
      withPause(
        await limit(speak, text),
        index === length - 1 ? PAUSE_AFTER_SECTION_MS : PAUSE_AFTER_SENTENCE_MS,
      ),
    ),
  );
}

function timedBy(clips: Int16Array[], sections: BriefSection[]): Omit<Narration, 'mp3'> {
  const lengths = clips.map(({ length }) => length / SAMPLES_PER_MS);
  let elapsed = 0;
  const timed = sections.map((section) => ({
    ...section,
    startMs: Math.round(elapsed),
    cues: section.cues.map((cue) => {
      const startMs = Math.round(elapsed);
      elapsed += lengths.shift() ?? 0;
      return { ...cue, startMs };
    }),
  }));
  return { sections: timed, durationMs: Math.round(elapsed), waveform: waveformOf(clips) };
}

/** Reads a brief aloud into one MP3. Its timings and waveform come from the samples. */
export async function narrate(
  settings: Settings,
  voice: string,
  sections: BriefSection[],
): Promise<Narration> {
  const requests = new AbortController();
  const coming = speakAll(settings, voice, sections, requests.signal);
  async function* inOrder(): AsyncGenerator<Int16Array> {
    for (const clip of coming) yield await clip;
  }
  try {
    const [clips, mp3] = await Promise.all([Promise.all(coming), encodeMp3(inOrder())]);
    return { ...timedBy(clips, sections), mp3 };
  } finally {
    requests.abort();
  }
}
