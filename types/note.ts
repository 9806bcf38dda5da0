import { z } from 'zod';

import { instant, type Stored } from './common';
import { defineCollection } from './define-collection';

export const noteSchema = z.object({
  kind: z.enum(['memo', 'scribe']),
  title: z.string().max(200).default(''),
  /** Plain text in a memo, HTML in a Scribe document. */
  body: z.string().max(100_000).default(''),
  versions: z
    .array(z.object({ body: z.string(), savedAt: instant }))
    .max(50)
    .default([]),
  updatedAt: instant,
});
export type Note = Stored<typeof noteSchema>;

export const notes = defineCollection({
  schema: noteSchema,
  owner: { create: true, remove: true, fields: ['kind', 'title', 'body', 'versions', 'updatedAt'] },
});
