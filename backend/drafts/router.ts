import { z } from 'zod';

import { shownDraftSchema } from '@/domain/drafts/approval';
import { recordId } from '@/types/common';
import { draftLimits, draftRequestSchema, rewriteStyles } from '@/types/draft';

import { router, userProcedure } from '../trpc/procedures';
import { approveDraft, rejectDraft } from './decide';
import { prepareDraft } from './prepare';
import { rewriteDraft } from './rewrite';
import { sendDraft } from './send';

export const draftsRouter = router({
  prepare: userProcedure
    .input(draftRequestSchema)
    .mutation(({ ctx, input }) => prepareDraft(ctx.user, input)),

  rewrite: userProcedure
    .input(z.object({ id: recordId, style: z.enum(rewriteStyles) }))
    .mutation(({ ctx, input }) => rewriteDraft(ctx.user, input.id, input.style)),

  approve: userProcedure
    .input(z.object({ id: recordId, shown: shownDraftSchema }))
    .mutation(async ({ ctx, input }) => {
      await approveDraft(ctx.user, input.id, input.shown);
      return sendDraft(ctx.user, input.id);
    }),

  reject: userProcedure
    .input(
      z.object({
        id: recordId,
        reason: z.string().trim().max(draftLimits.rejectReason).default(''),
      }),
    )
    .mutation(({ ctx, input }) => rejectDraft(ctx.user, input.id, input.reason)),
});
