import { collectionNames, type CollectionName } from '@/constants/collections';
import type { Edit } from '@/domain/records/edits';
import type { RecordOf } from '@/types/records';

export interface Table<Item> {
  byId: ReadonlyMap<string, Item>;
  all: readonly Item[];
  /** The device's copy has been read. */
  isLoaded: boolean;
  /** It has been in step with the server at least once, so an empty table really is empty. */
  hasSynced: boolean;
}

export type Tables = { [Name in CollectionName]: Table<RecordOf<Name>> };

export interface RecordsState {
  tables: Tables;
  /** The `recordKey` of each record with an edit that has not reached the server. */
  unsent: ReadonlySet<string>;
  refused: readonly Edit[];
  connected: boolean;
  storageFull: boolean;
}

export function emptyState(): RecordsState {
  const table: Table<never> = {
    byId: new Map<string, never>(),
    all: [],
    isLoaded: false,
    hasSynced: false,
  };
  return {
    tables: Object.fromEntries(collectionNames.map((name) => [name, table])) as Record<
      CollectionName,
      Table<never>
    >,
    unsent: new Set(),
    refused: [],
    connected: false,
    storageFull: false,
  };
}
