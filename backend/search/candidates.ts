import { groupBy } from '@/domain/lists';
import type { Query } from '@/domain/search/query';
import { byRank, scoreOf } from '@/domain/search/rank';
import type { SearchedCollection } from '@/domain/search/sources';

import type { UserScope } from '../records/user-scope';
import { readListings, readTermRows } from './archive';
import type { IndexHead } from './catch-up';
import { keyOf, type Listing } from './entries';
import { scoresIn } from './postings';

/** Each result costs one read. */
const MOST_RESULTS = 40;

type Candidate = Listing & { score: number };
type IsWanted = (collection: SearchedCollection) => boolean;

/** The best matches in the index. Collections take turns, so that mail crowds out nothing. */
export async function bestCandidates(
  user: UserScope,
  head: IndexHead,
  query: Query,
  isWanted: IsWanted,
): Promise<Candidate[]> {
  const recent = head.recent.flatMap(({ terms, ...listing }) => {
    const score = terms && isWanted(listing.collection) ? scoreOf(query, terms) : 0;
    return score > 0 ? { ...listing, score } : [];
  });
  const ranked = [...recent, ...(await fromArchive(user, head, query, isWanted))].sort(byRank);
  return [...groupBy(ranked, ({ collection }) => collection).values()]
    .flatMap((candidates) => [...candidates.entries()])
    .sort(([turn], [otherTurn]) => turn - otherTurn)
    .slice(0, MOST_RESULTS)
    .map(([, candidate]) => candidate);
}

async function fromArchive(
  user: UserScope,
  { archive, recent }: IndexHead,
  { words }: Query,
  isWanted: IsWanted,
): Promise<Candidate[]> {
  const beginnings = words.flatMap((word) => word.beginnings);
  const scores = [...scoresIn(await readTermRows(user, archive, beginnings), words)];

  let end = 0;
  const best = archive.sizes.flatMap(({ collection, size }) => {
    end += size;
    if (!isWanted(collection)) return [];
    const mayBeOutdated = recent.filter((entry) => entry.collection === collection).length;
    // Within a collection the lower number is the newer record.
    return scores
      .filter(([number]) => number >= end - size && number < end)
      .sort(
        ([number, score], [otherNumber, otherScore]) => otherScore - score || number - otherNumber,
      )
      .slice(0, MOST_RESULTS + mayBeOutdated)
      .map(([number, score]) => ({ number, score }));
  });

  const listings = await readListings(
    user,
    archive,
    best.map(({ number }) => number),
  );
  const outdated = new Set(recent.map(keyOf));
  return listings
    .map((listing, index) => ({ ...listing, score: best[index]?.score ?? 0 }))
    .filter((listing) => !outdated.has(keyOf(listing)));
}
