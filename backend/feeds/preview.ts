import { AppError } from '@/domain/app-error';
import { feedAddress } from '@/domain/signals/feed-address';

import type { UserScope } from '../records/user-scope';
import { findFeed } from './download';
import { matchingItems, nameOf } from './items';
import { currentEventsUrls } from './sources';

export interface FeedPreview {
  sourceNames: string[];
  total: number;
  matching: number;
  /** The newest matches. */
  headlines: { id: string; title: string; priority: 'low' | 'high' }[];
}

const HEADLINES_SHOWN = 5;

/** What a feed would bring with these keywords. A null address stands for "Current events". */
export async function previewFeed(
  user: UserScope,
  url: string | null,
  keywords: string[],
): Promise<FeedPreview> {
  const urls = url === null ? currentEventsUrls(user) : [feedAddress(url)];
  const results = await Promise.allSettled(urls.map((each) => findFeed(user.server, each)));
  const feeds = results.flatMap((result) => (result.status === 'fulfilled' ? result.value : []));
  if (feeds.length === 0) {
    const failed = results.find((result) => result.status === 'rejected');
    throw failed?.reason ?? new AppError('feeds.errors.noCurrentEvents');
  }
  const entries = feeds.flatMap(({ document }) => document.entries);
  const matching = matchingItems(entries, keywords, '');
  return {
    sourceNames: feeds.map(nameOf),
    total: entries.length,
    matching: matching.length,
    headlines: matching
      .slice(0, HEADLINES_SHOWN)
      .map(({ id, title, priority }) => ({ id, title, priority })),
  };
}
