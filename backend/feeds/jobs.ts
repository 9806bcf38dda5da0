import type { Job } from '../jobs/job';
import { FEED_JOB } from './add';
import { SYNC_EVERY } from './sources';
import { syncFeeds } from './sync';

export const feedJobs: Record<string, Job> = {
  [FEED_JOB]: {
    firstDueAt: () => null,
    // It stays awake for paused feeds, since a device resumes one without calling the server.
    run: async (user) => ((await syncFeeds(user)) > 0 ? user.server.now() + SYNC_EVERY : null),
  },
};
