import { z } from 'zod';

import { instant, recordId, sourceRefSchema, type Stored } from './common';
import { defineCollection } from './define-collection';

export const FACT_CHARACTERS = 500;

export const factSchema = z.object({
  /** Null when the fact is about the user. */
  subjectContactId: recordId.nullable().default(null),
  statement: z.string().min(1).max(FACT_CHARACTERS),
  confidence: z.number().min(0).max(1),
  userCorrected: z.boolean().default(false),
  markedWrong: z.boolean().default(false),
  source: sourceRefSchema.nullable().default(null),
  createdAt: instant,
});
export type Fact = Stored<typeof factSchema>;

export const facts = defineCollection({
  schema: factSchema,
  owner: { remove: true, fields: ['statement', 'userCorrected', 'markedWrong'] },
});
