import { groupBy } from '@/domain/lists';
import { shorten } from '@/domain/shorten';
import { keywordMatcher } from '@/domain/signals/keywords';
import type { SignalItem } from '@/types/signal';

import { derivedId } from '../keys';
import type { FetchedFeed } from './download';
import type { FeedEntry } from './reader/entry';

/** An entry that passed its feed's keywords, cut to the size that is stored. */
export interface Item extends Omit<FeedEntry, 'guid'> {
  id: string;
  title: string;
  priority: SignalItem['priority'];
}

const ITEMS_PER_SOURCE = 2_000;
const TITLE_CHARACTERS = 300;
const SUMMARY_CHARACTERS = 400;

export function nameOf({ document, response }: FetchedFeed): string {
  return shorten(document.title, 100) || new URL(response.url).hostname;
}

/** What stays of a link when the same page is given with another scheme or campaign tag. */
export function pageOf(link: string): string {
  const { host, pathname, searchParams, hash } = new URL(link);
  const query = [...searchParams].filter(([name]) => !/^(utm_|at_|xtor$|fbclid$)/.test(name));
  return [host.replace(/^www\./, ''), pathname.replace(/\/$/, ''), query, hash].join(' ');
}

function identityOf({ guid, link, publishedAt }: FeedEntry): string {
  return guid || link ? `${guid} ${link && pageOf(link)}` : String(publishedAt);
}

/** The entries that match the keywords (all, when there are none), newest first. */
export function matchingItems(
  entries: readonly FeedEntry[],
  keywords: readonly string[],
  sourceId: string,
): Item[] {
  const matches = keywordMatcher(keywords);
  const items = new Map<string, Item>();
  for (const [identity, twins] of groupBy(entries, identityOf)) {
    for (const { guid, ...entry } of twins) {
      const title = entry.title ?? (shorten(entry.summary, 120) || entry.link);
      if (!title) continue;
      const inTitle = matches(title);
      if (keywords.length > 0 && !inTitle && !matches(entry.summary)) continue;
      // The title tells entries apart only where nothing else does, since headlines get edited.
      const isKnowable = twins.length === 1 && Boolean(guid ?? entry.link ?? entry.publishedAt);
      const id = derivedId(sourceId, identity, isKnowable ? '' : title);
      items.set(id, {
        ...entry,
        id,
        title: shorten(title, TITLE_CHARACTERS),
        summary: shorten(entry.summary, SUMMARY_CHARACTERS),
        priority: inTitle ? 'high' : 'low',
      });
    }
  }
  const timeOf = (item: Item): number => item.publishedAt ?? Number.MAX_SAFE_INTEGER;
  return [...items.values()].sort((a, b) => timeOf(b) - timeOf(a)).slice(0, ITEMS_PER_SOURCE);
}
