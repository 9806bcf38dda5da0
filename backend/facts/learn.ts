import { groupBy } from '@/domain/lists';
import { recordId, type SourceRef } from '@/types/common';
import { FACT_CHARACTERS, inferredFactSchema, type InferredFact } from '@/types/fact';

import { inTurn } from '../in-turn';
import { derivedId } from '../keys';
import type { UserScope } from '../records/user-scope';
import { isSameFact, putTraces, readTraces, traceFact } from './traces';

const MOST_PER_SOURCE = 30;
const MOST_PER_PERSON = 60;

export { inferredFactSchema, type InferredFact };

/** For every task whose answer holds `inferredFactSchema`. */
export const FACT_INSTRUCTIONS = `A fact is something lasting that the text states about the user or a listed contact, such as their role, employer, home town, language, birthday, family, interests or way of working. Tasks, plans and events are not facts. Word each as one short sentence in the user's language. subjectContactId is the contact's id, or null for the user; leave out facts about anyone else. confidence runs from 0 to 100.`;

/**
 * Stores what the model inferred, for people who exist. A fact that is known already is brought up
 * to date, unless the user edited it, marked it wrong or deleted it.
 */
export async function learnFacts(
  user: UserScope,
  facts: readonly InferredFact[],
  source: SourceRef,
): Promise<void> {
  const usable = facts
    .map((fact) => ({ ...fact, statement: fact.statement.trim() }))
    .filter(({ statement }) => statement !== '' && statement.length <= FACT_CHARACTERS)
    .filter(({ subjectContactId }) => recordId.nullable().safeParse(subjectContactId).success)
    .slice(0, MOST_PER_SOURCE);
  const bySubject = groupBy(usable, ({ subjectContactId }) => subjectContactId);
  await Promise.all(
    [...bySubject].map(([id, own]) =>
      inTurn(`${user.uid}/facts/${id}`, () => learnAbout(user, id, own, source)),
    ),
  );
}

function learnAbout(
  user: UserScope,
  contactId: string | null,
  facts: InferredFact[],
  source: SourceRef,
): Promise<void> {
  const subjectId = contactId ?? user.uid;
  return user.transact(async (transaction) => {
    const subject = contactId ? await transaction.get('contacts', contactId) : user.profile;
    if (!subject) return;
    const traces = await readTraces(transaction, subjectId);
    const known = await transaction.list('facts', (all) =>
      all.where('subjectContactId', '==', contactId),
    );
    const ruledOn = known.filter((fact) => fact.userCorrected || fact.markedWrong);
    const rulings = ruledOn.map(({ id, statement }) => ({
      id,
      ...traceFact(user, { topic: 'other', statement }, subject.name),
    }));
    const changeable = new Set(known.filter((fact) => !ruledOn.includes(fact)).map(({ id }) => id));
    const tracedBefore = traces.length;

    for (const fact of facts) {
      const trace = traceFact(user, fact, subject.name);
      const same = [...traces, ...rulings].filter((other) => isSameFact(other, trace));
      const isRepeat = same.some(({ words }) => words.join() === trace.words.join());
      if (isRepeat || same.some(({ id }) => !changeable.has(id))) continue;
      if (same.length === 0 && changeable.size >= MOST_PER_PERSON) continue;

      const id = same[0]?.id ?? derivedId('fact', contactId ?? '', ...trace.words);
      traces.push({ id, ...trace });
      changeable.add(id);
      transaction.put('facts', id, {
        ...fact,
        confidence: fact.confidence / 100,
        source,
        createdAt: user.server.now(),
      });
    }
    if (traces.length > tracedBefore) putTraces(transaction, subjectId, traces);
  });
}
