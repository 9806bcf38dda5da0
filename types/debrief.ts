import { z } from 'zod';

import { commitmentSchema } from './commitment';
import { instant, recordId, sourceRefSchema, type Stored } from './common';
import { defineCollection } from './define-collection';
import { FACT_CHARACTERS, inferredFactSchema } from './fact';

export const debriefLimits = { characters: 20_000, items: 30, itemCharacters: 1_000 } as const;

const itemText = z.string().trim().min(1).max(debriefLimits.itemCharacters);

/** What was found in an account, and also what the user chose to save of it. */
export const findingsSchema = z.object({
  notes: z.array(z.object({ text: itemText })).max(debriefLimits.items),
  commitments: z
    .array(
      commitmentSchema
        .pick({ direction: true, contactId: true, dueAt: true })
        .extend({ text: itemText, quote: itemText }),
    )
    .max(debriefLimits.items),
  followUps: z
    .array(z.object({ text: itemText, contactId: recordId.nullable() }))
    .max(debriefLimits.items),
  facts: z
    .array(
      inferredFactSchema
        .pick({ topic: true, confidence: true })
        .extend({ text: itemText.max(FACT_CHARACTERS), contactId: recordId.nullable() }),
    )
    .max(debriefLimits.items),
});
export type Findings = z.infer<typeof findingsSchema>;

/** The user's account of a meeting. */
export const debriefSchema = z.object({
  meetingId: recordId.nullable().default(null),
  /** Who was there. */
  contactIds: z.array(recordId).max(100).default([]),
  text: z.string().max(debriefLimits.characters),
  writtenAt: instant,
  savedAt: instant.nullable().default(null),
  /** The note, commitments and drafts that saving made. */
  saved: z.array(z.object({ text: z.string(), source: sourceRefSchema })).default([]),
});
export type Debrief = Stored<typeof debriefSchema>;

export const debriefs = defineCollection({
  schema: debriefSchema,
  owner: { create: true, remove: true, fields: ['meetingId', 'contactIds', 'text', 'writtenAt'] },
  onDevice: { newest: 100, by: 'writtenAt' },
});
