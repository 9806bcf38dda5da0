import { z } from 'zod';

import { chatActionSchema } from './chat-action';
import { instant, recordId, sourceRefSchema, type Stored } from './common';
import { defineCollection } from './define-collection';

export const pillarSchema = z.enum(['keeper', 'arbiter', 'cartographer', 'concierge']);
export type Pillar = z.infer<typeof pillarSchema>;

export const citationSchema = sourceRefSchema.extend({ label: z.string() });
export type Citation = z.infer<typeof citationSchema>;

export const chatMessageSchema = z.object({
  pillar: pillarSchema,
  conversationId: recordId.default('first'),
  role: z.enum(['user', 'assistant']),
  text: z.string(),
  /** The record that the chat was opened on. */
  about: citationSchema.nullable().default(null),
  attachmentUrl: z.string().nullable().default(null),
  attachmentName: z.string().nullable().default(null),
  attachmentKind: z.enum(['document', 'image']).nullable().default(null),
  /** The text extracted from the attached file. */
  attachmentText: z.string().default(''),
  /** The file holds more text than was kept. */
  attachmentCut: z.boolean().default(false),
  status: z.enum(['writing', 'done', 'stopped', 'failed']).default('done'),
  /** A reply that is still being written after this time has lost its worker. */
  expectedBy: instant.default(0),
  /** The key of the text that explains a failed reply. */
  error: z.string().nullable().default(null),
  citations: z.array(citationSchema).default([]),
  /** The help pages that a Concierge reply rests on. */
  helpPages: z.array(z.string()).default([]),
  actions: z.array(chatActionSchema).default([]),
  createdAt: instant,
});
export type ChatMessage = Stored<typeof chatMessageSchema>;

export const chatMessages = defineCollection({
  schema: chatMessageSchema,
  onDevice: { newest: 400, by: 'createdAt' },
});
