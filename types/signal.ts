import { z } from 'zod';

import { instant, recordId, type Stored } from './common';
import { defineCollection } from './define-collection';

export const signalSchema = z.object({
  feedId: recordId,
  /** Shared by the items that tell the same story. */
  storyId: recordId,
  title: z.string(),
  link: z.string().nullable(),
  summary: z.string(),
  sourceName: z.string(),
  publishedAt: instant,
  /** When a sync first found the item. Pruning counts from then. */
  foundAt: instant.nullable().default(null),
  lat: z.number().nullable().default(null),
  lng: z.number().nullable().default(null),
  /** ISO alpha-2 codes of the countries that the text names, best first. */
  countries: z.array(z.string()).default([]),
  priority: z.enum(['low', 'high']),
});
export type SignalItem = Stored<typeof signalSchema>;

export const signals = defineCollection({
  schema: signalSchema,
  onDevice: { newest: 2_000, by: 'publishedAt' },
});
