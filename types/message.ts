import { z } from 'zod';

import { emailAddress, instant, recordId, type Stored } from './common';
import { defineCollection } from './define-collection';

export const automaticKinds = ['newsletter', 'notification', 'autoReply', 'bounce'] as const;
export type AutomaticKind = (typeof automaticKinds)[number];

export const messageSchema = z.object({
  accountId: recordId,
  folder: z.enum(['inbox', 'sent']),
  threadId: recordId,
  fromEmail: emailAddress,
  fromName: z.string().default(''),
  to: z.array(emailAddress).default([]),
  /** The display names of `to`, in its order; empty where the header gives none. */
  toNames: z.array(z.string()).default([]),
  cc: z.array(emailAddress).default([]),
  replyTo: emailAddress.nullable().default(null),
  /** Everyone on the message but the user, in lower case: finds a person's mail in one query. */
  people: z.array(emailAddress).default([]),
  /** The Message-ID and References headers, with their angle brackets, for threading a reply. */
  headerId: z.string().nullable().default(null),
  references: z.array(z.string()).default([]),
  subject: z.string(),
  snippet: z.string().default(''),
  /** The new text, without quotation. Empty for mail of which only headers are synced. */
  text: z.string().default(''),
  textKept: z.enum(['all', 'start', 'none']).default('all'),
  attachmentNames: z.array(z.string()).default([]),
  /** A newsletter, notification, auto-reply or bounce. */
  automatic: z.boolean().default(false),
  receivedAt: instant,
  /** Sent mail is always `handled`. */
  state: z.enum(['arrived', 'waiting', 'handled']),
  /** Why it is in its state. `byUser` also marks mail that the user moved back. */
  stateReason: z
    .enum([...automaticKinds, 'replied', 'newerMail', 'filed', 'old', 'byUser'])
    .nullable()
    .default(null),
});
export type Message = Stored<typeof messageSchema>;
/** A message as a sync hands it on. */
export type SyncedMessage = Omit<Message, 'userId' | 'changedAt'>;

export const messages = defineCollection({
  schema: messageSchema,
  owner: { fields: ['state', 'stateReason'] },
  onDevice: { newest: 500, by: 'receivedAt', always: { field: 'state', values: ['waiting'] } },
});
