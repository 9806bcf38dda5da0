import { scheduleJob } from '../jobs/store';
import { router, userProcedure } from '../trpc/procedures';
import { ALERTS_JOB, checkAlerts } from './jobs';

export const alertsRouter = router({
  /** For an edit that should not wait for the next timed check. */
  check: userProcedure.mutation(async ({ ctx: { user } }) => {
    await scheduleJob(user, ALERTS_JOB, await checkAlerts(user));
  }),
});
