import { z } from 'zod';

import { collectionNames } from '@/constants/collections';
import { DELETE_WORD } from '@/constants/privacy';
import { recordId } from '@/types/common';

import { router, tokenProcedure, userProcedure } from '../trpc/procedures';
import { beginDeletion, finishDeletion } from './deletion';
import { exportPage } from './export';

export const privacyRouter = router({
  /** Takes only a token, so that it can be called again after the profile has gone. */
  deleteAll: tokenProcedure
    .input(z.object({ confirmation: z.literal(DELETE_WORD) }))
    .mutation(async ({ ctx: { server, token } }) => {
      await beginDeletion(server, token.uid);
      await finishDeletion(server, token.uid);
    }),

  exportPage: userProcedure
    .input(z.object({ collection: z.enum(collectionNames), after: recordId.nullable() }))
    .query(({ ctx, input }) => exportPage(ctx.user, input.collection, input.after)),
});
