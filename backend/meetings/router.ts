import { z } from 'zod';

import { recordId } from '@/types/common';

import { router, userProcedure } from '../trpc/procedures';
import { countPastMeetings } from './count-as-contact';
import { refreshCueCard } from './cue-card';

export const meetingsRouter = router({
  /** A meeting added by hand opens on its card, so one in the past counts as contact at once. */
  cueCard: userProcedure
    .input(z.object({ meetingId: recordId }))
    .mutation(async ({ ctx: { user }, input }) => {
      const [card] = await Promise.all([
        refreshCueCard(user, input.meetingId),
        countPastMeetings(user),
      ]);
      return card;
    }),
});
