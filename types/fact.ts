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

/** A person has one fact on each topic but `other`. */
const factTopics = ['role', 'employer', 'home', 'language', 'birthday', 'other'] as const;

/** One fact in a model's answer. */
export const inferredFactSchema = z.object({
  /** Null for the user. */
  subjectContactId: z.string().nullable(),
  topic: z.enum(factTopics),
  statement: z.string(),
  confidence: z.int().min(0).max(100),
});
export type InferredFact = z.infer<typeof inferredFactSchema>;
