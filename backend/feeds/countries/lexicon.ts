import countries from 'world-countries';

import { localeCodes } from '@/constants/locales';
import { wordsOf } from '@/domain/signals/keywords';

import {
  CITIES,
  DOUBTFUL,
  GERMAN_ADJECTIVES,
  NOT_COUNTRIES,
  OTHER_ADJECTIVES,
  OTHER_NAMES,
  REGIONS,
} from './words';

export interface Meaning {
  code: string;
  kind: 'name' | 'region' | 'city' | 'adjective';
  /** French and German adjectives take no capital. */
  anyCase?: boolean;
}

function phraseOf(text: string): string {
  return wordsOf(text.replace(/\(.*\)/, '').replace('&', 'and')).join(' ');
}

function rowsOf(table: string): [code: string, word: string][] {
  return table.split(';').flatMap((row) => {
    const code = row.trim().slice(0, 2);
    const words = row.trim().slice(2).split(',');
    return words.map((word): [string, string] => [code, word.trim()]);
  });
}

/** What each folded phrase means. Null marks one that must not be read as a country. */
export const meanings = new Map<string, Meaning | null>();

/** Where a phrase has several meanings, the one that is defined first holds. */
function define(text: string, meaning: Meaning | null, endings = ['']): void {
  const stem = phraseOf(text);
  if (!stem) return;
  for (const ending of endings)
    if (!meanings.has(stem + ending)) meanings.set(stem + ending, meaning);
}

const PLURAL = ['', 's'];
const regionNames = localeCodes.map((locale) => new Intl.DisplayNames(locale, { type: 'region' }));
const states = countries.filter(({ independent }) => independent);
// States come first, since their territories share their adjectives.
const everywhere = [...states, ...countries.filter(({ independent }) => !independent)];

for (const phrase of NOT_COUNTRIES.split(',')) define(phrase, null, ['', 's', 'e', 'es']);
for (const [code, name] of rowsOf(OTHER_NAMES)) define(name, { code, kind: 'name' });
for (const { cca2: code, name, translations } of everywhere) {
  const [english, french, german] = regionNames.map((names) => names.of(code));
  for (const each of [english, french, name.common, name.official, translations.fra?.common])
    define(each ?? '', { code, kind: 'name' });
  // The ending is the genitive: "Russlands Wirtschaft".
  for (const each of [german, translations.deu?.common])
    define(each ?? '', { code, kind: 'name' }, ['', 's']);
}
for (const [code, region] of rowsOf(REGIONS)) define(region, { code, kind: 'region' });
for (const [code, word] of rowsOf(OTHER_ADJECTIVES))
  define(word, { code, kind: 'adjective' }, PLURAL);
for (const { cca2: code, demonyms } of everywhere)
  define(demonyms.eng?.m ?? '', { code, kind: 'adjective' }, PLURAL);
for (const [code, city] of rowsOf(CITIES)) define(city, { code, kind: 'city' });
for (const { cca2: code, capital } of everywhere)
  for (const city of capital) define(city, { code, kind: 'city' });

/** "italien" is French for Italian, and "Italien" German for Italy, so one phrase may be both. */
function defineLowerCase(code: string, stem: string | undefined, endings: string[]): void {
  if (!stem) return;
  define(stem, { code, kind: 'adjective' }, endings);
  for (const phrase of endings.map((ending) => phraseOf(stem) + ending)) {
    const meaning = meanings.get(phrase);
    if (meaning) meanings.set(phrase, { ...meaning, anyCase: true });
  }
}

for (const { cca2: code, demonyms } of everywhere) {
  defineLowerCase(code, demonyms.fra?.m, PLURAL);
  defineLowerCase(code, demonyms.fra?.f, PLURAL);
}
for (const [code, stem] of rowsOf(GERMAN_ADJECTIVES))
  defineLowerCase(code, stem, ['', 'e', 'em', 'en', 'er', 'es']);

/** The beginnings of longer phrases, which tell a scan that it is worth reading on. */
export const openings = new Set(
  [...meanings.keys()].flatMap((phrase) =>
    [...phrase.matchAll(/ /g)].map(({ index }) => phrase.slice(0, index)),
  ),
);

export const doubtful = new Set(DOUBTFUL.split(',').map(phraseOf));

const twoLetterCodes = new Map(countries.map(({ cca2, cca3 }) => [cca3, cca2]));
export const neighbours = new Map(
  countries.map(({ cca2, borders }) => [cca2, borders.map((code) => twoLetterCodes.get(code))]),
);
