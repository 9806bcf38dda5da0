import { z } from 'zod';

import { emailAddress, instant, recordId, sourceRefSchema, type Stored } from './common';
import { defineCollection } from './define-collection';

export const draftSchema = z.object({
  contactId: recordId.nullable().default(null),
  fromEmail: emailAddress.default(''),
  toEmail: emailAddress,
  cc: z.array(emailAddress).max(20).default([]),
  subject: z.string().max(500),
  body: z.string().max(50_000),
  reason: z.enum(['reply', 'chase', 'followup']),
  /** The message, commitment, contact or debrief that the draft exists for. */
  source: sourceRefSchema.nullable().default(null),
  status: z
    .enum(['pending', 'approved', 'sending', 'sent', 'rejected', 'failed'])
    .default('pending'),
  error: z.string().nullable().default(null),
  decidedAt: instant.nullable().default(null),
  createdAt: instant,
});
export type Draft = Stored<typeof draftSchema>;

export const drafts = defineCollection({
  schema: draftSchema,
  owner: {
    fields: ['toEmail', 'cc', 'subject', 'body'],
    onlyWhile: { field: 'status', values: ['pending', 'failed'] },
  },
  onDevice: {
    newest: 300,
    by: 'createdAt',
    always: { field: 'status', values: ['pending', 'failed'] },
  },
});
