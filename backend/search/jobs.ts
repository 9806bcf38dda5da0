import { HOUR } from '@/constants/time';

import type { Job } from '../jobs/job';
import { removeEarlierPages } from './archive';
import { catchUp } from './catch-up';

export const searchJobs: Record<string, Job> = {
  /** Every query catches up by itself. This keeps what is left for it short. */
  searchIndex: {
    firstDueAt: (user) => user.server.now() + HOUR,
    async run(user) {
      const { archive } = await catchUp(user);
      await removeEarlierPages(user, archive);
      return user.server.now() + 12 * HOUR;
    },
  },
};
