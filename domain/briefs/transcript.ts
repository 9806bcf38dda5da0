import type { BriefSection } from '@/types/brief';
import type { SourceRef } from '@/types/common';

export interface Sentence {
  text: string;
  startMs: number;
  sources: SourceRef[];
}

export function sentencesOf({ text, cues, startMs }: BriefSection): Sentence[] {
  return text
    .split('\n')
    .map((line, index) => ({ text: line, startMs, sources: [], ...cues[index] }));
}

/** A player may land a frame short of where it was sent. */
const SEEK_SLACK_MS = 50;

/** Which of the sections, or of a section's cues, is being spoken at a position. */
export function indexAt(parts: readonly { startMs: number }[], positionMs: number): number {
  const next = parts.findIndex(({ startMs }) => startMs > positionMs + SEEK_SLACK_MS);
  return Math.max((next === -1 ? parts.length : next) - 1, 0);
}

/** The last sentence up to `index` that is about a record, or -1. */
export function lastSourced({ cues }: BriefSection, index: number): number {
  return cues
    .slice(0, index + 1)
    .map(({ sources }) => sources.length > 0)
    .lastIndexOf(true);
}

/** The record that was last spoken of in the section at a position, or else its first. */
export function subjectAt(sections: BriefSection[], positionMs: number): SourceRef | undefined {
  const section = sections[indexAt(sections, positionMs)];
  if (!section) return undefined;
  const { cues } = section;
  const cue = cues[lastSourced(section, indexAt(cues, positionMs))];
  return (cue ?? cues.find(({ sources }) => sources.length > 0))?.sources[0];
}
