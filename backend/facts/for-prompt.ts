import type { Fact } from '@/types/fact';

import { withoutPrivate } from '../model/private-mail';
import { listMatching } from '../records/queries';
import type { UserScope } from '../records/user-scope';

const MOST_FACTS = 40;

export type PromptFact = Pick<Fact, 'id' | 'subjectContactId' | 'statement' | 'userCorrected'>;

/** What may be told to the model of the user and these contacts: corrections first, nothing marked wrong. */
export async function factsForPrompt(
  user: UserScope,
  contactIds: readonly string[],
): Promise<PromptFact[]> {
  const found = await Promise.all([
    listMatching(user, 'facts', ['subjectContactId', 'in', contactIds]),
    user.list('facts', (all) => all.where('subjectContactId', '==', null)),
  ]);
  const best = found
    .flat()
    .filter(({ markedWrong }) => !markedWrong)
    .sort(
      (a, b) =>
        Number(b.userCorrected) - Number(a.userCorrected) ||
        Number(!a.subjectContactId) - Number(!b.subjectContactId) ||
        b.confidence - a.confidence,
    )
    .slice(0, MOST_FACTS)
    .map((record) => ({ collection: 'facts' as const, record }));
  const allowed = await withoutPrivate(user, best);
  return allowed.map(({ record: { id, subjectContactId, statement, userCorrected } }) => ({
    id,
    subjectContactId,
    statement,
    userCorrected,
  }));
}
