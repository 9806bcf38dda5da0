import MiniSearch from 'minisearch';
import { deu, eng, fra } from 'stopword';

import type { Locale } from '@/constants/locales';
import { foldText } from '@/domain/fold-text';
import { wordsOf } from '@/domain/signals/keywords';

const PASSAGE = /\S[^]{0,290}(?:[.!?](?=\s)|\n|$)|\S[^]{0,290}\s|\S{1,290}/g;

const stopWords: Record<Locale, Set<string>> = {
  en: new Set([...eng, 'does', 'its', 'no', 'not', 's', 'so', 'when', 'why', 'will']),
  fr: new Set(fra.map(foldText)),
  de: new Set(deu.map(foldText)),
};

/** The words that carry a text's meaning, folded. */
export function keyWordsOf(text: string, locale: Locale): string[] {
  return wordsOf(text).filter((word) => !stopWords[locale].has(word));
}

/** Keeps the items that share a word with a question, best first. Unlike a search, any word will do. */
export function mostRelevant<Item>(
  items: readonly Item[],
  textOf: (item: Item) => string,
  question: string,
  locale: Locale,
): Item[] {
  const index = new MiniSearch({
    fields: ['text'],
    tokenize: wordsOf,
    // Word beginnings stand in for stems, which would need each text's language.
    processTerm: (word) => word.replace(/(?<=.{4})s$/, '').slice(0, 7),
  });
  index.addAll(items.map((item, id) => ({ id, text: textOf(item) })));
  return index
    .search(keyWordsOf(question, locale).join(' '), { prefix: (term) => term.length > 3 })
    .map(({ id }) => items[id as number] as Item);
}

/** Fits a long text into a prompt: the passages that bear on the question, then those from its start. */
export function relevantPassages(
  text: string,
  most: number,
  question: string,
  locale: Locale,
): string {
  if (text.length <= most) return text;
  const passages = (text.match(PASSAGE) ?? []).map((passage, at) => ({ at, text: passage.trim() }));
  const ranked = mostRelevant(passages, (passage) => passage.text, question, locale);

  const chosen = new Set<number>();
  let room = most;
  for (const passage of new Set([...ranked, ...passages])) {
    room -= passage.text.length + 3;
    if (room < 0) break;
    chosen.add(passage.at);
  }
  return passages
    .filter(({ at }) => chosen.has(at))
    .map((passage) => (passage.at === 0 || chosen.has(passage.at - 1) ? '' : '… ') + passage.text)
    .join('\n');
}
