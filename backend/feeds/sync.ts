import { isDeepStrictEqual } from 'node:util';

import pLimit from 'p-limit';

import type { Feed } from '@/types/feed';

import type { UserScope } from '../records/user-scope';
import { attachEvidence } from '../scenarios/evidence';
import { raiseSignalAlerts } from './alerts';
import { harvest, type Harvest, type SyncOptions } from './harvest';
import { dropUnmatched, pruneSignals, purgeFeed } from './prune';
import { sourcesOf } from './sources';
import { withStories } from './story-index';

const FEEDS_AT_ONCE = 10;

/** Ordering by a field leaves tombstones unread. */
export function listFeeds(reader: Pick<UserScope, 'list'>): Promise<Feed[]> {
  return reader.list('feeds', (all) => all.orderBy('createdAt'));
}

/** Syncs every feed that is not paused and prunes old items. Says how many feeds there are in all. */
export async function syncFeeds(user: UserScope, options: SyncOptions = {}): Promise<number> {
  const feeds = await listFeeds(user);
  const limit = pLimit(FEEDS_AT_ONCE);
  const results = await Promise.allSettled(
    feeds.map((feed) => limit(syncFeed, user, feed, options)),
  );
  await pruneSignals(user);
  for (const result of results) if (result.status === 'rejected') throw result.reason;
  return feeds.length;
}

/** The sources' state is written last, so a sync that stops midway is done again in full. */
export async function syncFeed(user: UserScope, feed: Feed, options: SyncOptions): Promise<void> {
  if (feed.paused) return;
  const sources = await sourcesOf(user, feed);
  const harvests = (
    await Promise.all(sources.map((source) => harvest(user, feed, source, options)))
  ).filter((found) => found !== null);
  if (harvests.length === 0) return;

  const signals = await withStories(user, harvests);
  if (signals.length > 0) {
    const urgentIds = new Set(harvests.flatMap((found) => found.urgentIds));
    await user.writeEach(signals, (transaction, signal) =>
      transaction.put('signals', signal.id, signal),
    );
    await raiseSignalAlerts(
      user,
      signals.filter(({ id }) => urgentIds.has(id)),
    );
    await attachEvidence(user, signals);
  }
  if (harvests.some(hasNewKeywords)) {
    const matchedIds = harvests.flatMap(({ next }) => Object.keys(JSON.parse(next.fingerprints)));
    await dropUnmatched(user, feed, new Set(matchedIds));
  }
  const stillExists = await saveStatus(user, feed, harvests);
  if (!stillExists) await purgeFeed(user, feed.id);
}

function hasNewKeywords({ source: { state }, next }: Harvest): boolean {
  return state.keywords !== null && !isDeepStrictEqual(state.keywords, next.keywords);
}

/** False when the feed was removed during the sync. */
function saveStatus(user: UserScope, feed: Feed, harvests: Harvest[]): Promise<boolean> {
  // "Current events" works for as long as one of its sources does.
  const best = (harvests.find(({ next }) => !next.failure) ?? harvests[0])?.next;
  const problem = best?.failure?.problem;
  return user.transact(async (transaction) => {
    if (!(await transaction.get('feeds', feed.id))) return false;
    for (const { source, next } of harvests)
      if (!isDeepStrictEqual(source.state, next)) transaction.firestore.set(source.document, next);
    transaction.update('feeds', feed.id, {
      error: problem?.code ?? null,
      errorParams: problem?.params ?? {},
      ...(!problem && { lastSyncAt: user.server.now(), url: feed.url && best?.url }),
    });
    return true;
  });
}
