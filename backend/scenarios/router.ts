import { z } from 'zod';

import { recordId } from '@/types/common';
import { scenarioQuestionSchema } from '@/types/scenario';

import { router, userProcedure } from '../trpc/procedures';
import { attachTo } from './evidence';
import { recentSignals } from './recent-signals';
import { runScenario } from './run';

export const scenariosRouter = router({
  run: userProcedure
    .input(scenarioQuestionSchema.extend({ id: recordId }))
    .mutation(({ ctx, input: { id, ...question } }) => runScenario(ctx.user, id, question)),

  /** Finds evidence for a new watch among the items that arrived before it. */
  lookBack: userProcedure
    .input(z.object({ id: recordId }))
    .mutation(async ({ ctx: { user }, input }) =>
      attachTo(user, input.id, await recentSignals(user)),
    ),
});
