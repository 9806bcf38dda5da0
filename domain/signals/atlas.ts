import type { SignalItem } from '@/types/signal';

import { groupStories, type Story } from './stories';

export interface PinnedStory extends Story {
  lat: number;
  lng: number;
}

/** All lists are newest first. */
export interface AtlasContent {
  stories: Story[];
  pinned: PinnedStory[];
  /** The stories that no source gives coordinates for. */
  headlines: Story[];
  /** How many stories name each country. */
  countries: Map<string, number>;
}

/** Which stories the list under the map shows. */
export type Focus =
  | { kind: 'headlines' | 'pinned' }
  | { kind: 'country'; code: string }
  | { kind: 'cluster'; storyIds: ReadonlySet<string> };

export function atlasContentOf(signals: Iterable<SignalItem>): AtlasContent {
  const stories = groupStories(signals);
  const content: AtlasContent = { stories, pinned: [], headlines: [], countries: new Map() };
  for (const story of stories) {
    const { lat = null, lng = null } = story.items.find((item) => item.lat !== null) ?? {};
    if (lat === null || lng === null) content.headlines.push(story);
    else content.pinned.push({ ...story, lat, lng });
    for (const code of new Set(story.items.flatMap(({ countries }) => countries)))
      content.countries.set(code, (content.countries.get(code) ?? 0) + 1);
  }
  return content;
}

export function usualFocus({ headlines, pinned }: AtlasContent): Focus {
  return { kind: headlines.length === 0 && pinned.length > 0 ? 'pinned' : 'headlines' };
}

export function storiesIn(content: AtlasContent, focus: Focus): Story[] {
  if (focus.kind === 'cluster') return content.pinned.filter(({ id }) => focus.storyIds.has(id));
  if (focus.kind !== 'country') return content[focus.kind];
  return content.stories.filter(({ items }) =>
    items.some(({ countries }) => countries.includes(focus.code)),
  );
}
