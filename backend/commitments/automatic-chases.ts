import { limits } from '@/constants/limits';
import { DAY, HOUR } from '@/constants/time';
import { isSnoozed } from '@/domain/commitments';
import { addLocalDays, startOfLocalDay } from '@/domain/local-time';
import type { Commitment } from '@/types/commitment';
import type { DraftRequest } from '@/types/draft';

import { composeDraft } from '../drafts/compose';
import { draftId } from '../drafts/prepare';
import type { Job } from '../jobs/job';
import { readUsage } from '../records/usage';
import type { UserScope } from '../records/user-scope';

const LOOK_BACK = 14 * DAY;

function chaseOf({ id }: Commitment): DraftRequest {
  return { reason: 'chase', source: { collection: 'commitments', id } };
}

/** Overdue, owed by someone, and never yet the subject of a draft. The longest overdue is first. */
async function neverChased(user: UserScope): Promise<Commitment[]> {
  const now = user.server.now();
  const overdue = await user.list('commitments', (all) =>
    all
      .where('direction', '==', 'owed')
      .where('status', '==', 'open')
      .where('dueAt', '>', now - LOOK_BACK)
      .where('dueAt', '<', now),
  );
  const awake = overdue.filter((commitment) => commitment.contactId && !isSnoozed(commitment, now));
  const drafts = await user.getMany(
    'drafts',
    awake.map((commitment) => draftId(chaseOf(commitment))),
  );
  const chased = new Set(drafts.map(({ source }) => source?.id));
  return awake.filter(({ id }) => !chased.has(id));
}

/** False when the day's chases are used up. */
async function draftChase(user: UserScope, commitment: Commitment): Promise<boolean> {
  const { used } = await user.transact((transaction) =>
    readUsage(user, transaction, 'automaticChases'),
  );
  if (used >= limits.automaticChasesPerDay) return false;

  const id = draftId(chaseOf(commitment));
  const draft = await composeDraft(user, chaseOf(commitment));
  return user.transact(async (transaction) => {
    const [usage, existing, current] = await Promise.all([
      readUsage(user, transaction, 'automaticChases'),
      transaction.get('drafts', id),
      transaction.get('commitments', commitment.id),
    ]);
    if (usage.used >= limits.automaticChasesPerDay) return false;
    if (!existing && current?.status === 'open') {
      transaction.put('drafts', id, { ...draft, automatic: true });
      usage.add(1);
    }
    return true;
  });
}

/** The app writes commitments without telling the server, so this job looks every hour. */
export const automaticChases: Job = {
  firstDueAt: (user) => user.server.now() + HOUR,
  async run(user) {
    for (const commitment of await neverChased(user)) {
      if (!(await draftChase(user, commitment)))
        return startOfLocalDay(addLocalDays(user.today(), 1), user.profile.timezone);
    }
    return user.server.now() + HOUR;
  },
};
