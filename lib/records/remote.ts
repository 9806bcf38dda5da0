import type { CollectionName } from '@/constants/collections';
import type { Edit } from '@/domain/records/edits';
import type { AnyRecord } from '@/types/records';

/** The server's time of the last change that a device has seen. */
export interface Cursor {
  seconds: number;
  nanoseconds: number;
}

export interface Change {
  id: string;
  /** Null when the document is gone, tombstone and all. */
  changedAt: number | null;
  /** Null when the record was deleted. */
  record: AnyRecord | null;
}

export interface Listener {
  /** The cursor is null while more changes are on their way. */
  onChanges: (changes: Change[], cursor: Cursor | null) => void;
  onError: () => void;
}

/** The server's side of the record layer, for one user. */
export interface Remote {
  /** Everything that the device keeps of a collection, and where to listen from. */
  download: (collection: CollectionName) => Promise<{ records: AnyRecord[]; cursor: Cursor }>;
  listen: (collection: CollectionName, after: Cursor, listener: Listener) => () => void;
  fetch: (collection: CollectionName, id: string) => Promise<AnyRecord | null>;
  /** Gives the record as it stands afterwards. Throws when it is worth trying again. */
  send: (edit: Edit) => Promise<Change | 'refused'>;
}
