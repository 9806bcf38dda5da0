import { z } from 'zod';

import { limits } from '@/constants/limits';

import { instant, localDate, sourceRefSchema, type Stored } from './common';
import { defineCollection } from './define-collection';

export const briefTypeSchema = z.enum(['morning', 'evening']);
export type BriefType = z.infer<typeof briefTypeSchema>;

const sectionSchema = z.object({
  /** From 1. */
  index: z.int(),
  title: z.string(),
  /** One spoken sentence a line. */
  text: z.string(),
  startMs: z.int(),
  /** For each line of `text`: when it is spoken, and its records, the one it is about first. */
  cues: z.array(z.object({ startMs: z.int(), sources: z.array(sourceRefSchema) })).default([]),
});
export type BriefSection = z.infer<typeof sectionSchema>;

export const briefSchema = z.object({
  type: briefTypeSchema,
  date: localDate,
  /** The text of a pending or failed brief can be read as soon as it has sections. */
  status: z.enum(['pending', 'ready', 'failed']),
  /** The one thing that matters most, as a sentence. */
  headline: z.string().default(''),
  sections: z.array(sectionSchema).default([]),
  tally: z
    .object({ meetings: z.int(), promisesDue: z.int(), stories: z.int() })
    .default({ meetings: 0, promisesDue: 0, stories: 0 }),
  durationMs: z.int().default(0),
  /** The loudness of equal slices of the audio, from 0 to 99. */
  waveform: z.array(z.int()).default([]),
  /** Null until it is spoken, and again once the audio has been pruned. */
  audio: z.object({ id: z.string(), bytes: z.int(), savedAt: instant }).nullable().default(null),
  /** The moment that the text speaks from: the delivery time, or when the user asked. */
  asOf: instant.nullable().default(null),
  /** When work on it last began. */
  createdAt: instant,
});
export type Brief = Stored<typeof briefSchema>;

export const briefs = defineCollection({
  schema: briefSchema,
  onDevice: { newest: limits.briefsListed, by: 'createdAt' },
});
