import type { Wish } from '@/backend/chat/answer-schema';
import type { ChatData } from '@/backend/chat/pillar-answer';
import type { ShownRecord } from '@/backend/chat/shown-records';
import { keyWordsOf, mostRelevant } from '@/backend/model/relevance';
import type { Locale } from '@/constants/locales';
import { findDuePhrase } from '@/domain/due-dates/resolve';
import { plainWording, spotPromises } from '@/domain/promises/spot';
import { shorten } from '@/domain/shorten';
import { wordsOf } from '@/domain/signals/keywords';

import { capitalise, say } from './phrases';
import { asTyped, type Understanding } from './understand';

const ADDRESS =
  /https?:\/\/\S+[^\s.,;:!?)]|\b[\w-]+(?:\.[\w-]+)*\.[a-z]{2,}\b(?:\/\S*[^\s.,;:!?)])?/i;
const LEAD_IN =
  /^.*?(?:remind me to|(?:commitment|promise)(?: to|:)|I (?:need to|have to|must)|promised(?: \p{L}+)? to|owes me|(?<!^I) will|rappell?ez?-moi d(?:e |['’])|je dois|me doit|erinnern? ?(?:e|Sie) mich(?: daran)?,?|schuldet mir)\s*/iu;
const WEEK = /week|semaine|woche/i;
const YEAR = /year|année|jahr/i;

/** The contacts whose names the question holds most of. */
export function peopleNamed({ records }: ChatData, { subjects }: Understanding): ShownRecord[] {
  const share = ({ title }: ShownRecord): number =>
    wordsOf(title).filter((word) => subjects.includes(word)).length;
  const contacts = records.filter(({ type }) => type === 'contact');
  const best = Math.max(1, ...contacts.map(share));
  return contacts.filter((contact) => share(contact) === best);
}

/** What the user may be asking to have done, the likeliest first. */
export function wishesIn(data: ChatData, asked: Understanding): Wish[] {
  const { question } = data;
  const { has, isQuestion, subjects, locale } = asked;
  const [person] = peopleNamed(data, asked);
  const meant = recordsMeant(data, asked);
  const first = (type: ShownRecord['type']): ShownRecord | undefined =>
    meant.find((record) => record.type === type);

  const commitment = first('commitment');
  const contact = person ?? (subjects.length === 0 ? first('contact') : undefined);
  const name =
    contact?.title ??
    asTyped(question, subjects)
      .filter((word) => /^\p{Lu}/u.test(word))
      .join(' ');
  const addressee =
    (/repl|r[ée]pond|antwort/i.test(question) && first('mail')) ||
    (/chase|nudge|remind|relanc|nach|erinner/i.test(question) && commitment) ||
    (contact ?? commitment ?? first('mail'));
  const url = ADDRESS.exec(question)?.[0] ?? null;
  const topics = asTyped(question.replace(ADDRESS, ''), subjects).slice(0, 5);
  const isPromise =
    has('createCommitment', 'userOwes', 'owedToUser') || spotPromises(question).length > 0;

  const wishes: (Wish | false | undefined)[] = [
    has('saveMemo') && memoIn(data),
    has('runScenario') && scenarioOn(question, locale),
    (url !== null || (has('addFeed') && topics.length > 0)) && {
      kind: 'addFeed',
      url,
      keywords: topics,
    },
    has('draftMail') &&
      addressee && {
        kind: 'draftMail',
        recordId: addressee.id,
        about: draftTopic(addressee, question),
      },
    !isQuestion &&
      has('completeCommitment') &&
      commitment && { kind: 'completeCommitment', commitmentId: commitment.id },
    !isQuestion &&
      has('logContact') &&
      name !== '' && {
        kind: 'logContact',
        contactId: contact?.id ?? null,
        name: shorten(name, 200),
      },
    !isQuestion && isPromise && commitmentIn(question, person, has('owedToUser')),
  ];
  return wishes.filter((wish) => typeof wish === 'object');
}

/** The records that the question names or, if it names none, those under discussion. */
function recordsMeant(
  { records, about, discussed, lookups }: ChatData,
  { subjects, locale }: Understanding,
): ShownRecord[] {
  const named = mostRelevant(
    records,
    ({ title, who = '' }) => `${title} ${who}`,
    subjects.join(' '),
    locale,
  );
  const implied =
    subjects.length > 0 ? [about] : [about, ...discussed, ...lookups.flatMap(({ found }) => found)];
  return [
    ...named,
    ...implied.flatMap((id) => records.filter((record) => record.id === id)),
  ].filter(({ status }) => status !== 'sent by user' && status !== 'done');
}

function draftTopic({ type, title }: ShownRecord, question = ''): string {
  const topic = /\b(?:about|saying|au sujet de|à propos de|wegen)\s+(.+)/i.exec(question)?.[1];
  return shorten(type === 'commitment' ? title : (topic ?? ''), 500);
}

function memoIn({ question, conversation }: ChatData): Wish {
  const body =
    /(?::|\bthat|\bque|\bdass)\s+(?!as\b)([^]+)/i.exec(question)?.[1] ??
    conversation.at(-1)?.text ??
    question;
  const text = capitalise(body.trim());
  return {
    kind: 'saveMemo',
    title: shorten(text.split(/\s/).slice(0, 6).join(' '), 200),
    body: text,
  };
}

export function commitmentIn(sentence: string, person?: ShownRecord, isOwed = false): Wish {
  const opensWithPerson = person !== undefined && wordsOf(sentence)[0] === wordsOf(person.title)[0];
  return {
    kind: 'createCommitment',
    direction: isOwed || opensWithPerson ? 'owed_to_user' : 'user_owes',
    text: shorten(plainWording(sentence.replace(LEAD_IN, '')) || sentence, 1_000),
    contactId: person?.id ?? null,
    duePhrase: findDuePhrase(sentence),
  };
}

function scenarioOn(premise: string, locale: Locale, topic = premise): Wish {
  const factors = asTyped(topic, keyWordsOf(topic, locale))
    .filter((word) => word.length > 2 && !WEEK.test(word) && !YEAR.test(word))
    .slice(0, 3)
    .map((word) => shorten(capitalise(word), 100));
  return {
    kind: 'runScenario',
    premise: shorten(premise, 1_000),
    horizon: WEEK.test(topic) ? 'week' : YEAR.test(topic) ? 'year' : 'month',
    factors: factors.length > 0 ? factors : [say(locale, 'timing')],
  };
}

/** What a chief of staff would offer unasked, on seeing a record. */
export function nextStepFor(record: ShownRecord, locale: Locale, isAsked: boolean): Wish | null {
  const { type, status = '', id, title } = record;
  if (type === 'news')
    return isAsked ? scenarioOn(say(locale, 'whatIf', title), locale, title) : null;
  if (type === 'commitment' && !record.who)
    return isAsked ? { kind: 'completeCommitment', commitmentId: id } : null;
  const isPressing = ['overdue', 'quiet', 'waiting'].includes(status);
  const canWrite = ['commitment', 'contact', 'mail'].includes(type) && status !== 'sent by user';
  return canWrite && (isPressing || isAsked)
    ? { kind: 'draftMail', recordId: id, about: draftTopic(record) }
    : null;
}
