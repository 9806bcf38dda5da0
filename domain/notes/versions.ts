import { MINUTE } from '@/constants/time';
import { noteLimits, type Note, type NoteVersion } from '@/types/note';

import { noteText } from './plain-text';

const VERSION_INTERVAL = 10 * MINUTE;
const LARGE_DELETION = 200;

/** Newest first, each text once, and only as many as the limits allow. Lost texts go last. */
export function trimHistory(versions: readonly NoteVersion[]): NoteVersion[] {
  const newestFirst = (a: NoteVersion, b: NoteVersion): number => b.savedAt - a.savedAt;
  const byClaim = [...versions].sort(
    (a, b) => Number(b.fromConflict ?? 0) - Number(a.fromConflict ?? 0) || newestFirst(a, b),
  );
  const kept = new Map<string, NoteVersion>();
  let room: number = noteLimits.historyBytes;
  // Any two versions fit, so the newest of each sort is always kept.
  for (const version of [byClaim[0], byClaim.find((one) => !one.fromConflict), ...byClaim]) {
    if (!version || kept.has(version.body) || kept.size === noteLimits.versions) continue;
    const bytes = new TextEncoder().encode(JSON.stringify(version)).length;
    if (bytes > room) continue;
    room -= bytes;
    kept.set(version.body, version);
  }
  return [...kept.values()].sort(newestFirst);
}

/** The note's history with its present text added. */
export function withCurrentText(note: Note): NoteVersion[] {
  if (!noteText(note).trim()) return note.versions;
  return trimHistory([{ body: note.body, savedAt: note.updatedAt }, ...note.versions]);
}

/**
 * Whether a document's text is kept before `body` replaces it: at the first edit after opening it
 * (`lastKeptAt` is null), then at intervals, and before much of it is removed.
 */
export function isVersionDue(
  note: Note,
  body: string,
  lastKeptAt: number | null,
  now: number,
): boolean {
  if (note.kind !== 'scribe') return false;
  if (lastKeptAt === null || now - lastKeptAt >= VERSION_INTERVAL) return true;
  return note.body.length - body.length >= LARGE_DELETION;
}
