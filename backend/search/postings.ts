import type { QueryWord } from '@/domain/search/query';
import { wordScore } from '@/domain/search/rank';
import { distinctTerms } from '@/domain/search/terms';

import { keyOf, type Entry, type Listing } from './entries';

/**
 * A term and where it occurs. A posting is twice the record's number, plus one in a title; each is
 * stored as its distance from the one before.
 */
export type TermRow = [term: string, gaps: number[]];

export interface InvertedIndex {
  /** By collection, then newest first. A record's number is its place here. */
  listings: Listing[];
  /** In the order of their terms. */
  rows: TermRow[];
}

/** The index with `entries` in place of whatever it held of their records. */
export function withEntries(index: InvertedIndex, entries: Entry[]): InvertedIndex {
  const replaced = new Set(entries.map(keyOf));
  const listings = [
    ...index.listings.filter((listing) => !replaced.has(keyOf(listing))),
    ...entries.filter(({ terms }) => terms),
  ].sort((a, b) => compare(a.collection, b.collection) || (b.at ?? 0) - (a.at ?? 0));
  const numbers = new Map(listings.map((listing, number) => [listing, number]));

  const postings = new Map<string, number[]>();
  const add = (term: string, number: number | undefined, inTitle: boolean): void => {
    if (number === undefined) return;
    if (!postings.has(term)) postings.set(term, []);
    postings.get(term)?.push(number * 2 + Number(inTitle));
  };
  const renumbered = index.listings.map((listing) => numbers.get(listing));
  for (const [term, gaps] of index.rows)
    forEachPosting(gaps, (number, inTitle) => add(term, renumbered[number], inTitle));
  for (const entry of entries) {
    const number = numbers.get(entry);
    for (const term of distinctTerms(entry.terms?.title ?? '')) add(term, number, true);
    for (const term of distinctTerms(entry.terms?.body ?? '')) add(term, number, false);
  }

  return {
    listings: listings.map(({ collection, id, at }) => ({ collection, id, at })),
    rows: [...postings]
      .sort(([a], [b]) => compare(a, b))
      .map(([term, list]) => [term, gapsOf(list)]),
  };
}

/** The score of each of `count` records, by its number. It is 0 unless the record holds every word. */
export function scoresIn(rows: TermRow[], words: QueryWord[], count: number): Uint8Array {
  let scores = new Uint8Array(count);
  for (const [place, { beginnings, fitIn }] of words.entries()) {
    const before = scores;
    const after = new Uint8Array(count);
    for (const [term, gaps] of rows) {
      const fit = beginnings.some((start) => term.startsWith(start)) ? fitIn(` ${term} `) : 0;
      if (fit === 0) continue;
      forEachPosting(gaps, (number, inTitle) => {
        const earned = before[number] ?? 0;
        if (earned > 0 || place === 0)
          after[number] = Math.max(after[number] ?? 0, earned + wordScore(fit, inTitle));
      });
    }
    scores = after;
  }
  return scores;
}

function forEachPosting(gaps: number[], visit: (number: number, inTitle: boolean) => void): void {
  let posting = 0;
  for (const gap of gaps) {
    posting += gap;
    visit(posting >> 1, posting % 2 === 1);
  }
}

function gapsOf(postings: number[]): number[] {
  const sorted = Uint32Array.from(postings).sort();
  return Array.from(sorted, (posting, index) => posting - (sorted[index - 1] ?? 0));
}

/** By code unit, so that all terms with one beginning stand together. */
function compare(a: string, b: string): number {
  return a < b ? -1 : Number(a > b);
}
