import { z } from 'zod';

import { calendarLoginSchema } from '@/types/calendar-login';
import { recordId } from '@/types/common';

import { scheduleJob } from '../jobs/store';
import { router, userProcedure } from '../trpc/procedures';
import { CALENDAR_JOB, SYNC_EVERY } from './jobs';
import { connectCalendar, syncCalendars } from './sync';

export const calendarRouter = router({
  connect: userProcedure
    .input(z.object({ login: calendarLoginSchema, accountId: recordId.optional() }))
    .mutation(async ({ ctx: { user }, input }) => {
      // First, so that no account is left without its job. With none, the job goes back to sleep.
      await scheduleJob(user, CALENDAR_JOB, user.server.now() + SYNC_EVERY);
      return connectCalendar(user, input.login, input.accountId);
    }),

  sync: userProcedure.mutation(async ({ ctx }) => {
    await syncCalendars(ctx.user);
  }),
});
