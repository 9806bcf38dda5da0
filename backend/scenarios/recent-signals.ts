import { DAY } from '@/constants/time';
import { groupStories } from '@/domain/signals/stories';
import type { SignalItem } from '@/types/signal';

import { mostRelevant } from '../model/relevance';
import type { UserScope } from '../records/user-scope';

const RECENT_DAYS = 14;

/** The newest items of the last two weeks. */
export function recentSignals(user: UserScope, most = 300): Promise<SignalItem[]> {
  return user.list('signals', (all) =>
    all
      .where('publishedAt', '>', user.server.now() - RECENT_DAYS * DAY)
      .orderBy('publishedAt', 'desc')
      .limit(most),
  );
}

/** One item per recent story: those that bear most on a topic or, without one, the newest. */
export async function recentStories(
  user: UserScope,
  topic: string,
  most: number,
): Promise<SignalItem[]> {
  const signals = await recentSignals(user, topic ? undefined : 2 * most);
  const stories = groupStories(signals).map(({ lead }) => lead);
  const chosen = topic
    ? mostRelevant(
        stories,
        ({ title, summary }) => `${title} ${summary}`,
        topic,
        user.profile.locale,
      )
    : stories;
  return chosen.slice(0, most);
}
