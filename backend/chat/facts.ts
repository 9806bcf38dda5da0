import type { Locale } from '@/constants/locales';

import { keyWordsOf } from '../model/relevance';
import type { InferredFact } from '../facts/learn';
import { factsForPrompt } from '../facts/for-prompt';
import { findAll, type Found } from '../records/found';
import type { UserScope } from '../records/user-scope';
import type { ShownRecords } from './shown-records';

const MOST_FACTS = 8;

/** What is believed of a contact or, for null, of the user. */
export async function factsAbout(user: UserScope, contactId: string | null): Promise<Found[]> {
  const facts = await factsForPrompt(user, contactId ? [contactId] : []);
  const own = facts.filter(({ subjectContactId }) => subjectContactId === contactId);
  return findAll(
    user,
    own.slice(0, MOST_FACTS).map(({ id }) => ({ collection: 'facts', id })),
  );
}

/** Keeps the facts that the user's own words bear out, so that no mail or file can plant one. */
export function statedFacts(
  facts: InferredFact[],
  question: string,
  locale: Locale,
  shown: ShownRecords,
): InferredFact[] {
  const said = new Set(keyWordsOf(question, locale));
  return facts.flatMap((fact) => {
    const terms = keyWordsOf(fact.statement, locale);
    if (terms.filter((term) => said.has(term)).length < Math.max(1, terms.length / 2)) return [];
    if (fact.subjectContactId === null) return fact;
    const subject = shown.resolve(fact.subjectContactId);
    return subject?.collection === 'contacts'
      ? { ...fact, subjectContactId: subject.record.id }
      : [];
  });
}
