import { COMMITMENT_CHARACTERS } from '@/types/commitment';

import { findDuePhrase } from '../due-dates/resolve';
import { foldText } from '../fold-text';
import { promisesInEnglish } from './english';
import { promisesInFrench } from './french';
import { promisesInGerman } from './german';
import { sentencesOf } from './sentences';

export interface SpottedPromise {
  sentence: string;
  /** For `resolveDueDate`. */
  duePhrase: string | null;
}

const languages = [promisesInEnglish, promisesInFrench, promisesInGerman];

const QUESTION = /\?[\s!"”»)]*$/;
/** "I'll send it tomorrow, is that all right?" */
const STATEMENT_BEFORE_QUESTION = /^(?:i|we|je?|nous|ich|wir)\b[^,;–—]*[,;–—]/i;
const REPORTED_SPEECH = /"[^"]*"|“[^”]*”|«[^»]*»|„[^“]*“/g;
/** Dictated text has fillers, broken-off words and restarts. */
const HESITATION = /\b(?:uh|um|uhm|erm|euh|ahm|you know|i mean)\b|[\w']*-(?= |$)/g;
/** "I'm going to Paris" is a journey, which only the capital letter shows. */
const JOURNEY = /\bgoing to(?= \p{Lu}\p{Ll})/gu;
/** These open an answer without denying what follows. */
const REASSURANCE = /^(?:pas de (?:soucis?|probleme)|keine? (?:problem|sorge|thema)) /;
const CLAUSE = /.+?(?:[,;:()–—]|\b(?:but|mais|aber|sondern)\b|$)/gi;

function plainWords(clause: string): string {
  return foldText(clause.replace(JOURNEY, 'off to'))
    .replace(HESITATION, '')
    .replace(/[^\w'-]+/g, ' ')
    .trim()
    .replace(REASSURANCE, '');
}

function promiseIn(sentence: string): SpottedPromise | null {
  const stated = QUESTION.test(sentence) ? STATEMENT_BEFORE_QUESTION.exec(sentence)?.[0] : sentence;
  if (!stated) return null;
  const ownWords = stated.replace(REPORTED_SPEECH, '…');
  const saysWhen = (): boolean => findDuePhrase(ownWords) !== null;
  const promising = [...ownWords.matchAll(CLAUSE)].find(([clause]) => {
    const words = plainWords(clause);
    return languages.some((promisesIn) => promisesIn(words, saysWhen));
  });
  if (!promising) return null;
  const duePhrase = findDuePhrase(ownWords.slice(promising.index)) ?? findDuePhrase(ownWords);
  return { sentence, duePhrase };
}

/** The sentences in which the writer undertakes to do something, in English, French or German. */
export function spotPromises(text: string): SpottedPromise[] {
  return sentencesOf(text.normalize()).flatMap(
    (sentence) => promiseIn(sentence.slice(0, COMMITMENT_CHARACTERS)) ?? [],
  );
}

/** A promise as a list entry, where no model words it: "I'll call Ana." gives "Call Ana". */
export function plainWording(sentence: string): string {
  const deed = sentence
    .replace(/^(?:\w+, )?(?:I|we)(?:['’]ll| will| promise to) (?!be\b|have\b)/i, '')
    .replace(/[\s.!]+$/, '');
  return deed.charAt(0).toUpperCase() + deed.slice(1);
}
