import { groupBy } from '@/domain/lists';
import type { Query } from '@/domain/search/query';
import { byRank, scoreOf } from '@/domain/search/rank';
import type { SearchedCollection } from '@/domain/search/sources';

import type { UserScope } from '../records/user-scope';
import { readListings, readTermRows, sizeOf } from './archive';
import type { IndexHead } from './catch-up';
import { keyOf, type Listing } from './entries';
import { scoresIn } from './postings';

/** Each result costs a read, and at worst another for its listing. */
const MOST_RESULTS = 35;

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
  return inTurns([...groupBy(ranked, ({ collection }) => collection).values()]);
}

function inTurns<Item>(lists: Item[][]): Item[] {
  return lists
    .flatMap((items) => [...items.slice(0, MOST_RESULTS).entries()])
    .sort(([turn], [otherTurn]) => turn - otherTurn)
    .slice(0, MOST_RESULTS)
    .map(([, item]) => item);
}

/** The matches among these numbers, best first. Of equal ones, the lower number is the newer. */
function bestFirst(scores: Uint8Array, from: number, to: number): number[] {
  const byScore: number[][] = [];
  for (let number = from; number < to; number++) {
    const score = scores[number];
    if (score) (byScore[score] ??= []).push(number);
  }
  return byScore.reduceRight((all, numbers) => all.concat(numbers), []);
}

async function fromArchive(
  user: UserScope,
  { archive, recent }: IndexHead,
  { words }: Query,
  isWanted: IsWanted,
): Promise<Candidate[]> {
  const beginnings = words.flatMap((word) => word.beginnings);
  const scores = scoresIn(await readTermRows(user, archive, beginnings), words, sizeOf(archive));
  let end = 0;
  let matches = archive.sizes.map(({ collection, size }) => {
    end += size;
    return isWanted(collection) ? bestFirst(scores, end - size, end) : [];
  });

  const changed = new Set(recent.map(keyOf));
  /** Null for a record that has changed since, whose place goes to the next best. */
  const listed = new Map<number, Candidate | null>();
  for (;;) {
    const best = inTurns(matches);
    const unread = best.filter((number) => !listed.has(number));
    if (unread.length === 0) return best.flatMap((number) => listed.get(number) ?? []);
    const listings = await readListings(user, archive, unread);
    unread.forEach((number, index) => {
      const listing = listings[index];
      const isCurrent = listing && !changed.has(keyOf(listing));
      listed.set(number, isCurrent ? { ...listing, score: scores[number] ?? 0 } : null);
    });
    if (unread.some((number) => !listed.get(number)))
      matches = matches.map((numbers) => numbers.filter((number) => listed.get(number) !== null));
  }
}
