import { DAY } from '@/constants/time';

import { readHeadline, sayTheSame, type Headline } from './headline';

/** One source's item, as far as it takes to recognise its story. */
export interface Telling {
  id: string;
  storyId: string;
  source: string;
  /** Equal for links to the same page. */
  page: string | null;
  title: string;
  countries: string[];
  at: number;
}

interface Indexed {
  telling: Telling;
  headline: Headline;
}

const STORY_LASTS = 2 * DAY;
/** A word in more headlines than this points to none of them, and would make matching quadratic. */
const COMMON_WORD = 100;

/** Finds the story that an item belongs to. Two items of one source are never the same story. */
export class StoryMatcher {
  private readonly byId = new Map<string, Telling>();
  private readonly byClue = new Map<string, Indexed[]>();
  private readonly told = new Set<string>();

  constructor(known: readonly Telling[]) {
    for (const telling of known) this.remember({ telling, headline: readHeadline(telling.title) });
  }

  /** Adds an item, and returns the id of its story. */
  place(item: Omit<Telling, 'storyId'>): string {
    const known = this.byId.get(item.id);
    if (known) return known.storyId;
    const added = { telling: { ...item, storyId: item.id }, headline: readHeadline(item.title) };
    added.telling.storyId = this.twinOf(added)?.storyId ?? item.id;
    this.remember(added);
    return added.telling.storyId;
  }

  newest(most: number): Telling[] {
    return [...this.byId.values()].sort((a, b) => b.at - a.at).slice(0, most);
  }

  private twinOf(item: Indexed): Telling | undefined {
    const { source } = item.telling;
    for (const clue of cluesOf(item)) {
      const candidates = this.byClue.get(clue) ?? [];
      if (candidates.length > COMMON_WORD) continue;
      const twin = candidates.find(
        (other) =>
          other.telling.source !== source &&
          isSameStory(item, other) &&
          !this.told.has(`${other.telling.storyId} ${source}`),
      );
      if (twin) return twin.telling;
    }
    return undefined;
  }

  private remember(item: Indexed): void {
    const { telling } = item;
    this.byId.set(telling.id, telling);
    this.told.add(`${telling.storyId} ${telling.source}`);
    for (const clue of cluesOf(item)) {
      const others = this.byClue.get(clue);
      if (others) others.push(item);
      else this.byClue.set(clue, [item]);
    }
  }
}

/** What leads to candidates, the surest first. */
function cluesOf({ telling: { page }, headline: { terms } }: Indexed): string[] {
  return [...(page ? [page] : []), [...terms].join(' '), ...terms];
}

function isSameStory(one: Indexed, other: Indexed): boolean {
  const [a, b] = [one.telling, other.telling];
  if (a.page !== null && a.page === b.page) return true;
  const areElsewhere =
    a.countries.length > 0 &&
    b.countries.length > 0 &&
    !a.countries.some((country) => b.countries.includes(country));
  return (
    Math.abs(a.at - b.at) < STORY_LASTS && !areElsewhere && sayTheSame(one.headline, other.headline)
  );
}
