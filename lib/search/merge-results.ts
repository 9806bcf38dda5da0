import { groupBy } from '@/domain/lists';
import type { SearchHit } from '@/domain/search/hit';
import { byRank } from '@/domain/search/rank';
import { resultTypes, type ResultType } from '@/domain/search/sources';

import { recordKey } from '../records/edit-queue';
import type { RecordsState } from '../records/state';
import type { DeviceMatch } from './device-search';

/** A match on the device gets its snippet only when its row is drawn. */
export type Result = DeviceMatch | SearchHit;

export interface ResultGroup {
  type: ResultType;
  results: [Result, ...Result[]];
}

/** Of a record that it holds or has just deleted, the device knows better than the server. */
export function beyondDevice(hits: SearchHit[], { tables, unsent }: RecordsState): SearchHit[] {
  return hits.filter(
    ({ collection, id }) =>
      !tables[collection].byId.has(id) && !unsent.has(recordKey(collection, id)),
  );
}

/** One ranked group for each type, the group with the best match first. */
export function groupResults(results: Result[]): ResultGroup[] {
  const order = Object.keys(resultTypes);
  return Array.from(
    groupBy(results, ({ type }) => type),
    ([type, ofType]) => ({ type, results: ofType.sort(byRank) }),
  ).sort(
    (a, b) =>
      b.results[0].score - a.results[0].score || order.indexOf(a.type) - order.indexOf(b.type),
  );
}
