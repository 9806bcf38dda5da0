import { foldText } from '../fold-text';

const BETWEEN_WORDS = /[^\p{L}\p{M}\p{N} ]+/gu;
const UMLAUT = /[äöüÄÖÜ\u0308]/;

export const WORD = /[\p{L}\p{M}\p{N}]+/gu;

/**
 * The words of a text, folded and each between spaces, so that `includes(' lis')` finds a word's
 * beginning. A word with an umlaut is there in both spellings: muller and mueller.
 */
export function termsOf(text: string): string {
  const respelt = UMLAUT.test(text)
    ? text
        .split(' ')
        .filter((word) => UMLAUT.test(word))
        .join(' ')
        .normalize('NFD')
        .replace(/([aou])\u0308/gi, '$1e')
    : '';
  return ` ${foldText(`${text} ${respelt}`).replace(BETWEEN_WORDS, ' ')} `;
}

/** Longer runs of letters are codes and keys, which their beginning identifies well enough. */
const LONGEST_TERM = 40;

export function distinctTerms(terms: string): string[] {
  const words = terms.split(' ').filter(Boolean);
  return [...new Set(words.map((word) => word.slice(0, LONGEST_TERM)))];
}
