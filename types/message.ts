import { z } from 'zod';

import { emailAddress, instant, recordId, type Stored } from './common';
import { defineCollection } from './define-collection';

export const messageSchema = z.object({
  accountId: recordId,
  folder: z.enum(['inbox', 'sent']),
  threadId: recordId,
  fromEmail: emailAddress,
  fromName: z.string().default(''),
  to: z.array(emailAddress).default([]),
  cc: z.array(emailAddress).default([]),
  replyTo: emailAddress.nullable().default(null),
  /** Everyone on the message but the user, in lower case: finds a person's mail in one query. */
  people: z.array(emailAddress).default([]),
  /** The Message-ID and References headers, for threading a reply. */
  headerId: z.string().nullable().default(null),
  references: z.array(z.string()).default([]),
  subject: z.string(),
  snippet: z.string().default(''),
  /** The new text, without quotation. Empty for mail of which only headers are synced. */
  text: z.string().default(''),
  /** A newsletter, auto-reply or bounce. */
  automatic: z.boolean().default(false),
  receivedAt: instant,
  state: z.enum(['arrived', 'waiting', 'handled']),
});
export type Message = Stored<typeof messageSchema>;

export const messages = defineCollection({
  schema: messageSchema,
  owner: { fields: ['state'] },
  onDevice: { newest: 500, by: 'receivedAt', always: { field: 'state', values: ['waiting'] } },
});
