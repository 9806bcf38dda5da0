import { z } from 'zod';

import { instant, recordId, type Stored } from './common';
import { defineCollection } from './define-collection';

export const outcomeSchema = z.object({
  title: z.string(),
  likelihood: z.int().min(0).max(100),
  signs: z.array(z.string()),
  risks: z.array(z.string()),
});

export const scenarioSchema = z.object({
  premise: z.string().min(1).max(1_000),
  horizon: z.enum(['week', 'month', 'year']),
  factors: z.array(z.string().min(1).max(100)).min(1).max(8),
  outcomes: z.array(outcomeSchema),
  /** The early signs that the user watches for in their feeds. */
  watches: z
    .array(z.object({ sign: z.string(), keywords: z.array(z.string()) }))
    .max(30)
    .default([]),
  /** Items that matched a watched sign. They keep their own title and link, since signals are pruned. */
  evidence: z
    .array(
      z.object({
        sign: z.string(),
        signalId: recordId,
        storyId: recordId,
        title: z.string(),
        link: z.string().nullable(),
        foundAt: instant,
      }),
    )
    .default([]),
  createdAt: instant,
});
export type Scenario = Stored<typeof scenarioSchema>;

export const scenarios = defineCollection({
  schema: scenarioSchema,
  owner: { remove: true, fields: ['watches'] },
});
