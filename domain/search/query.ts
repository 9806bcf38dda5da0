import { stemmer as english } from '@orama/stemmers/english';
import { stemmer as french } from '@orama/stemmers/french';
import { stemmer as german } from '@orama/stemmers/german';

import { localeCodes, type Locale } from '@/constants/locales';

import { distinctTerms, termsOf, WORD } from './terms';

export const queryLimits = { words: 12, characters: 500 } as const;

const stemmers: Record<Locale, (word: string) => string> = { en: english, fr: french, de: german };
/** Short stems of a language that is not the user's mislead: in French, "notes" would find "not". */
const SHORTEST_STEM = { own: 3, foreign: 5 };

/** The small words of "l'énergie" and "Amira's", which a record need not hold. */
const CLITICS = /\b(?:[cdjlmnst]|qu)['’](?=\p{L})|['’]s(?!\p{L})/gu;

const fit = { whole: 3, beginning: 2, inflected: 1, none: 0 } as const;

export interface QueryWord {
  /** Every term that the word can match starts with one of these. */
  beginnings: string[];
  /** How well the best of `terms` (see `termsOf`) matches; 0 when none does. */
  fitIn: (terms: string) => number;
}

export interface Query {
  /** Only the words that count. Parsing it gives the same query. */
  text: string;
  /** Longest first, since that is likeliest to rule a record out. */
  words: QueryWord[];
  /** Words past the limit were left out. */
  isCut: boolean;
}

export function parseQuery(text: string, locale: Locale): Query {
  const beginning = text.slice(0, queryLimits.characters).toLowerCase();
  const typed = [...new Set(beginning.replace(CLITICS, ' ').match(WORD))];
  const kept = typed.slice(0, queryLimits.words).sort((a, b) => b.length - a.length);
  return {
    text: kept.join(' '),
    words: kept
      .map((word) => distinctTerms(termsOf(word)))
      .filter((spellings) => spellings.length > 0)
      .map((spellings) => queryWord(spellings, locale)),
    isCut: typed.length > kept.length || text.length > queryLimits.characters,
  };
}

function queryWord(spellings: string[], locale: Locale): QueryWord {
  const inflections = spellings.flatMap((spelling) => inflectionsOf(spelling, locale));
  const beginnings = shortestOnly([...spellings, ...inflections.map(({ root }) => root)]);
  // Terms hold only letters and digits, so they need no escaping.
  const anyForm = new RegExp(` (?:${beginnings.join('|')})`);
  const beginning = new RegExp(` (?:${spellings.join('|')})`);
  const whole = new RegExp(`${beginning.source} `);
  return {
    beginnings,
    fitIn(terms) {
      if (!anyForm.test(terms)) return fit.none;
      if (beginning.test(terms)) return whole.test(terms) ? fit.whole : fit.beginning;
      return inflections.some(({ occursIn }) => occursIn(terms)) ? fit.inflected : fit.none;
    },
  };
}

interface Inflection {
  root: string;
  occursIn: (terms: string) => boolean;
}

/** Stemming only what starts like the query keeps the index free of any language. */
function inflectionsOf(spelling: string, locale: Locale): Inflection[] {
  return localeCodes.flatMap((language) => {
    const stemOf = stemmers[language];
    const stem = stemOf(spelling);
    if (stem.length < SHORTEST_STEM[language === locale ? 'own' : 'foreign']) return [];
    // The stem of "company" is "compani".
    const root = stem.replace(/i$/, '');
    const candidates = new RegExp(` ${root}[^ ]*`, 'g');
    const verdicts = new Map<string, boolean>();
    const hasStem = (term: string): boolean => {
      if (!verdicts.has(term)) verdicts.set(term, stemOf(term.trimStart()) === stem);
      return verdicts.get(term) === true;
    };
    return { root, occursIn: (terms) => terms.match(candidates)?.some(hasStem) ?? false };
  });
}

function shortestOnly(beginnings: string[]): string[] {
  return [...new Set(beginnings)].filter(
    (one) => !beginnings.some((other) => other !== one && one.startsWith(other)),
  );
}
