import type { SignalItem } from '@/types/signal';

import { groupStories } from '../signals/stories';
import type { Mention, NewsStory } from './compose/facts';

const MOST_COUNTED_SOURCES = 4;

function weightOf({ signal, sourceCount, mentions }: NewsStory): number {
  return (
    (mentions.length > 0 ? 8 : 0) +
    (signal.priority === 'high' ? 3 : 0) +
    Math.min(sourceCount, MOST_COUNTED_SOURCES)
  );
}

/** Stories about the user's contacts, then on their keywords or widely reported, then the newest. */
export function rankStories(
  signals: SignalItem[],
  mentionsIn: (signal: SignalItem) => Mention[],
): NewsStory[] {
  return groupStories(signals)
    .map(({ lead, items, sourceNames }) => ({
      signal: lead,
      sourceCount: sourceNames.length,
      mentions: items.flatMap(mentionsIn),
    }))
    .sort((a, b) => weightOf(b) - weightOf(a));
}
