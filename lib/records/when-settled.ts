import type { CollectionName } from '@/constants/collections';

import type { Records } from './records';

/** Long enough for a burst to arrive whole, and to stay out of the way of the edit that caused it. */
const SETTLE_MS = 1_000;

/** Calls `react` at the start, and whenever changes to these collections or the connection pause. */
export function whenSettled(
  records: Records,
  collections: readonly CollectionName[],
  react: () => void,
): () => void {
  let timer = setTimeout(react, SETTLE_MS);
  const unsubscribe = records.store.subscribe(({ tables, connected }, before) => {
    if (
      connected === before.connected &&
      collections.every((name) => tables[name] === before.tables[name])
    )
      return;
    clearTimeout(timer);
    timer = setTimeout(react, SETTLE_MS);
  });
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
