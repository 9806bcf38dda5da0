import { z } from 'zod';

import { directionSchema } from './commitment';
import { instant, recordId, sourceRefSchema } from './common';
import { scenarioQuestionSchema } from './scenario';

/** What an action card would do. Code has already resolved its people, records and dates. */
export const proposalSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('createCommitment'),
    direction: directionSchema,
    text: z.string(),
    contactId: recordId.nullable(),
    personName: z.string(),
    dueAt: instant.nullable(),
  }),
  z.object({ kind: z.literal('completeCommitment'), commitmentId: recordId, text: z.string() }),
  z.object({
    kind: z.literal('draftMail'),
    reason: z.enum(['reply', 'chase', 'followup']),
    source: sourceRefSchema,
    contactId: recordId.nullable(),
    personName: z.string(),
    about: z.string(),
    /** Chasing what the user owes writes a status update. */
    isUpdate: z.boolean().optional(),
  }),
  /** Without a `contactId`, the person is added as a contact. */
  z.object({
    kind: z.literal('logContact'),
    contactId: recordId.nullable(),
    personName: z.string(),
  }),
  /** Without a `url`, it is the current-events feed. */
  z.object({
    kind: z.literal('addFeed'),
    url: z.string().nullable(),
    keywords: z.array(z.string()),
  }),
  scenarioQuestionSchema.extend({ kind: z.literal('runScenario') }),
  z.object({ kind: z.literal('saveMemo'), title: z.string(), body: z.string() }),
]);
export type Proposal = z.infer<typeof proposalSchema>;

export const chatActionSchema = z.object({
  proposal: proposalSchema,
  state: z.enum(['proposed', 'done', 'dismissed']).default('proposed'),
  /** Set while a confirmation is being carried out, so that a second one does nothing. */
  claimedAt: instant.nullable().default(null),
  result: sourceRefSchema.nullable().default(null),
});
export type ChatAction = z.infer<typeof chatActionSchema>;
