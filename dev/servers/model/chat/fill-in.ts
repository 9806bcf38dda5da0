import type { Wish } from '@/backend/chat/answer-schema';
import type { ChatData } from '@/backend/chat/pillar-answer';
import type { ShownRecord } from '@/backend/chat/shown-records';
import { keyWordsOf } from '@/backend/model/relevance';
import type { Locale } from '@/constants/locales';
import { findDuePhrase } from '@/domain/due-dates/resolve';
import { plainWording } from '@/domain/promises/spot';
import { shorten } from '@/domain/shorten';
import { wordsOf } from '@/domain/signals/keywords';

import { answer as sortAccount } from '../tasks/debrief';
import { say } from './phrases';
import { capitalise } from './speaker';
import { asTyped, type Understanding } from './understand';

const ADDRESS =
  /https?:\/\/\S+[^\s.,;:!?)]|\b[\w-]+(?:\.[\w-]+)*\.[a-z]{2,}\b(?:\/\S*[^\s.,;:!?)])?/i;
const LEAD_IN =
  /^.*?(?:remind me to|(?:commitment|promise)(?: to|:)|I (?:need to|have to|must)|promised(?: \p{L}+)? to|owes me|rappell?ez?-moi d(?:e |['’])|je dois|me doit|erinnern? ?(?:e|Sie) mich(?: daran)?,?|schuldet mir)\s*/iu;
const WEEK = /week|semaine|woche/i;
const YEAR = /year|année|jahr/i;

export function draftTo({ id, type, title }: ShownRecord, question = ''): Wish {
  const topic = /(?:about|saying|au sujet de|à propos de|wegen)\s+(.+)/i.exec(question)?.[1] ?? '';
  return {
    kind: 'draftMail',
    recordId: id,
    about: shorten(type === 'commitment' ? title : topic, 500),
  };
}

export function feedIn(question: string, { has, subjects }: Understanding): Wish | undefined {
  const url = ADDRESS.exec(question)?.[0] ?? null;
  const keywords = asTyped(question.replace(ADDRESS, ''), subjects).slice(0, 5);
  return url || (has('addFeed') && keywords.length > 0)
    ? { kind: 'addFeed', url, keywords }
    : undefined;
}

/** The words after a colon or "that", or else the last reply. */
export function memoIn({ question, conversation }: ChatData): Wish {
  const given = /(?::|\bthat|\bque|\bdass)\s+(?!as\b)([^]+)/i.exec(question)?.[1];
  const body = capitalise((given ?? conversation.at(-1)?.text ?? question).trim());
  return { kind: 'saveMemo', title: shorten(body.split(/\s/).slice(0, 6).join(' '), 200), body };
}

export function commitmentIn(sentence: string, person?: ShownRecord, isOwed = false): Wish {
  const opensWithPerson = person !== undefined && wordsOf(sentence)[0] === wordsOf(person.title)[0];
  // Put as a promise, it gets the undated wording that a debrief would give it.
  const [worded] = sortAccount({
    account: sentence.replace(LEAD_IN, 'I will '),
    contacts: [],
  }).commitments;
  return {
    kind: 'createCommitment',
    direction: isOwed || opensWithPerson ? 'owed_to_user' : 'user_owes',
    text: shorten(worded?.text || plainWording(sentence.replace(LEAD_IN, '')) || sentence, 1_000),
    contactId: person?.id ?? null,
    duePhrase: findDuePhrase(sentence),
  };
}

export function scenarioOn(premise: string, locale: Locale, topic = premise): Wish {
  const words = asTyped(topic, keyWordsOf(topic, locale)).filter(
    (word) => !WEEK.test(word) && !YEAR.test(word),
  );
  const subject = shorten(capitalise(words.slice(0, 4).join(' ')), 100);
  return {
    kind: 'runScenario',
    premise: shorten(premise, 1_000),
    horizon: WEEK.test(topic) ? 'week' : YEAR.test(topic) ? 'year' : 'month',
    factors: [subject, say(locale, 'costs'), say(locale, 'policy')].filter(Boolean),
  };
}
