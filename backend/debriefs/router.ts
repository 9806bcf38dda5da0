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

  /** Deletes a saved account, so that its meeting can be debriefed again. What was saved from it stays. */
  remove: userProcedure.input(z.object({ id: recordId })).mutation(({ ctx, input: { id } }) =>
    ctx.user.transact(async (transaction) => {
      const meetingId = (await transaction.get('debriefs', id))?.meetingId;
      const meeting = meetingId ? await transaction.get('meetings', meetingId) : null;
      transaction.remove('debriefs', id);
      if (meeting?.debriefId === id)
        transaction.update('meetings', meeting.id, { debriefId: null });
    }),
  ),
});
