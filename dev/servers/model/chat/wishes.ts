import type { Wish } from '@/backend/chat/answer-schema';
import type { ChatData } from '@/backend/chat/pillar-answer';
import type { ShownRecord } from '@/backend/chat/shown-records';
import { mostRelevant } from '@/backend/model/relevance';
import type { Locale } from '@/constants/locales';
import { spotPromises } from '@/domain/promises/spot';
import { shorten } from '@/domain/shorten';
import { wordsOf } from '@/domain/signals/keywords';

import { commitmentIn, draftTo, feedIn, memoIn, scenarioOn } from './fill-in';
import { say } from './phrases';
import { namesIn, type Understanding } from './understand';

const REPLY = /repl|r[ée]pond|antwort/i;
const CHASE = /chase|nudge|remind|relanc|nach|erinner/i;

/** The contacts whose names the question holds most of or, for "him" or "her", the one discussed. */
export function peopleNamed(
  { records, about, discussed }: ChatData,
  { has, subjects }: Understanding,
): ShownRecord[] {
  const share = ({ title }: ShownRecord): number =>
    wordsOf(title).filter((word) => subjects.includes(word)).length;
  const contacts = records.filter(({ type }) => type === 'contact');
  const best = Math.max(1, ...contacts.map(share));
  const named = contacts.filter((contact) => share(contact) === best);
  if (named.length > 0 || !has('pronoun')) return named;
  return contacts.filter(({ id }) => id === about || discussed.includes(id)).slice(0, 1);
}

/** The records that the question names or, if it names none, those under discussion. */
function recordsMeant(
  data: ChatData,
  { subjects, locale }: Understanding,
  person?: ShownRecord,
): ShownRecord[] {
  const { about, discussed, lookups } = data;
  const records = data.records.filter(
    ({ status, who }) =>
      status !== 'sent by user' && status !== 'done' && (!person || who === person.title),
  );
  const named = mostRelevant(
    records,
    ({ title, who = '' }) => `${title} ${who}`,
    subjects.join(' '),
    locale,
  );
  const implied =
    subjects.length > 0 ? [about] : [about, ...discussed, ...lookups.flatMap(({ found }) => found)];
  return [...named, ...implied.flatMap((id) => records.filter((record) => record.id === id))];
}

/** What the user may be asking to have done, the likeliest first. */
export function wishesIn(data: ChatData, asked: Understanding): Wish[] {
  const { question } = data;
  const { has, isQuestion, subjects, locale } = asked;
  const [person] = peopleNamed(data, asked);
  const meant = recordsMeant(data, asked, person);
  const [commitment, mail, implied] = ['commitment', 'mail', 'contact'].map((wanted) =>
    meant.find(({ type }) => type === wanted),
  );

  const contact = person ?? (subjects.length === 0 ? implied : undefined);
  const name = shorten(contact?.title ?? namesIn(question, subjects).join(' '), 200);
  const addressee =
    (REPLY.test(question) && mail) ||
    (CHASE.test(question) && commitment) ||
    (contact ?? commitment ?? mail);
  const isPromise =
    has('createCommitment', 'userOwes', 'owedToUser') || spotPromises(question).length > 0;

  const requests: (Wish | false | undefined)[] = [
    has('saveMemo') && memoIn(data),
    has('runScenario') && scenarioOn(question, locale),
    feedIn(question, asked),
    has('draftMail') && addressee && draftTo(addressee, question),
  ];
  const statements: typeof requests = [
    has('completeCommitment') &&
      commitment && { kind: 'completeCommitment', commitmentId: commitment.id },
    has('logContact') &&
      name !== '' && { kind: 'logContact', contactId: contact?.id ?? null, name },
    isPromise && commitmentIn(question, person, has('owedToUser')),
  ];
  return [...requests, ...(isQuestion ? [] : statements)].filter(
    (wish) => typeof wish === 'object',
  );
}

/** What a chief of staff would offer on seeing a record: unasked, only what is pressing. */
export function nextStepFor(record: ShownRecord, locale: Locale, isAsked: boolean): Wish | null {
  const { type, status = '', id, title } = record;
  if (type === 'news')
    return isAsked ? scenarioOn(say(locale, 'whatIf', title), locale, title) : null;
  if (type === 'commitment' && !record.who)
    return isAsked ? { kind: 'completeCommitment', commitmentId: id } : null;
  const isPressing = ['overdue', 'quiet', 'waiting'].includes(status);
  const canWrite = ['commitment', 'contact', 'mail'].includes(type) && status !== 'sent by user';
  return canWrite && (isPressing || isAsked) ? draftTo(record) : null;
}
