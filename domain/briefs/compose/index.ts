import { translatorFor } from '@/locales';
import type { Brief, BriefSection } from '@/types/brief';

import { sayDay } from './day';
import { meetingsHeld, sayDayDone } from './day-done';
import type { BriefFacts } from './facts';
import { sayHolding } from './holding';
import { meetingsAhead } from './meetings';
import { sayGoodbye, sayOpening } from './opening';
import { promisesDue } from './promises';
import { sayRelations } from './relations';
import { Script, type Depth } from './script';
import { sayEvidence, sayWorld } from './world';

/** Five minutes, pauses included, for a slow voice of 12 characters a second. */
export const MOST_CHARACTERS = 3_400;

export const FULL_DEPTH: Depth = { items: 3, meetings: 6, stories: 5, quoted: 130 };
const SHALLOWER: Depth[] = [
  { items: 3, meetings: 4, stories: 4, quoted: 130 },
  { items: 2, meetings: 4, stories: 4, quoted: 110 },
  { items: 2, meetings: 3, stories: 3, quoted: 100 },
  { items: 1, meetings: 2, stories: 3, quoted: 90 },
  { items: 1, meetings: 1, stories: 2, quoted: 70 },
  { items: 1, meetings: 0, stories: 1, quoted: 40 },
];

const outlines = {
  morning: [
    ['day', [sayDay]],
    ['world', [sayWorld]],
    ['relations', [sayRelations]],
    ['holding', [sayHolding, sayGoodbye]],
  ],
  evening: [
    ['dayDone', [sayDayDone]],
    ['relations', [sayRelations]],
    ['holding', [sayHolding, sayEvidence, sayGoodbye]],
  ],
} as const;

export interface Composition extends Pick<Brief, 'headline' | 'sections' | 'tally'> {
  /** The keys of the stories and evidence in it, which later briefs leave out. */
  tells: string[];
}

function composeAt(facts: BriefFacts, depth: Depth): Composition {
  const t = translatorFor(facts.profile.locale);
  const script = new Script(facts, depth);
  const headline = sayOpening(script);
  let start = 0;
  const sections = outlines[facts.type].map(([name, parts], index): BriefSection => {
    for (const say of parts) say(script);
    const lines = script.lines.slice(start);
    start = script.lines.length;
    return {
      index: index + 1,
      title: t(`brief.section.${name}`),
      text: lines.map(({ text }) => text).join('\n'),
      startMs: 0,
      cues: lines.map(({ sources }) => ({ startMs: 0, sources })),
    };
  });
  const tally = {
    meetings: (facts.type === 'morning' ? meetingsAhead : meetingsHeld)(facts).length,
    promisesDue: promisesDue(facts, 'owe', 'byToday').length,
    stories: facts.news.stories.filter(({ signal }) => script.tells.has(signal.storyId)).length,
  };
  return { headline, sections, tally, tells: [...script.tells] };
}

/** Words a brief from records, as fully as five minutes allow. */
export function composeBrief(facts: BriefFacts): Composition {
  let composition = composeAt(facts, FULL_DEPTH);
  for (const depth of SHALLOWER) {
    const characters = composition.sections.reduce((sum, { text }) => sum + text.length, 0);
    if (characters <= MOST_CHARACTERS) break;
    composition = composeAt(facts, depth);
  }
  return composition;
}
