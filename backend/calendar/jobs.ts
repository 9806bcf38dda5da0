import { MINUTE } from '@/constants/time';

import type { Job } from '../jobs/job';
import { syncCalendars } from './sync';

export const CALENDAR_JOB = 'syncCalendars';
export const SYNC_EVERY = 30 * MINUTE;

export const calendarJobs: Record<string, Job> = {
  [CALENDAR_JOB]: {
    firstDueAt: () => null,
    run: async (user) => ((await syncCalendars(user)) ? user.server.now() + SYNC_EVERY : null),
  },
};
