import { StoryMatcher, type Telling } from '@/domain/signals/story-matcher';
import type { SignalItem } from '@/types/signal';

import { inTurn } from '../in-turn';
import { derivedId } from '../keys';
import type { UserScope } from '../records/user-scope';
import type { Harvest } from './harvest';
import { pageOf } from './items';

/** With these two, the index stays under a document's 1 MiB in any script. */
const TELLINGS_KEPT = 1_500;
const TITLE_CHARACTERS = 150;

/**
 * Gives each new item the story of an item that tells the same, or else one of its own. The newest
 * headlines are kept in one document, so that this costs one read however many items there are.
 */
export async function withStories(user: UserScope, harvests: Harvest[]): Promise<SignalItem[]> {
  if (harvests.every(({ signals }) => signals.length === 0)) return [];
  const index = user.privateCollection('storyIndex').doc('recent');
  return inTurn(`${user.uid}/storyIndex`, () =>
    user.transact(async ({ firestore }) => {
      const stored = (await firestore.get(index)).get('tellings') as string | undefined;
      const matcher = new StoryMatcher(JSON.parse(stored ?? '[]') as Telling[]);
      const placed = harvests.flatMap(({ source, signals }) =>
        signals.map((signal) => ({
          ...signal,
          storyId:
            signal.storyId ||
            matcher.place({
              id: signal.id,
              source: source.document.id.slice(0, 8),
              page: signal.link && derivedId(pageOf(signal.link)).slice(0, 12),
              title: signal.title.slice(0, TITLE_CHARACTERS),
              countries: signal.countries,
              at: signal.publishedAt,
            }),
        })),
      );
      firestore.set(index, { tellings: JSON.stringify(matcher.newest(TELLINGS_KEPT)) });
      return placed;
    }),
  );
}
