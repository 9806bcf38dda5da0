export const SAMPLES_PER_MS = 24;

const WAVEFORM_BARS = 56;
const AUDIBLE = 100;
const KEPT_AROUND_SPEECH = 40 * SAMPLES_PER_MS;

/** Replaces the silence that a voice leaves around a sentence with a pause of our own. */
export function withPause(clip: Int16Array, pauseMs: number): Int16Array {
  const isAudible = (sample: number): boolean => Math.abs(sample) > AUDIBLE;
  const speech = clip.subarray(
    Math.max(clip.findIndex(isAudible) - KEPT_AROUND_SPEECH, 0),
    clip.findLastIndex(isAudible) + KEPT_AROUND_SPEECH,
  );
  const paused = new Int16Array(speech.length + pauseMs * SAMPLES_PER_MS);
  paused.set(speech);
  return paused;
}

/** The mean power of equal slices of the clips laid end to end, with the loudest at 99. */
export function waveformOf(clips: Int16Array[]): number[] {
  const barLength = Math.ceil(clips.reduce((sum, { length }) => sum + length, 0) / WAVEFORM_BARS);
  const power = new Float64Array(WAVEFORM_BARS);
  let position = 0;
  for (const clip of clips) {
    for (const sample of clip) {
      const bar = Math.floor(position++ / barLength);
      power[bar] = (power[bar] ?? 0) + sample * sample;
    }
  }
  const loudest = Math.max(...power, 1);
  return Array.from(power, (value) => Math.round((99 * value) / loudest));
}
