import type { Query } from './query';
import type { Searchable } from './sources';
import { termsOf } from './terms';

const TITLE_WEIGHT = 2;

/** What is searched of one record, on the device and in the server's index. */
export interface RecordTerms {
  title: string;
  body: string;
}

export interface Ranked {
  score: number;
  at: number | null;
}

export function recordTermsOf({ title, parts }: Searchable): RecordTerms {
  return { title: termsOf(title), body: termsOf(parts.join(' ')) };
}

/** What one word of the query adds to a record's score. Its best occurrence counts. */
export function wordScore(fit: number, inTitle: boolean): number {
  return inTitle ? fit * TITLE_WEIGHT : fit;
}

/** 0 unless the record holds every word. */
export function scoreOf({ words }: Query, { title, body }: RecordTerms): number {
  let score = 0;
  for (const { fitIn } of words) {
    const best = Math.max(wordScore(fitIn(title), true), wordScore(fitIn(body), false));
    if (best === 0) return 0;
    score += best;
  }
  return score;
}

/** The better match first, and of equal ones the newer. */
export function byRank(a: Ranked, b: Ranked): number {
  return b.score - a.score || (b.at ?? 0) - (a.at ?? 0);
}
