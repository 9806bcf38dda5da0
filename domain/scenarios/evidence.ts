import type { Evidence, Headline, Scenario } from '@/types/scenario';
import type { SignalItem } from '@/types/signal';

import { keywordMatcher } from '../signals/keywords';

export const EVIDENCE_PER_SIGN = 10;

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

/** The scenario's evidence with these items added, each story once per sign. Null if none is new. */
export function withNewEvidence(
  { watches, evidence }: Watching,
  items: readonly NewsItem[],
  now: number,
): Evidence[] | null {
  const newestFirst = [...items].sort((a, b) => b.publishedAt - a.publishedAt);
  const bySign = watches.map(({ sign, keywords }) => {
    const known = evidence.filter((entry) => entry.sign === sign);
    const added = matchingStories(newestFirst, keywords)
      .filter((item) => !known.some(({ storyId }) => storyId === item.storyId))
      .map((item) => ({ ...headlineOf(item), sign, foundAt: now }));
    return { added, kept: [...added, ...known].slice(0, EVIDENCE_PER_SIGN) };
  });
  return bySign.some(({ added }) => added.length > 0) ? bySign.flatMap(({ kept }) => kept) : null;
}

function matchingStories(items: NewsItem[], keywords: string[]): NewsItem[] {
  if (keywords.length === 0) return [];
  const matches = keywordMatcher(keywords);
  const stories = new Map<string, NewsItem>();
  for (const item of items) {
    if (stories.size === EVIDENCE_PER_SIGN) break;
    if (!stories.has(item.storyId) && matches(`${item.title}\n${item.summary}`))
      stories.set(item.storyId, item);
  }
  return [...stories.values()];
}
