import { foldText } from '@/domain/fold-text';

import { meanings, openings, type Meaning } from './lexicon';

export interface Mention extends Meaning {
  /** Folded, as in the lexicon. */
  phrase: string;
  written: string;
  before: string;
  after: string;
}

const CONTEXT_CHARACTERS = 30;

/** Every phrase of the lexicon in a text. The longest wins, so "New Mexico" hides "Mexico". */
export function mentionsIn(text: string): Mention[] {
  const words = [...text.matchAll(/[\p{L}\p{M}\d]+/gu)].map(({ 0: word, index }) => ({
    folded: foldText(word),
    start: index,
    end: index + word.length,
  }));
  const mentions: Mention[] = [];
  let readUpTo = 0;
  words.forEach(({ start }, first) => {
    if (start < readUpTo) return;
    let longest = '';
    let phrase = '';
    for (let next = first; next === first || openings.has(phrase); next++) {
      const word = words[next];
      if (!word) break;
      phrase = phrase ? `${phrase} ${word.folded}` : word.folded;
      if (meanings.has(phrase)) [longest, readUpTo] = [phrase, word.end];
    }
    const meaning = meanings.get(longest);
    if (!meaning) return;
    mentions.push({
      ...meaning,
      phrase: longest,
      written: text.slice(start, readUpTo),
      before: text.slice(Math.max(0, start - CONTEXT_CHARACTERS), start),
      after: text.slice(readUpTo, readUpTo + CONTEXT_CHARACTERS),
    });
  });
  return mentions;
}
