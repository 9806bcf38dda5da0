import { z } from 'zod';

import { recordId } from '@/types/common';

import { router, userProcedure } from '../trpc/procedures';
import { disconnectAccount } from './disconnect';

export const accountsRouter = router({
  disconnect: userProcedure
    .input(z.object({ accountId: recordId }))
    .mutation(({ ctx, input }) => disconnectAccount(ctx.user, input.accountId)),
});
