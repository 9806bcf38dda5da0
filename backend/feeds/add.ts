import { isDeepStrictEqual } from 'node:util';

import { limits } from '@/constants/limits';
import { AppError } from '@/domain/app-error';
import { foldText } from '@/domain/fold-text';
import { shorten } from '@/domain/shorten';
import { feedAddress } from '@/domain/signals/feed-address';
import { splitKeywords } from '@/domain/signals/keywords';
import type { Feed } from '@/types/feed';

import { inTurn } from '../in-turn';
import { jobDocument, plannedJob } from '../jobs/store';
import type { UserScope } from '../records/user-scope';
import { findFeed, type FetchedFeed } from './download';
import { nameOf } from './items';
import { currentEventsUrls, SYNC_EVERY } from './sources';
import { listFeeds, syncFeed } from './sync';

export const FEED_JOB = 'feeds';

export interface FeedRequest extends Pick<Feed, 'sourceType' | 'keywords'> {
  /** A feed's or a site's address, as the user typed it. */
  url?: string | null;
  title?: string;
}

/** Adds a feed, once its address has proved to give one, and syncs it. Returns its id. */
export async function addFeed(user: UserScope, request: FeedRequest): Promise<string> {
  const { sourceType } = request;
  const keywords = splitKeywords(request.keywords.join());
  checkRoom(await listFeeds(user));
  let fetched: FetchedFeed | undefined;
  if (sourceType === 'rss') fetched = await findFeed(user.server, feedAddress(request.url ?? ''));
  else if (currentEventsUrls(user).length === 0) throw new AppError('feeds.errors.noCurrentEvents');

  const { id } = user.collection('feeds').doc();
  const url = fetched?.response.permanentUrl ?? null;
  const ownTitle = fetched ? nameOf(fetched) : keywords.join(', ') || user.t('feeds.currentEvents');
  const now = user.server.now();
  await inTurn(`${user.uid}/feeds`, () =>
    user.transact(async (transaction) => {
      const feeds = await listFeeds(transaction);
      checkRoom(feeds);
      const twin = feeds.find((feed) => feed.url === url && sameKeywords(feed.keywords, keywords));
      if (twin) throw new AppError('feeds.errors.duplicate', { title: twin.title });
      const job = jobDocument(user.server, user.uid, FEED_JOB);
      const planned = await transaction.firestore.get(job);
      // A run that is under way may have found no feed, and be about to sleep.
      if (!planned.get('dueAt') || planned.get('leaseId'))
        transaction.firestore.set(job, plannedJob(user.uid, FEED_JOB, now + SYNC_EVERY));
      const title = shorten(request.title || ownTitle, 100);
      transaction.put('feeds', id, { sourceType, url, title, keywords, createdAt: now });
    }),
  );
  await syncFeed(user, await user.require('feeds', id), { fetched });
  return id;
}

function checkRoom(feeds: Feed[]): void {
  if (feeds.length >= limits.feeds)
    throw new AppError('feeds.errors.limit', { most: limits.feeds });
}

function sameKeywords(some: string[], others: string[]): boolean {
  return isDeepStrictEqual(new Set(some.map(foldText)), new Set(others.map(foldText)));
}
