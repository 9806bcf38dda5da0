import type { Translate } from '@/locales';
import type { SourceRef } from '@/types/common';

const named = [
  'chatMessages',
  'commitments',
  'debriefs',
  'drafts',
  'facts',
  'meetings',
  'messages',
  'notes',
] as const;

/** The kind of record that a cue line or a fact comes from, in a word. */
export function sourceName({ collection }: SourceRef, t: Translate): string {
  return t(`meetings.sources.${named.find((name) => name === collection) ?? 'other'}`);
}
