import { useIsFocused } from 'expo-router';
import { useEffect, useLayoutEffect, useState } from 'react';

import type { Query } from '@/domain/search/query';
import { searchedCollections } from '@/domain/search/sources';
import { useRecordLayer } from '@/hooks/use-records';
import { searchDevice, type DeviceMatch } from '@/lib/search/device-search';

interface Scan {
  query: Query;
  matches: DeviceMatch[];
  isComplete: boolean;
}

/**
 * What the device holds for a query, kept current while the screen is in front. The scan for the
 * empty query, on opening, prepares every record's terms.
 */
export function useDeviceMatches(query: Query): Scan {
  const records = useRecordLayer();
  const isFocused = useIsFocused();
  const [scan, setScan] = useState<Scan>({ query, matches: [], isComplete: false });
  useEffect(() => void records.load(...searchedCollections), [records]);

  useLayoutEffect(() => {
    if (!isFocused) return;
    const start = (): (() => void) => {
      const { tables } = records.store.getState();
      const isLoaded = searchedCollections.every((name) => tables[name].isLoaded);
      return searchDevice(tables, query, (matches, isComplete) =>
        // A second scan for one query shows only when it is whole, so that the list does not shrink.
        setScan((shown) =>
          isComplete || shown.query !== query
            ? { query, matches, isComplete: isComplete && isLoaded }
            : shown,
        ),
      );
    };
    let stop = start();
    const unsubscribe = records.store.subscribe(({ tables }, before) => {
      if (searchedCollections.every((name) => tables[name] === before.tables[name])) return;
      stop();
      stop = start();
    });
    return () => {
      unsubscribe();
      stop();
    };
  }, [records, query, isFocused]);

  return scan;
}
