import { z } from 'zod';

import { instant, sourceRefSchema } from './common';

export const cueSections = ['points', 'commitments', 'threads', 'history', 'facts'] as const;

const cueLineSchema = z.object({
  section: z.enum(cueSections),
  text: z.string(),
  source: sourceRefSchema,
  /** When it happened or, for a commitment, when it is due. */
  at: instant.nullable(),
});
export type CueLine = z.infer<typeof cueLineSchema>;

export const cueCardSchema = z.object({
  lines: z.array(cueLineSchema),
  /** A digest of everything that the card rests on. */
  basis: z.string(),
  /** The key of the text that explains why the model's talking points are missing. */
  error: z.string().nullable(),
  madeAt: instant,
});
export type CueCard = z.infer<typeof cueCardSchema>;
