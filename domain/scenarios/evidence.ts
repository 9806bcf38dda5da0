import type { Evidence, Headline, Scenario } from '@/types/scenario';
import type { SignalItem } from '@/types/signal';

import { groupBy } from '../lists';
import { keywordMatcher } from '../signals/keywords';

const EVIDENCE_PER_SIGN = 10;

export type NewsItem = Pick<
  SignalItem,
  'id' | 'storyId' | 'title' | 'link' | 'summary' | 'publishedAt'
>;
type Watching = Pick<Scenario, 'watches' | 'evidence'>;

export function headlineOf({ id, storyId, title, link }: NewsItem): Headline {
  return { signalId: id, storyId, title, link };
}

/** Leaves out what was found for a sign that is no longer watched. */
export function watchedEvidence({ watches, evidence }: Watching): Evidence[] {
  return evidence.filter(({ sign }) => watches.some((watch) => watch.sign === sign));
}

/**
 * The scenario's evidence in the light of these items: each matching story once per sign, and
 * none of them that the sign's keywords no longer match. Null if that changes nothing.
 */
export function revisedEvidence(
  { watches, evidence }: Watching,
  items: readonly NewsItem[],
  now: number,
): Evidence[] | null {
  const newestFirst = [...items].sort((a, b) => b.publishedAt - a.publishedAt);
  const bySign = watches.map(({ sign, keywords }) => {
    const matches = keywordMatcher(keywords);
    const byMatch = groupBy(newestFirst, ({ title, summary }) => matches(`${title}\n${summary}`));
    const before = evidence.filter((entry) => entry.sign === sign);
    const standing = before.filter(
      ({ signalId }) => !byMatch.get(false)?.some(({ id }) => id === signalId),
    );
    const added = [...groupBy(byMatch.get(true) ?? [], ({ storyId }) => storyId)]
      .slice(0, EVIDENCE_PER_SIGN)
      .filter(([storyId]) => !standing.some((entry) => entry.storyId === storyId))
      .map(([, [item]]) => ({ ...headlineOf(item), sign, foundAt: now }));
    return {
      isChanged: added.length > 0 || standing.length < before.length,
      kept: [...added, ...standing].slice(0, EVIDENCE_PER_SIGN),
    };
  });
  return bySign.some(({ isChanged }) => isChanged) ? bySign.flatMap(({ kept }) => kept) : null;
}
