import type { HelpAnswer, HelpData } from '@/backend/chat/concierge';
import { keyWordsOf, mostRelevant } from '@/backend/model/relevance';

import { localeOf } from '../chat/understand';

const SAYS_NOTHING =
  /^(?:dayward|app|works?|use|comment|puis|peut|peux|fonctionne\w*|funktionier\w+)$/;

/** Gives the page that shares most with the question, if it holds at least half of its words. */
export function answer({ pages, question, language }: HelpData): HelpAnswer {
  const locale = localeOf(language);
  const words = keyWordsOf(question, locale).filter((word) => !SAYS_NOTHING.test(word));
  const textOf = ({ title, text }: HelpData['pages'][number]): string =>
    `${`${title} `.repeat(4)}${text}`;
  const [best] = words.length === 0 ? pages : mostRelevant(pages, textOf, words.join(' '), locale);
  const held = words.filter(
    (word) => best && mostRelevant([best], textOf, word, locale).length > 0,
  );
  return best && held.length >= words.length / 2
    ? { pages: [best.id], text: best.text }
    : { pages: [], text: '' };
}
