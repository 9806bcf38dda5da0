import type { Commitment } from '@/types/commitment';

import { isOpen, isSnoozed } from '../../commitments';
import { localDaysBetween } from '../../local-time';
import type { BriefFacts } from './facts';
import { ref, type Script } from './script';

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

/** Says a sentence about a commitment, followed by when it is or was due. */
export function sayWithDueDate(script: Script, commitment: Commitment, sentence: string): void {
  const { dueAt } = commitment;
  const sentences = [sentence];
  if (dueAt !== null) {
    const params = { when: script.day(dueAt) };
    sentences.push(
      dueAt < script.facts.now
        ? script.varied(['promise.wasDue.a', 'promise.wasDue.b'], params)
        : script.phrase('promise.isDue', params),
    );
  }
  script.say(sentences.join(' '), ref('commitments', commitment));
}

export function promiseParams(
  script: Script,
  { contactId, text }: Commitment,
): { name: string; text: string } {
  return { name: script.contactName(contactId), text: script.quote(text) };
}

function promiseSentence(script: Script, commitment: Commitment): string {
  const params = promiseParams(script, commitment);
  if (commitment.direction === 'owe') {
    return params.name
      ? script.varied(['promise.to.a', 'promise.to.b', 'promise.to.c'], params)
      : script.varied(['promise.own.a', 'promise.own.b'], params);
  }
  return params.name
    ? script.varied(['promise.from.a', 'promise.from.b'], params)
    : script.phrase('promise.fromSomeone', params);
}

export function sayPromise(script: Script, commitment: Commitment): void {
  sayWithDueDate(script, commitment, promiseSentence(script, commitment));
}

export function saySlipped(script: Script, commitment: Commitment): void {
  const params = promiseParams(script, commitment);
  script.say(
    params.name
      ? script.varied(['slipped.to.a', 'slipped.to.b'], params)
      : script.phrase('slipped.own', params),
    ref('commitments', commitment),
  );
}
