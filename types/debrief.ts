import { z } from 'zod';

import { instant, recordId, type Stored } from './common';
import { defineCollection } from './define-collection';

/** The user's account of a meeting, kept until what was found in it is saved. */
export const debriefSchema = z.object({
  meetingId: recordId.nullable().default(null),
  text: z.string().max(20_000),
  writtenAt: instant,
  savedAt: instant.nullable().default(null),
});
export type Debrief = Stored<typeof debriefSchema>;

export const debriefs = defineCollection({
  schema: debriefSchema,
  owner: { create: true, remove: true, fields: ['meetingId', 'text', 'writtenAt'] },
  onDevice: { newest: 100, by: 'writtenAt' },
});
