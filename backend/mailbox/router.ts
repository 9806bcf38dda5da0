import { z } from 'zod';

import { SECOND } from '@/constants/time';
import { recordId } from '@/types/common';
import { mailboxAddress, passwordLoginSchema, type MailProvider } from '@/types/mail-login';

import { scheduleJob } from '../jobs/store';
import { router, userProcedure } from '../trpc/procedures';
import { MAIL_SYNC_JOB } from './jobs';
import { linkMailbox } from './link';
import { appReturnUrl, consentUrl, redeemConsent } from './oauth';
import { syncMailboxes } from './sync/mailboxes';

const LONGEST_THREAD = 200;

export const mailboxRouter = router({
  providers: userProcedure.query(({ ctx }): MailProvider[] =>
    ctx.server.settings.MAIL_PROVIDERS.map(({ oauth, ...provider }) => ({
      ...provider,
      hasOAuth: Boolean(oauth),
    })),
  ),

  link: userProcedure
    .input(passwordLoginSchema)
    .mutation(({ ctx, input: { address, password, ...login } }) =>
      linkMailbox(ctx.user, {
        address,
        login: { ...login, providerId: null },
        secret: { password },
      }),
    ),

  beginSignIn: userProcedure
    .input(z.object({ providerId: z.string(), address: mailboxAddress }))
    .mutation(async ({ ctx, input }) => ({
      consentUrl: await consentUrl(ctx.user, input.providerId, input.address),
      returnUrl: appReturnUrl(ctx.server.settings),
    })),

  finishSignIn: userProcedure
    .input(z.object({ code: z.string().max(10_000), state: z.string().max(2_000) }))
    .mutation(async ({ ctx, input }) =>
      linkMailbox(ctx.user, await redeemConsent(ctx.user, input)),
    ),

  /** What is left of a large mailbox after half a minute goes to the timed job. */
  sync: userProcedure.mutation(async ({ ctx: { user } }) => {
    const nextAt = await syncMailboxes(user, 30 * SECOND);
    if (nextAt !== null) await scheduleJob(user, MAIL_SYNC_JOB, nextAt);
  }),

  /** The device holds only recent mail. */
  thread: userProcedure
    .input(z.object({ threadId: recordId }))
    .query(({ ctx, input }) =>
      ctx.user.list('messages', (all) =>
        all.where('threadId', '==', input.threadId).limit(LONGEST_THREAD),
      ),
    ),
});
