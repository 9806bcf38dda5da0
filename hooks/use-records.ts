import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { CollectionName } from '@/constants/collections';
import { recordKey } from '@/lib/records/edit-queue';
import type { Records } from '@/lib/records/records';
import type { RecordsState, Table } from '@/lib/records/state';
import type { RecordOf } from '@/types/records';

import { useAccount, useOnline } from './use-runtime';

/** For `create`, `update` and `remove`, and for reading inside an event handler. Never redraws. */
export function useRecordLayer(): Records {
  return useAccount().records;
}

function useSelection<Name extends CollectionName, Value>(
  collection: Name,
  select: (table: Table<RecordOf<Name>>) => Value,
): Value {
  const records = useRecordLayer();
  useEffect(() => void records.load(collection), [records, collection]);
  return useStore(records.store, oncePerTable(collection, select));
}

/** A change to one collection leaves the selectors of all others alone. */
function oncePerTable<Name extends CollectionName, Value>(
  collection: Name,
  select: (table: Table<RecordOf<Name>>) => Value,
): (state: RecordsState) => Value {
  let last: { table: unknown; value: Value } | undefined;
  return ({ tables }) => {
    const table = tables[collection];
    if (!last || last.table !== table) last = { table, value: select(table) };
    return last.value;
  };
}

/** Redraws only when what `select` returns changes, compared shallowly. */
export function useTable<Name extends CollectionName, Value>(
  collection: Name,
  select: (table: Table<RecordOf<Name>>) => Value,
): Value {
  return useSelection(collection, useShallow(select));
}

/** Every record that the device holds of a collection, in no particular order. */
export function useRecords<Name extends CollectionName>(
  collection: Name,
): readonly RecordOf<Name>[] {
  return useSelection(collection, ({ all }) => all);
}

export function useRecord<Name extends CollectionName>(
  collection: Name,
  id: string | null | undefined,
): RecordOf<Name> | undefined {
  return useSelection(collection, ({ byId }) => (id ? byId.get(id) : undefined));
}

/** False while an empty list may only mean that its records have not arrived. */
export function useIsReady(collection: CollectionName): boolean {
  const online = useOnline();
  return useTable(collection, ({ isLoaded, hasSynced }) => hasSynced || (isLoaded && !online));
}

export function useIsUnsent(collection: CollectionName, id: string): boolean {
  return useStore(useRecordLayer().store, ({ unsent }) => unsent.has(recordKey(collection, id)));
}

/** A record for its own screen: fetched from the server when the device does not hold it. */
export function useFetchedRecord<Name extends CollectionName>(
  collection: Name,
  id: string,
): { record: RecordOf<Name> | undefined; isLoading: boolean } {
  const records = useRecordLayer();
  const online = useOnline();
  const connected = useStore(records.store, (state) => state.connected);
  const record = useRecord(collection, id);
  const isLoaded = useTable(collection, (table) => table.isLoaded);
  const { isPending } = useQuery({
    queryKey: ['record', collection, id],
    queryFn: () => records.fetch(collection, id),
    enabled: isLoaded && connected && !record,
    gcTime: 0,
  });
  return { record, isLoading: !record && (!isLoaded || (online && isPending)) };
}
