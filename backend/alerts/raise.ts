import type { NewRecord } from '@/types/records';

import type { UserScope } from '../records/user-scope';

/** An alert with an id derived from its cause, so that it is raised only once. */
export type NewAlert = NewRecord<'alerts'> & { id: string };

/** Writes the alerts that are switched on and have not been raised before. */
export async function raiseAlerts(user: UserScope, alerts: NewAlert[]): Promise<void> {
  const wanted = alerts.filter(({ kind }) => kind === 'brief' || user.profile.alerts[kind]);
  if (wanted.length === 0) return;
  await user.transact(async (transaction) => {
    const raised = await transaction.getMany(
      'alerts',
      wanted.map(({ id }) => id),
    );
    const raisedIds = new Set(raised.map(({ id }) => id));
    for (const alert of wanted)
      if (!raisedIds.has(alert.id)) transaction.put('alerts', alert.id, alert);
  });
}
