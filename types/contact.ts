import { z } from 'zod';

import { emailAddress, instant, localeSchema, type Stored } from './common';
import { defineCollection } from './define-collection';

export const contactSchema = z.object({
  name: z.string().min(1).max(200),
  /** In lower case. */
  emails: z.array(emailAddress).max(20).default([]),
  company: z.string().max(200).default(''),
  cadenceDays: z.int().min(1).max(3_650).default(30),
  lastInteractionAt: instant.nullable().default(null),
  /** As of the server's last check, and 0 while muted. Screens work it out with `driftOf`. */
  driftScore: z.number().min(0).max(1).default(0),
  /** When `driftScore` next changes by itself. */
  driftCheckAt: instant.nullable().default(null),
  /** The server has seen the drift cross the alert threshold, and not yet fall back. */
  driftAlerted: z.boolean().default(false),
  notes: z.string().max(10_000).default(''),
  muted: z.boolean().default(false),
  /** How drafts address this person; null lets the correspondence decide. */
  language: localeSchema.nullable().default(null),
  formality: z.enum(['formal', 'informal']).nullable().default(null),
});
export type Contact = Stored<typeof contactSchema>;

export const contacts = defineCollection({
  schema: contactSchema,
  owner: {
    create: true,
    remove: true,
    fields: [
      'name',
      'emails',
      'company',
      'cadenceDays',
      'lastInteractionAt',
      'driftScore',
      'notes',
      'muted',
      'language',
      'formality',
    ],
  },
});

/** What an address book's export says of one person. */
export const cardSchema = contactSchema
  .pick({ emails: true, company: true, notes: true })
  .extend({ name: contactSchema.shape.name.nullable() });
export type Card = z.infer<typeof cardSchema>;

/** A card or row that was left out of an import or, for `address`, lost an unusable address. */
export interface CardProblem {
  line: number;
  label: string;
  reason: 'empty' | 'cutOff' | 'extraCells' | 'address' | 'shortened';
}
