import { z } from 'zod';

import { directionSchema } from './commitment';
import { emailAddress, instant, recordId, type Stored } from './common';
import { defineCollection } from './define-collection';

/** A promise found in mail, for the user to track or dismiss. */
export const suggestionSchema = z.object({
  direction: directionSchema,
  text: z.string(),
  quote: z.string(),
  contactId: recordId.nullable().default(null),
  personName: z.string(),
  personEmail: emailAddress,
  dueAt: instant.nullable().default(null),
  messageId: recordId,
  accountId: recordId.nullable().default(null),
  status: z.enum(['open', 'tracked', 'dismissed']).default('open'),
  /** When the mail was written. */
  createdAt: instant,
});
export type Suggestion = Stored<typeof suggestionSchema>;

export const suggestions = defineCollection({
  schema: suggestionSchema,
  owner: { fields: ['status'] },
  onDevice: { newest: 300, by: 'createdAt', always: { field: 'status', values: ['open'] } },
});
