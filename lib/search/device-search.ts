import type { Match } from '@/domain/search/hit';
import type { Query } from '@/domain/search/query';
import { recordTermsOf, scoreOf, type Ranked, type RecordTerms } from '@/domain/search/rank';
import { searchableOf, searchedCollections, type ResultType } from '@/domain/search/sources';

import type { Tables } from '../records/state';

/** Short enough that typing never waits for it. */
const SLICE_MS = 8;
const RECORDS_PER_TURN = 32;

export type DeviceMatch = Match & Ranked & { type: ResultType };

/** Records are immutable, so their terms are worked out once, and go when the record does. */
const known = new WeakMap<object, Pick<DeviceMatch, 'type' | 'at'> & { terms: RecordTerms }>();

/**
 * Scans what the device holds, in slices between which the screen can draw. It needs no index, so
 * the first keystroke is as quick as any. `onMatches` gets all matches so far: after the first
 * slice that finds any, and at the end. Returns a function that stops the scan.
 */
export function searchDevice(
  tables: Tables,
  query: Query,
  onMatches: (matches: DeviceMatch[], isComplete: boolean) => void,
): () => void {
  const matches: DeviceMatch[] = [];
  const turns = scan(tables, query, matches);
  let timer: ReturnType<typeof setTimeout> | undefined;

  function runSlice(): void {
    const hadMatches = matches.length > 0;
    const deadline = performance.now() + SLICE_MS;
    do {
      if (turns.next().done) return onMatches(matches, true);
    } while (performance.now() < deadline);
    if (!hadMatches && matches.length > 0) onMatches([...matches], false);
    timer = setTimeout(runSlice);
  }
  runSlice();
  return () => clearTimeout(timer);
}

/** Collections take turns, so that the first slice has something of each. */
function* scan(tables: Tables, query: Query, matches: DeviceMatch[]): Generator<void> {
  const longest = Math.max(...searchedCollections.map((name) => tables[name].all.length));
  for (let from = 0; from < longest; from += RECORDS_PER_TURN) {
    for (const collection of searchedCollections) {
      for (const record of tables[collection].all.slice(from, from + RECORDS_PER_TURN)) {
        let facts = known.get(record);
        if (!facts) {
          const searchable = searchableOf(collection, record);
          facts = { type: searchable.type, at: searchable.at, terms: recordTermsOf(searchable) };
          known.set(record, facts);
        }
        const score = scoreOf(query, facts.terms);
        if (score > 0) matches.push({ collection, record, score, type: facts.type, at: facts.at });
      }
      yield;
    }
  }
}
