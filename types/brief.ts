import { z } from 'zod';

import { instant, localDate, type Stored } from './common';
import { defineCollection } from './define-collection';

export const briefSchema = z.object({
  type: z.enum(['morning', 'evening']),
  date: localDate,
  status: z.enum(['pending', 'ready', 'failed']),
  /** The one thing that matters most, as a sentence. */
  headline: z.string().default(''),
  sections: z
    .array(z.object({ index: z.int(), title: z.string(), text: z.string(), startMs: z.int() }))
    .default([]),
  durationMs: z.int().default(0),
  createdAt: instant,
});
export type Brief = Stored<typeof briefSchema>;

export const briefs = defineCollection({
  schema: briefSchema,
  onDevice: { newest: 30, by: 'createdAt' },
});
