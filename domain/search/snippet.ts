import type { Query } from './query';
import { termsOf, WORD } from './terms';

const LEAD_CHARACTERS = 30;
const SNIPPET_CHARACTERS = 240;
/** Whole words, about a thousand characters at a time. */
const STRETCH = /[^]{1,1000}\S*/g;
/** Headings and list items would otherwise run into what follows. */
const BARE_LINE_END = /([\p{L}\p{N}]) *\n\s*(?:• )?/gu;

export interface Span {
  start: number;
  end: number;
}

/** Where the query's longest word that occurs at all first stands. */
export function locate({ words }: Query, parts: string[]): (Span & { part: number }) | null {
  for (const { fitIn } of words) {
    const fits = ([text]: RegExpMatchArray): boolean => fitIn(termsOf(text)) > 0;
    for (const [part, text] of parts.entries()) {
      const stretch = [...text.matchAll(STRETCH)].find(fits);
      const word = stretch && [...stretch[0].matchAll(WORD)].find(fits);
      if (!word) continue;
      const start = stretch.index + word.index;
      return { part, start, end: start + word[0].length };
    }
  }
  return null;
}

/** A few lines of the text that begin shortly before `position`. */
export function excerpt(text: string, position: number): string {
  const from = Math.max(0, position - LEAD_CHARACTERS);
  const to = from + SNIPPET_CHARACTERS;
  const lead = text.slice(from, position);
  const rest = text.slice(position, to);
  return [
    from > 0 ? `…${lead.replace(/^\S*\s+/, '')}` : lead,
    to < text.length ? `${rest.replace(/\s+\S*$/, '')}…` : rest,
  ]
    .join('')
    .trim()
    .replace(BARE_LINE_END, '$1 · ')
    .replace(/\s+/g, ' ');
}

/** The text in pieces, of which every second one is a word that the query matches. */
export function splitAtMatches({ words }: Query, text: string): string[] {
  const pieces: string[] = [];
  let end = 0;
  for (const { 0: word, index } of text.matchAll(WORD)) {
    const terms = termsOf(word);
    if (!words.some(({ fitIn }) => fitIn(terms) > 0)) continue;
    pieces.push(text.slice(end, index), word);
    end = index + word.length;
  }
  return [...pieces, text.slice(end)];
}
