import type { SignalItem } from '@/types/signal';

import { groupBy } from '../lists';

export interface Story {
  id: string;
  /** The item that speaks for the story: of high priority if any is, and then the newest. */
  lead: SignalItem;
  /** Every telling of it, the lead first. */
  items: SignalItem[];
  sourceNames: string[];
}

function byWeight(a: SignalItem, b: SignalItem): number {
  return (
    Number(b.priority === 'high') - Number(a.priority === 'high') || b.publishedAt - a.publishedAt
  );
}

/** One story for the items that share a `storyId`, newest first. */
export function groupStories(signals: Iterable<SignalItem>): Story[] {
  return [...groupBy(signals, ({ storyId }) => storyId)]
    .map(([id, items]) => {
      const [lead] = items.sort(byWeight);
      return { id, lead, items, sourceNames: [...new Set(items.map((item) => item.sourceName))] };
    })
    .sort((a, b) => b.lead.publishedAt - a.lead.publishedAt || (a.id < b.id ? -1 : 1));
}
