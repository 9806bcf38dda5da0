import { z } from 'zod';

import { recordId } from '@/types/common';

import { router, userProcedure } from '../trpc/procedures';
import { confirmAction, dismissAction } from './actions';
import { questionSchema, storeQuestion } from './question';
import { stopReply, streamReply } from './reply';

const MOST_MESSAGES_LISTED = 200;

const cardSchema = z.object({ messageId: recordId, index: z.int().min(0) });

export const chatRouter = router({
  /** Resolves once the question is stored, to the reply's text in pieces. */
  ask: userProcedure
    .input(questionSchema)
    .mutation(async ({ ctx: { user }, input }) =>
      streamReply(user, await storeQuestion(user, input)),
    ),

  stop: userProcedure
    .input(z.object({ id: recordId }))
    .mutation(({ ctx, input }) => stopReply(ctx.user, input.id)),

  confirmAction: userProcedure
    .input(cardSchema)
    .mutation(({ ctx, input }) => confirmAction(ctx.user, input)),

  dismissAction: userProcedure
    .input(cardSchema)
    .mutation(({ ctx, input }) => dismissAction(ctx.user, input)),

  messageIds: userProcedure
    .input(z.object({ conversationId: recordId }))
    .query(async ({ ctx, input }) => {
      const { docs } = await ctx.user
        .collection('chatMessages')
        .where('conversationId', '==', input.conversationId)
        .orderBy('createdAt', 'desc')
        .limit(MOST_MESSAGES_LISTED)
        .select()
        .get();
      return docs.map(({ id }) => id);
    }),
});
