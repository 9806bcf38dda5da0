import type { CollectionName } from '@/constants/collections';
import { groupBy } from '@/domain/lists';
import { hitOf, type Match, type SearchHit } from '@/domain/search/hit';
import { parseQuery } from '@/domain/search/query';
import { byRank, recordTermsOf, scoreOf } from '@/domain/search/rank';
import { searchableOf } from '@/domain/search/sources';

import type { UserScope } from '../records/user-scope';
import { bestCandidates } from './candidates';
import { catchUp } from './catch-up';

export type MemoryHit = SearchHit & Pick<Match, 'record'>;

/**
 * The records that hold every word of `text`, best first. It includes mail from private domains,
 * which a caller must keep from the model.
 */
export async function searchMemory(
  user: UserScope,
  text: string,
  collections?: readonly CollectionName[],
): Promise<MemoryHit[]> {
  const query = parseQuery(text, user.profile.locale);
  if (query.words.length === 0) return [];

  const isWanted = (collection: CollectionName): boolean =>
    collections?.includes(collection) ?? true;
  const candidates = await bestCandidates(user, await catchUp(user), query, isWanted);
  // The index only says where to look. What is shown comes from the records as they are now.
  const hits = await Promise.all(
    [...groupBy(candidates, ({ collection }) => collection)].map(async ([collection, listed]) => {
      const records = await user.getMany(
        collection,
        listed.map(({ id }) => id),
      );
      return records.flatMap((record) => {
        const score = scoreOf(query, recordTermsOf(searchableOf(collection, record)));
        return score > 0 ? { ...hitOf(query, { collection, record, score }), record } : [];
      });
    }),
  );
  return hits.flat().sort(byRank);
}
