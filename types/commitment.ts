import { z } from 'zod';

import { instant, recordId, type Stored } from './common';
import { defineCollection } from './define-collection';

export const directionSchema = z.enum(['owe', 'owed']);
export type Direction = z.infer<typeof directionSchema>;

export const COMMITMENT_CHARACTERS = 1_000;

export const commitmentSchema = z.object({
  direction: directionSchema,
  contactId: recordId.nullable().default(null),
  text: z.string().min(1).max(COMMITMENT_CHARACTERS),
  dueAt: instant.nullable().default(null),
  status: z.enum(['open', 'chased', 'done', 'cancelled']).default('open'),
  sourceType: z.enum(['manual', 'mail', 'debrief', 'chat']).default('manual'),
  sourceId: recordId.nullable().default(null),
  snoozedUntil: instant.nullable().default(null),
  doneAt: instant.nullable().default(null),
  createdAt: instant,
});
export type Commitment = Stored<typeof commitmentSchema>;

export const commitments = defineCollection({
  schema: commitmentSchema,
  owner: {
    create: true,
    remove: true,
    fields: [
      'direction',
      'contactId',
      'text',
      'dueAt',
      'status',
      'sourceType',
      'sourceId',
      'snoozedUntil',
      'doneAt',
      'createdAt',
    ],
  },
});
