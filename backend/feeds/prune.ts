import { DAY } from '@/constants/time';
import { keywordMatcher } from '@/domain/signals/keywords';
import type { Feed } from '@/types/feed';

import type { UserScope } from '../records/user-scope';
import { SOURCES } from './sources';

const KEPT_FOR = 14 * DAY;

function removeSignals(user: UserScope, signals: readonly { id: string }[]): Promise<void> {
  return user.writeEach(signals, (transaction, { id }) => transaction.remove('signals', id));
}

export async function pruneSignals(user: UserScope): Promise<void> {
  const old = user.collection('signals').where('foundAt', '<', user.server.now() - KEPT_FOR);
  await removeSignals(user, (await old.select().get()).docs);
}

/** Holds the items that have left the feed's file, and so were not read again, to new keywords. */
export async function dropUnmatched(
  user: UserScope,
  feed: Feed,
  matchedIds: ReadonlySet<string>,
): Promise<void> {
  const matches = keywordMatcher(feed.keywords);
  const stored = await user.list('signals', (all) => all.where('feedId', '==', feed.id));
  await user.writeEach(
    stored.filter(({ id }) => !matchedIds.has(id)),
    (transaction, signal) => {
      const priority = matches(signal.title) ? 'high' : 'low';
      if (feed.keywords.length > 0 && priority === 'low' && !matches(signal.summary))
        transaction.remove('signals', signal.id);
      else if (priority !== signal.priority)
        transaction.put('signals', signal.id, { ...signal, priority });
    },
  );
}

/** Removes what a removed feed leaves behind. */
export async function purgeFeed(user: UserScope, feedId: string): Promise<void> {
  const [signals, sources] = await Promise.all([
    user.collection('signals').where('feedId', '==', feedId).select().get(),
    user.privateCollection(SOURCES).where('feedId', '==', feedId).select().get(),
  ]);
  await removeSignals(user, signals.docs);
  await user.deletePrivate(sources.docs);
}
