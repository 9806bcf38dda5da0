import { isSwitchedOn } from '@/domain/alerts/switches';
import type { NewRecord } from '@/types/records';

import type { RecordTransaction } from '../records/transaction';
import type { UserScope } from '../records/user-scope';

/** An alert with an id derived from its cause, so that it is raised only once. */
export type NewAlert = NewRecord<'alerts'> & { id: string };

/** Writes the alerts that are switched on and have not been raised before. */
export async function raiseAlerts(user: UserScope, alerts: NewAlert[]): Promise<void> {
  if (alerts.length === 0) return;
  await user.transact((transaction) => raiseAlertsIn(transaction, user, alerts));
}

/** The same within a transaction, which must not have written yet. Says how many it wrote. */
export async function raiseAlertsIn(
  transaction: RecordTransaction,
  user: UserScope,
  alerts: NewAlert[],
  most = Infinity,
): Promise<number> {
  const wanted = alerts.filter(({ kind }) => isSwitchedOn(kind, user.profile));
  const raised = await transaction.getMany(
    'alerts',
    wanted.map(({ id }) => id),
  );
  const raisedIds = new Set(raised.map(({ id }) => id));
  const fresh = wanted.filter(({ id }) => !raisedIds.has(id)).slice(0, most);
  for (const alert of fresh) transaction.put('alerts', alert.id, alert);
  return fresh.length;
}
