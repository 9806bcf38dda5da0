import type { Note, NoteVersion } from '@/types/note';

import { trimHistory } from '../notes/versions';
import type { Fields } from './documents';
import type { Edit } from './edits';

/**
 * Adds to the winning fields of an edit whatever must be kept of the side that lost: when two
 * devices changed one note, its history holds the versions of both and the body that lost.
 */
export function keepLosingText(stored: Fields, edit: Edit, winning: Fields): Fields {
  if (edit.collection !== 'notes') return winning;
  const theirs: Partial<Note> = stored;
  const ours: Partial<Note> = edit.fields;

  const bothEdited = ours.body !== undefined && theirs.body !== edit.base?.body;
  const [winner, loser] = 'body' in winning ? [ours, theirs] : [theirs, ours];
  const lost: NoteVersion[] =
    bothEdited && loser.body && !winner.body?.includes(loser.body)
      ? [{ body: loser.body, savedAt: loser.updatedAt ?? edit.times.body ?? 0, fromConflict: true }]
      : [];
  if (lost.length === 0 && !ours.versions) return winning;

  const versions = trimHistory([...lost, ...(ours.versions ?? []), ...(theirs.versions ?? [])]);
  return { ...winning, versions };
}
