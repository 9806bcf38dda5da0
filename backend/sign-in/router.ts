import { z } from 'zod';

import { localeSchema } from '@/types/common';
import { codePurpose, newPassword, typedEmail } from '@/types/sign-in';

import { publicProcedure, router, verifiedToken } from '../trpc/procedures';
import { admitOwner } from './admit';
import { mailProof } from './code-mail';
import { issueProof, spendProof } from './codes';

export const signInRouter = router({
  /** Never looks the address up, so neither its reply nor its timing says who has an account. */
  requestCode: publicProcedure
    .input(z.object({ email: typedEmail, locale: localeSchema, purpose: codePurpose }))
    .mutation(async ({ ctx: { server, callerAddress }, input }) => {
      await mailProof(server.settings, input, await issueProof(server, input.email, callerAddress));
    }),

  redeem: publicProcedure
    .input(
      z.object({
        email: typedEmail,
        secret: z.string().max(100),
        newPassword: newPassword.optional(),
      }),
    )
    .mutation(async ({ ctx, input }) => {
      await spendProof(ctx.server, input.email, input.secret);
      const uid = await admitOwner(ctx.server, {
        ...input,
        callerUid: (await verifiedToken(ctx))?.uid,
      });
      return { customToken: await ctx.server.auth.createCustomToken(uid) };
    }),
});
