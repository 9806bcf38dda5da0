import { MINUTE } from '@/constants/time';

import { CLEAR_JOB, clearDisconnected } from '../accounts/disconnect';
import type { Job } from '../jobs/job';
import { syncMailboxes } from './sync/mailboxes';

export const MAIL_SYNC_JOB = 'mailSync';

export const mailboxJobs: Record<string, Job> = {
  [MAIL_SYNC_JOB]: {
    firstDueAt: () => null,
    run: (user) => syncMailboxes(user, 4 * MINUTE),
  },
  [CLEAR_JOB]: {
    firstDueAt: () => null,
    run: (user) => clearDisconnected(user).then(() => null),
  },
};
