import { collections } from '@/types/records';

import { changeTimeOf, tombstoneFields, type Fields } from './documents';
import { pick, type Edit } from './edits';
import { keepLosingText } from './keep-losing-text';

/**
 * The whole document that an edit leaves, or null when later edits from elsewhere outrank all of
 * it. The later edit wins field by field, whichever device sends first.
 */
export function mergeEdit(stored: Fields | undefined, edit: Edit, now: number): Fields | null {
  // An undone deletion brings the whole record, the server's own fields included.
  const times = clamped(pick(edit.times, collections[edit.collection].owner?.fields ?? []), now);
  if (!stored || stored.deleted) {
    if (edit.removedAt === null) return recreate(stored, edit, times);
    const removedAt = Math.min(edit.removedAt, now);
    return stored && removedAt > deletionTimeOf(stored) ? tombstoneFields(removedAt, now) : null;
  }

  // Nothing was edited after the server stored it, whatever a device with a fast clock claimed.
  const storedTimes = clamped((stored.editedAt ?? {}) as Edit['times'], changeTimeOf(stored));
  if (edit.removedAt !== null) {
    const removedAt = Math.min(edit.removedAt, now);
    return removedAt >= latest(storedTimes) ? tombstoneFields(removedAt, now) : null;
  }

  // An edit made in sight of the stored version is the later one, however slow its device's clock.
  const sawStored = edit.base?.changedAt === changeTimeOf(stored);
  const winners = Object.entries(times)
    .filter(([field, at]) => sawStored || at >= (storedTimes[field] ?? 0))
    .map(([field]) => field);
  const changes = keepLosingText(stored, edit, pick(edit.fields, winners));
  if (Object.keys(changes).length === 0) return null;
  return { ...stored, ...changes, editedAt: { ...storedTimes, ...pick(times, winners) } };
}

/** Creates the record, or brings it back when it was edited after its deletion. */
function recreate(tombstone: Fields | undefined, edit: Edit, times: Edit['times']): Fields | null {
  const { owner } = collections[edit.collection];
  if (!owner?.create) return null;
  if (tombstone && deletionTimeOf(tombstone) > latest(times)) return null;
  return {
    ...pick({ ...edit.base, ...edit.fields }, owner.fields),
    editedAt: times,
  };
}

function deletionTimeOf(tombstone: Fields): number {
  return Math.min(tombstone.deletedAt as number, changeTimeOf(tombstone));
}

function clamped(times: Edit['times'], limit: number): Edit['times'] {
  return Object.fromEntries(
    Object.entries(times).map(([field, at]) => [field, Math.min(at, Math.floor(limit))]),
  );
}

function latest(times: Edit['times']): number {
  return Math.max(0, ...Object.values(times));
}
