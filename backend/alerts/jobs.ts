import { ALERT_CHECK_GAP_MS } from '@/domain/alerts/causes';

import type { Job } from '../jobs/job';
import type { UserScope } from '../records/user-scope';
import { checkDrift } from './drift';
import { checkOverdue } from './overdue';
import { pruneAlerts } from './prune';

export const ALERTS_JOB = 'alerts';

/** Returns when to check again. */
export async function checkAlerts(user: UserScope): Promise<number> {
  await checkDrift(user);
  return checkOverdue(user, user.server.now() + ALERT_CHECK_GAP_MS);
}

export const alertJobs: Record<string, Job> = {
  // It never sleeps: devices write contacts and commitments without the server hearing of it.
  [ALERTS_JOB]: {
    firstDueAt: (user) => user.server.now() + ALERT_CHECK_GAP_MS,
    run: (user) => pruneAlerts(user).then(() => checkAlerts(user)),
  },
};
