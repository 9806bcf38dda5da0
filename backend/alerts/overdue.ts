import { overdueAlert, overdueAlertTime } from '@/domain/alerts/causes';
import type { Commitment } from '@/types/commitment';

import { checkChanges } from '../records/changes';
import type { UserScope } from '../records/user-scope';
import { raiseAlerts } from './raise';

/** Alerts on the user's own overdue promises. Returns when the next one runs out, or else `until`. */
export async function checkOverdue(user: UserScope, until: number): Promise<number> {
  const now = user.server.now();
  const raise = (commitments: Commitment[]): Promise<void> =>
    raiseAlerts(
      user,
      commitments
        .filter((commitment) => (overdueAlertTime(commitment) ?? Infinity) <= now)
        .map((commitment) => overdueAlert(commitment, now, user.t)),
    );

  const stored = user.privateCollection('cursors').doc('dueDates');
  const checkedUntil = (await stored.get()).get('checkedUntil') as number | undefined;
  await checkChanges(user, 'commitments', 'overdue', raise);

  const runningOut = await Promise.all(
    ['dueAt', 'snoozedUntil'].map((field) =>
      user.list('commitments', (all) =>
        all.where(field, '>=', checkedUntil ?? 0).where(field, '<', until),
      ),
    ),
  ).then((lists) => lists.flat());
  if (runningOut.length === 0) return until;
  await raise(runningOut);
  await user.transact(({ firestore }) => void firestore.set(stored, { checkedUntil: now }));
  const ahead = runningOut.map((one) => overdueAlertTime(one) ?? until).filter((at) => at > now);
  return Math.min(until, ...ahead);
}
