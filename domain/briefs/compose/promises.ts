import type { Commitment } from '@/types/commitment';

import { isOpen, isSnoozed } from '../../commitments';
import { localDaysBetween } from '../../local-time';
import type { BriefFacts } from './facts';
import { asInfinitive } from './infinitive';
import { ref, type Phrase, type Script } from './script';

/** Open commitments that are not snoozed, the earliest due first. */
export function livePromises(facts: BriefFacts, direction: Commitment['direction']): Commitment[] {
  return facts.commitments
    .filter((one) => one.direction === direction && isOpen(one) && !isSnoozed(one, facts.now))
    .sort((a, b) => (a.dueAt ?? Number.MAX_SAFE_INTEGER) - (b.dueAt ?? Number.MAX_SAFE_INTEGER));
}

const dueDays = {
  earlier: (days: number) => days < 0,
  today: (days: number) => days === 0,
  byToday: (days: number) => days <= 0,
  tomorrow: (days: number) => days === 1,
};

export function promisesDue(
  facts: BriefFacts,
  direction: Commitment['direction'],
  day: keyof typeof dueDays,
): Commitment[] {
  return livePromises(facts, direction).filter(
    ({ dueAt }) =>
      dueAt !== null && dueDays[day](localDaysBetween(facts.now, dueAt, facts.profile.timezone)),
  );
}

type Wordings = [Phrase, ...Phrase[]];

/** For each case: the wordings that weave a task into the sentence, and those that quote it. */
const wordings = {
  owe: {
    named: [
      ['task.to.a', 'task.to.b', 'task.to.c'],
      ['promise.to.a', 'promise.to.b', 'promise.to.c'],
    ],
    unnamed: [
      ['task.own.a', 'task.own.b'],
      ['promise.own.a', 'promise.own.b'],
    ],
  },
  owed: {
    named: [
      ['task.from.a', 'task.from.b'],
      ['promise.from.a', 'promise.from.b'],
    ],
    unnamed: [['task.fromSomeone'], ['promise.fromSomeone']],
  },
  slipped: {
    named: [
      ['task.slipped.a', 'task.slipped.b'],
      ['slipped.to.a', 'slipped.to.b'],
    ],
    unnamed: [['task.slippedOwn'], ['slipped.own']],
  },
} satisfies Record<string, Record<'named' | 'unnamed', [woven: Wordings, quoted: Wordings]>>;

function promiseSentence(
  script: Script,
  commitment: Commitment,
  kind: keyof typeof wordings,
): string {
  const name = script.contactName(commitment.contactId);
  const text = script.quote(commitment.text);
  const task = asInfinitive(text, script.facts.profile.locale);
  // Nobody says "You promised Amira to call Amira".
  const isInTask = kind !== 'owed' && task.split(' ').includes(name.replace(/ .*/u, ''));
  const [woven, quoted] = wordings[kind][name && !isInTask ? 'named' : 'unnamed'];
  return script.varied(task ? woven : quoted, { name, text, task });
}

function dueSentence(script: Script, dueAt: number): string {
  const params = { when: script.day(dueAt) };
  return dueAt < script.facts.now
    ? script.varied(['promise.wasDue.a', 'promise.wasDue.b'], params)
    : script.phrase('promise.isDue', params);
}

export function sayPromise(script: Script, commitment: Commitment): void {
  const sentences = [promiseSentence(script, commitment, commitment.direction)];
  if (commitment.dueAt !== null) sentences.push(dueSentence(script, commitment.dueAt));
  script.say(sentences.join(' '), ref('commitments', commitment));
}

export function saySlipped(script: Script, commitment: Commitment): void {
  script.say(promiseSentence(script, commitment, 'slipped'), ref('commitments', commitment));
}
