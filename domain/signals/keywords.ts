import { foldText } from '../fold-text';

/** Chinese, Japanese and Thai leave no spaces, so each of their characters counts as a word. */
const UNSPACED = /[\u0e00-\u0e7f\u3040-\u30ff\u3400-\u9fff]/g;
/** The closing signs keep "C++" and "C#" apart from "C". */
const WORD = /[\p{L}\p{N}\p{M}]+(?:\+\+|#)?/gu;
/** "U.S." is the word "US". */
const INITIALS = /\b(?:[A-Z]\.){2,9}/gi;

export function wordsOf(text: string): string[] {
  return foldText(text).replaceAll('\u00ad', '').replace(UNSPACED, ' $& ').match(WORD) ?? [];
}

function spaced(text: string): string {
  const joined = text.replace(INITIALS, (initials) => `${initials.replaceAll('.', '')} `);
  return ` ${wordsOf(joined).join(' ')} `;
}

/**
 * Tells whether a text holds one of the keywords as a whole word or phrase, ignoring case, accents
 * and punctuation. With no keywords, nothing matches.
 */
export function keywordMatcher(keywords: readonly string[]): (text: string) => boolean {
  const phrases = keywords.map(spaced).filter((phrase) => phrase.trim());
  if (phrases.length === 0) return () => false;
  return (text) => {
    const words = spaced(text);
    return phrases.some((phrase) => words.includes(phrase));
  };
}

/** The keywords in a typed list, each once and without quotation marks. */
export function splitKeywords(typed: string): string[] {
  const keywords = new Map<string, string>();
  for (const part of typed.split(/[,;\n，、]/)) {
    const keyword = part
      .replace(/["“”„«»]/g, '')
      .replace(/\s+/g, ' ')
      .trim();
    const words = spaced(keyword);
    if (words.trim() && !keywords.has(words)) keywords.set(words, keyword);
  }
  return [...keywords.values()];
}
