import type { Query } from 'firebase-admin/firestore';

import { HOUR } from '@/constants/time';
import type { News } from '@/domain/briefs/compose/facts';
import { mentionFinder } from '@/domain/briefs/mentions';
import { rankStories } from '@/domain/briefs/rank-stories';

import type { UserScope } from '../../records/user-scope';
import { condense } from './condense';
import { contactNames } from './contact-names';

const NEWS_FOR_MS = 36 * HOUR;
const MOST_READ = 120;
const FEW = 10;

export const NO_NEWS: News = { feeds: [], stories: [], isPartial: false };

export async function gatherNews(
  user: UserScope,
  now: number,
  told: ReadonlySet<string>,
): Promise<News> {
  const feeds = await user.list('feeds', (all) => all.where('paused', '==', false));
  if (feeds.length === 0) return NO_NEWS;

  const latestBy = (field: 'publishedAt' | 'foundAt', query: Query): Query =>
    query
      .where(field, '>=', now - NEWS_FOR_MS)
      .orderBy(field, 'desc')
      .limit(MOST_READ);
  const signals = await user.list('signals', (all) => latestBy('publishedAt', all));
  let more: typeof signals = [];
  // A flood must not push out the items that match a keyword.
  if (signals.length === MOST_READ)
    more = await user.list('signals', (all) =>
      latestBy('publishedAt', all.where('priority', '==', 'high')),
    );
  // The items of a feed that was just added are new to the user, however old they are.
  else if (signals.length < FEW)
    more = await user.list('signals', (all) => latestBy('foundAt', all));

  const watched = new Set(feeds.map(({ id }) => id));
  const untold = [...signals, ...more].filter(
    ({ feedId, storyId }) => watched.has(feedId) && !told.has(storyId),
  );
  const names = untold.length > 0 ? await contactNames(user) : [];
  return {
    feeds,
    stories: await condense(user, rankStories(untold, mentionFinder(names))),
    isPartial: [signals.length, more.length].includes(MOST_READ),
  };
}
