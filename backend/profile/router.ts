import { z } from 'zod';

import { isTimeZone } from '@/domain/local-time';
import { userSchema } from '@/types/user';

import { router, tokenProcedure } from '../trpc/procedures';
import { openProfile } from './open';

export const profileRouter = router({
  /** A phone's JavaScript engine cannot list them. */
  timeZones: tokenProcedure.query(() => Intl.supportedValuesOf('timeZone')),

  open: tokenProcedure
    .input(
      userSchema
        .pick({ name: true, locale: true })
        .extend({ timezone: z.string().refine(isTimeZone).catch('UTC') }),
    )
    .mutation(async ({ ctx: { server, token }, input }) => {
      const user = await openProfile(server, token.uid, { ...input, email: token.email ?? '' });
      return user.profile;
    }),
});
