import { z } from 'zod';

import { instant, type Stored } from './common';
import { defineCollection } from './define-collection';

export const pillarSchema = z.enum(['keeper', 'arbiter', 'cartographer', 'concierge']);
export type Pillar = z.infer<typeof pillarSchema>;

export const chatMessageSchema = z.object({
  pillar: pillarSchema,
  role: z.enum(['user', 'assistant']),
  text: z.string(),
  attachmentUrl: z.string().nullable().default(null),
  attachmentName: z.string().nullable().default(null),
  /** The text extracted from the attached file. */
  attachmentText: z.string().default(''),
  createdAt: instant,
});
export type ChatMessage = Stored<typeof chatMessageSchema>;

export const chatMessages = defineCollection({
  schema: chatMessageSchema,
  onDevice: { newest: 400, by: 'createdAt' },
});
