import pLimit from 'p-limit';

import { chunk } from '@/domain/lists';
import type { Card, CardProblem } from '@/types/contact';

import type { UserScope } from '../../records/user-scope';
import { rhythmFinder, type Rhythm } from '../correspondents';
import { completedBy, planImport, type ImportPlan, type Person } from './plan';

/** With the longest notes in any script, this many still fit the 10 MiB of one commit. */
const CONTACTS_PER_WRITE = 250;
const WRITES_AT_ONCE = 6;
const PROBLEMS_NAMED = 200;

interface Preview extends ImportPlan {
  unchangedCount: number;
  problems: CardProblem[];
  problemCount: number;
}

/** What importing a file would do. It writes nothing. */
export async function previewImport(user: UserScope, bytes: Buffer): Promise<Preview> {
  const { readContactFile } = await import('./read-file');
  const { cards, problems } = readContactFile(bytes);
  const { added, completed } = planImport(cards, await user.list('contacts'));
  return {
    added,
    completed,
    unchangedCount: cards.length - added.length - completed.length,
    problems: problems.slice(0, PROBLEMS_NAMED),
    problemCount: problems.length,
  };
}

/** Yields the fraction that is written. If it is cut off, importing again adds the rest. */
export async function* importCards(user: UserScope, cards: Card[]): AsyncGenerator<number> {
  const [contacts, rhythmOf] = await Promise.all([user.list('contacts'), rhythmFinder(user)]);
  const { added, completed } = planImport(cards, contacts);
  const newcomers = added.map((person) => ({ ...person, ...rhythmOf(person.emails) }));
  const limit = pLimit(WRITES_AT_ONCE);
  const writes = [
    ...chunk(newcomers, CONTACTS_PER_WRITE).map((people) => limit(add, user, people)),
    ...chunk(completed, CONTACTS_PER_WRITE).map((people) => limit(complete, user, people)),
  ];
  // A write may fail before its turn to be awaited.
  const settled = Promise.allSettled(writes);
  try {
    for (const [index, write] of writes.entries()) {
      await write;
      yield (index + 1) / writes.length;
    }
  } finally {
    await settled;
  }
}

function add(user: UserScope, people: (Person & Rhythm)[]): Promise<void> {
  return user.writeEach(people, (transaction, person) =>
    transaction.put('contacts', person.id, person),
  );
}

function complete(user: UserScope, people: Person[]): Promise<void> {
  const cards = new Map(people.map((person) => [person.id, person]));
  return user.transact(async (transaction) => {
    for (const contact of await transaction.getMany('contacts', cards.keys()))
      transaction.update(
        'contacts',
        contact.id,
        completedBy(contact, cards.get(contact.id) ?? contact),
      );
  });
}
