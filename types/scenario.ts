import { z } from 'zod';

import { limits } from '@/constants/limits';

import { instant, recordId, type Stored } from './common';
import { defineCollection } from './define-collection';

export const FACTOR_CHARACTERS = 100;

export const horizonSchema = z.enum(['week', 'month', 'year']);

/** What the user asks. The form and the server both check it; its messages are text keys. */
export const scenarioQuestionSchema = z.object({
  premise: z
    .string()
    .trim()
    .min(1, 'scenarios.form.premiseMissing')
    .max(1_000, 'scenarios.form.premiseTooLong'),
  horizon: horizonSchema,
  factors: z
    .array(z.string().trim().min(1).max(FACTOR_CHARACTERS))
    .min(1, 'scenarios.form.factorsMissing')
    .max(limits.scenarioFactors, 'scenarios.form.tooManyFactors'),
});
export type ScenarioQuestion = z.infer<typeof scenarioQuestionSchema>;

export const outcomeSchema = z.object({
  title: z.string(),
  likelihood: z.int().min(0).max(100),
  signs: z.array(z.string()),
  risks: z.array(z.string()),
});
export type Outcome = z.infer<typeof outcomeSchema>;

const watchSchema = z.object({ sign: z.string(), keywords: z.array(z.string()) });
export type Watch = z.infer<typeof watchSchema>;

/** A feed item keeps its own title and link here, since signals are pruned. */
const headlineSchema = z.object({
  signalId: recordId,
  storyId: recordId,
  title: z.string(),
  link: z.string().nullable(),
});
export type Headline = z.infer<typeof headlineSchema>;

const evidenceSchema = headlineSchema.extend({ sign: z.string(), foundAt: instant });
export type Evidence = z.infer<typeof evidenceSchema>;

export const scenarioSchema = scenarioQuestionSchema.extend({
  outcomes: z.array(outcomeSchema),
  /** The recent signals that informed the outcomes. */
  basis: z.array(headlineSchema).default([]),
  /** Keywords to start from, for each early sign. */
  suggestedWatches: z.array(watchSchema).default([]),
  /** The early signs that the user watches for in their feeds. */
  watches: z.array(watchSchema).max(30).default([]),
  /** Items that matched a watched sign. */
  evidence: z.array(evidenceSchema).default([]),
  createdAt: instant,
});
export type Scenario = Stored<typeof scenarioSchema>;

export const scenarios = defineCollection({
  schema: scenarioSchema,
  owner: { remove: true, fields: ['watches'] },
});
