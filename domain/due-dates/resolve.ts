import * as german from 'chrono-node/de';
import * as english from 'chrono-node/en';
import * as french from 'chrono-node/fr';

import type { Locale } from '@/constants/locales';
import { HOUR, MINUTE } from '@/constants/time';

import { foldText } from '../fold-text';
import { addLocalDays, endOfLocalDay, instantAt, localDateOf } from '../local-time';
import { dateWithoutYear, realDate } from './calendar';
import { numericRules } from './numeric-rules';
import type { DayRule } from './rule';
import { spokenRules } from './spoken-rules';

interface Found {
  /** Null when the text names a day or time that does not exist. */
  value: string | null;
  start: number;
  end: number;
}

const TIME =
  /(?<!\b(?:in|dans|sous|within) )\b(\d\d?)(?:(?:[:.](\d\d))? ?(?:([ap])\.?m\b|uhr\b)|:(\d\d)\b| ?h ?(\d\d)?\b)|(?<![\w-])(?:noon|midday|midi|mittag)\b/;
const NOT_A_DEADLINE =
  /^(?:for|pour|pendant|für|während|last|past|vor|il y a)\s|\s(?:ago|before|earlier)$/i;
/** What stands before a date that tells which thing is meant: "dated 3 May", "the May 3 meeting". */
const DESCRIBES =
  /(?:\b(?:dated|from|since|du|depuis le|vom|seit dem) .|\b(?:the|our|your) \p{L})$/iu;
const SHORT_SPAN =
  /\b(?:(?:with)?in(?: the next)?|dans(?: les)?|sous|d'ici|binnen|innerhalb(?: von)?) (\d{1,3}|an?|one|une|einer) ?(?:(min(?:s|ute[sn]?)?)|h(?:ours?|rs?|eures?)?|stunden?)\b/;
const DEADLINE = /\b(?:by|before|no later than|d['’]ici|avant|bis|spätestens)(?: \S+){1,6}/i;
/** Any leap year serves where only the place of a date in a sentence matters. */
const SOME_DAY = '2024-01-01';

/** Folds letter for letter, so that a place in the result is the same place in the text. */
function foldInPlace(text: string): string {
  return text.replace(/[^a-z0-9 ]/g, (letter) => {
    const folded = foldText(letter);
    return folded.length === 1 ? folded : letter;
  });
}

function byRule(rules: DayRule[], folded: string, today: string): Found | null {
  for (const [pattern, dateFrom] of rules) {
    const match = pattern.exec(folded);
    if (match) return foundAt(match, dateFrom(today, match.slice(1)));
  }
  return null;
}

function foundAt(match: RegExpExecArray, value: string | null): Found {
  return { value, start: match.index, end: match.index + match[0].length };
}

/** Swaps the words before a span for those that chrono-node knows, keeping every place. */
function withKnownLeads(text: string): string {
  return text
    .replace(/\b(?:d['’]ici|sous)(?= )/gi, (lead) => 'dans'.padEnd(lead.length))
    .replace(/\b(?:innerhalb(?: von)?|binnen)(?= )/gi, (lead) => 'in'.padEnd(lead.length));
}

/** Dates with a month's name, and spans such as "in two weeks". chrono-node knows no zone names. */
function byChrono(text: string, today: string): Found | null {
  const known = withKnownLeads(text);
  // Parsing is slow, and most sentences hold neither.
  if (!/\d|\b(?:in|within|dans) /i.test(known)) return null;
  const reference = { instant: new Date(today), timezone: 0 };
  const [best] = [english, french, german]
    .flatMap((language) => language.parse(known, reference))
    .filter(({ text: phrase, start, index }) => {
      const isSpan = /^(?:in|within|dans)\s(?!the (?:morning|afternoon|evening))/i.test(phrase);
      const isDate =
        /\d/.test(phrase) && [...start.tags()].every((tag) => !tag.startsWith('casual'));
      return (
        start.isCertain('month') &&
        /\p{L}{3}/u.test(phrase) &&
        (isSpan || (isDate && start.isCertain('day'))) &&
        !NOT_A_DEADLINE.test(phrase) &&
        !DESCRIBES.test(text.slice(0, index + 1))
      );
    })
    .sort((one, other) => other.text.length - one.text.length);
  if (!best) return null;
  const part = (name: 'year' | 'month' | 'day'): number => best.start.get(name) ?? 0;
  const value = best.start.isCertain('year')
    ? realDate(part('year'), part('month'), part('day'))
    : dateWithoutYear(part('month'), part('day'), today);
  return { value, start: best.index, end: best.index + best.text.length };
}

function findDay(text: string, today: string): Found | null {
  const folded = foldInPlace(text);
  return (
    byRule(numericRules, folded, today) ??
    byChrono(text, today) ??
    byRule(spokenRules, folded, today)
  );
}

function findTime(text: string): Found | null {
  const match = TIME.exec(foldInPlace(text));
  if (!match) return null;
  const [, hours = '12', withSuffix, half, afterColon, afterH] = match;
  const hour = half ? (Number(hours) % 12) + (half === 'p' ? 12 : 0) : Number(hours);
  const minute = withSuffix ?? afterColon ?? afterH ?? '00';
  if (hour > 23 || Number(minute) > 59) return null;
  return foundAt(match, `${String(hour).padStart(2, '0')}:${minute}`);
}

function phraseIn(sentence: string): string | null {
  const span = SHORT_SPAN.exec(foldInPlace(sentence));
  if (span) return sentence.slice(span.index, span.index + span[0].length);
  const parts = [findDay(sentence, SOME_DAY), findTime(sentence)].filter((part) => part !== null);
  const [first] = parts;
  if (!first) return null;
  const near = parts.filter(({ start, end }) => start - first.end < 16 && first.start - end < 16);
  return sentence.slice(
    Math.min(...near.map(({ start }) => start)),
    Math.max(...near.map(({ end }) => end)),
  );
}

/** The words of a sentence that say when. Among several dates, the one after "by" is the deadline. */
export function findDuePhrase(sentence: string): string | null {
  const deadline = DEADLINE.exec(sentence);
  return (deadline && phraseIn(deadline[0])) ?? phraseIn(sentence);
}

/**
 * When a phrase such as "Friday", "demain 15h" or "bis 15.1." runs out, counted from when it was
 * written. A day without a time lasts until its end in `zone`. The writer's `locale` settles "2/3".
 */
export function resolveDueDate(
  phrase: string | null | undefined,
  writtenAt: number,
  zone: string,
  locale: Locale = 'en',
): number | null {
  const written = phrase?.normalize().replace(/\s+/g, ' ').trim();
  if (!written) return null;
  const text = locale === 'en' ? written : written.replace(/^(\d\d?)\/(\d\d?)\/?/, '$1.$2.');
  const [, count, inMinutes] = SHORT_SPAN.exec(foldText(text)) ?? [];
  if (count) return writtenAt + (Number(count) || 1) * (inMinutes ? MINUTE : HOUR);
  const today = localDateOf(writtenAt, zone);
  const day = findDay(text, today);
  const time = findTime(text)?.value;
  if (day?.value) return time ? instantAt(day.value, time, zone) : endOfLocalDay(day.value, zone);
  if (day || !time) return null;
  const isStillToCome = instantAt(today, time, zone) >= writtenAt;
  return instantAt(isStillToCome ? today : addLocalDays(today, 1), time, zone);
}
