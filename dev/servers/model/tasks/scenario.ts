import { keyWordsOf } from '@/backend/model/relevance';
import type { ScenarioAnswer, ScenarioData } from '@/backend/scenarios/run';

import { capitalise, say } from '../chat/phrases';
import { asTyped, localeOf } from '../chat/understand';

const SHARP_TURN = { week: 10, month: 15, year: 25 };

/** Three stock courses around the factors. Time and related news make a sharp turn likelier. */
export function answer({
  premise,
  horizon,
  factors,
  language,
  signals,
}: ScenarioData): ScenarioAnswer {
  const locale = localeOf(language);
  const keywordsIn = (text: string): string[] =>
    asTyped(text, keyWordsOf(text, locale))
      .filter(({ length }) => length <= 60)
      .slice(0, 3);
  const topics = [...new Set([...factors, ...keywordsIn(premise)].map(capitalise))];
  const sharp = SHARP_TURN[horizon] + Math.min(signals.length, 5) * 2;
  const likelihoods = { gradual: 50, calm: 50 - sharp, sharp };

  return {
    outcomes: (['gradual', 'calm', 'sharp'] as const).map((course, index) => {
      const factor = capitalise(factors[index % factors.length] ?? '');
      const watched = new Set([factor, topics[(index + 1) % topics.length] ?? factor]);
      return {
        title: say(locale, `${course}.title`, factor),
        likelihood: likelihoods[course],
        signs: [...watched].map((topic) => ({
          sign: say(locale, `${course}.sign`, topic),
          keywords: keywordsIn(topic),
        })),
        risks: [say(locale, `${course}.risk`)],
      };
    }),
    informedBy: signals.slice(0, 3).map(({ number }) => number),
  };
}
