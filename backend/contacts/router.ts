import { z } from 'zod';

import { limits } from '@/constants/limits';
import { recordId } from '@/types/common';
import { cardSchema } from '@/types/contact';

import { router, userProcedure } from '../trpc/procedures';
import { importCards, previewImport } from './import/import';
import { mergeContacts } from './merge';
import { decideProposals } from './proposals';

const proposalIds = z.array(recordId).max(limits.contactsPerImport);

export const contactsRouter = router({
  previewImport: userProcedure
    .input(z.object({ base64: z.string() }))
    .mutation(({ ctx, input }) => previewImport(ctx.user, Buffer.from(input.base64, 'base64'))),

  import: userProcedure
    .input(z.object({ cards: z.array(cardSchema).max(limits.contactsPerImport) }))
    .mutation(({ ctx, input }) => importCards(ctx.user, input.cards)),

  merge: userProcedure
    .input(
      z
        .object({ keptId: recordId, duplicateId: recordId })
        .refine(({ keptId, duplicateId }) => keptId !== duplicateId),
    )
    .mutation(({ ctx, input }) => mergeContacts(ctx.user, input.keptId, input.duplicateId)),

  decideProposals: userProcedure
    .input(z.object({ accept: proposalIds, dismiss: proposalIds }))
    .mutation(({ ctx, input }) => decideProposals(ctx.user, input)),
});
