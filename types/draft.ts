import { z } from 'zod';

import {
  emailAddress,
  instant,
  localeSchema,
  recordId,
  sourceRefSchema,
  type Stored,
} from './common';
import { defineCollection } from './define-collection';

export const draftLimits = { cc: 20, subject: 500, body: 50_000, rejectReason: 500 } as const;

/** A draft with one of these statuses can be edited, approved and rejected. */
export const undecidedStatuses = ['pending', 'failed'] as const;

const reasonSchema = z.enum(['reply', 'chase', 'followup']);

export const draftSchema = z.object({
  contactId: recordId.nullable().default(null),
  /** The mailbox that it leaves from; null for the deployment's mail server. */
  accountId: recordId.nullable().default(null),
  fromEmail: emailAddress.default(''),
  toName: z.string().default(''),
  /** Empty until the user gives an address for a counterpart who has none. */
  toEmail: emailAddress,
  cc: z.array(emailAddress).max(draftLimits.cc).default([]),
  subject: z.string().max(draftLimits.subject),
  body: z.string().max(draftLimits.body),
  language: localeSchema.default('en'),
  reason: reasonSchema,
  /** The message, commitment, contact or debrief that the draft exists for. */
  source: sourceRefSchema.nullable().default(null),
  /** What the app words "Why this draft" from, in whichever language it is set to. */
  why: z
    .object({
      kind: z.enum(['reply', 'reminder', 'update', 'followup', 'reconnect']),
      about: z.string(),
      at: instant.nullable(),
    })
    .default({ kind: 'reconnect', about: '', at: null }),
  /** The mail that it answers, and when the newest mail of that thread had come by then. */
  thread: z
    .object({
      id: recordId,
      inReplyTo: z.string().nullable(),
      references: z.array(z.string()),
      latestAt: instant,
    })
    .nullable()
    .default(null),
  /** Keeper made it without being asked. */
  automatic: z.boolean().default(false),
  /** The model did not word it, so it holds a plain standard text. */
  fromTemplate: z.boolean().default(false),
  status: z
    .enum(['pending', 'approved', 'sending', 'sent', 'rejected', 'failed'])
    .default('pending'),
  /** How often it was approved. An approval names the count that it saw, so it works only once. */
  approvals: z.int().default(0),
  /** The key of the text that explains a failure. */
  error: z.string().nullable().default(null),
  /** What the mail server answered, in its own words. */
  serverReply: z.string().default(''),
  /** Recipients whom the mail server refused while it took the mail for the others. */
  refused: z.array(emailAddress).default([]),
  rejectReason: z.string().max(draftLimits.rejectReason).default(''),
  decidedAt: instant.nullable().default(null),
  createdAt: instant,
});
export type Draft = Stored<typeof draftSchema>;

export const drafts = defineCollection({
  schema: draftSchema,
  owner: {
    fields: ['toEmail', 'cc', 'subject', 'body'],
    onlyWhile: { field: 'status', values: undecidedStatuses },
  },
  onDevice: {
    newest: 300,
    by: 'createdAt',
    always: { field: 'status', values: undecidedStatuses },
  },
});

export const draftRequestSchema = z.object({
  reason: reasonSchema,
  source: sourceRefSchema,
  /** Needed only where the source does not name the person. */
  contactId: recordId.nullish(),
  /** What the mail should say, in a few words. */
  about: z.string().max(2_000).optional(),
});
export type DraftRequest = z.infer<typeof draftRequestSchema>;

export const rewriteStyles = ['shorter', 'warmer', 'firmer'] as const;
export type RewriteStyle = (typeof rewriteStyles)[number];
