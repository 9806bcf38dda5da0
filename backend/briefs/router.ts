import { z } from 'zod';

import { AppError } from '@/domain/app-error';
import { recordId } from '@/types/common';

import { router, tokenProcedure, userProcedure } from '../trpc/procedures';
import { audioLink } from './audio/link';
import { recordingOf } from './audio/store';
import { briefNow, retryBrief } from './request';

export const briefsRouter = router({
  /** `retell` says that today's brief was never played, so its stories are still news. */
  now: userProcedure
    .input(z.object({ retell: z.boolean() }).optional())
    .mutation(({ ctx, input }) => briefNow(ctx.user, 'morning', input?.retell)),

  retry: userProcedure
    .input(z.object({ id: recordId }))
    .mutation(({ ctx, input }) => retryBrief(ctx.user, input.id)),

  /** A short-lived path under the API's address. */
  audioPath: userProcedure
    .input(z.object({ id: recordId, audioId: z.string() }))
    .query(async ({ ctx, input }) => {
      const recording = recordingOf(await ctx.user.require('briefs', input.id));
      if (recording?.audioId !== input.audioId) throw new AppError('errors.notFound');
      return audioLink(ctx.server, recording);
    }),

  voices: tokenProcedure.query(({ ctx }) => ctx.server.settings.SPEECH_VOICES),
});
