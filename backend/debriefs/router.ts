import { z } from 'zod';

import { recordId } from '@/types/common';
import { debriefLimits, findingsSchema } from '@/types/debrief';

import { inTurn } from '../in-turn';
import { router, userProcedure } from '../trpc/procedures';
import { readDebrief } from './read';
import { saveDebrief } from './save';

export const debriefsRouter = router({
  read: userProcedure
    .input(
      z.object({ id: recordId, namedIds: z.array(recordId).max(debriefLimits.items).default([]) }),
    )
    .mutation(({ ctx, input }) => readDebrief(ctx.user, input.id, input.namedIds)),

  save: userProcedure
    .input(z.object({ id: recordId, chosen: findingsSchema }))
    .mutation(({ ctx: { user }, input: { id, chosen } }) =>
      inTurn(`${user.uid}/debrief/${id}`, () => saveDebrief(user, id, chosen)),
    ),
});
