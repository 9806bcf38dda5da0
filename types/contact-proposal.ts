import { z } from 'zod';

import { emailAddress, instant, type Stored } from './common';
import { defineCollection } from './define-collection';

/** Someone the user has written to, offered as a contact. */
export const contactProposalSchema = z.object({
  name: z.string(),
  email: emailAddress,
  lastInteractionAt: instant,
  cadenceDays: z.int(),
  status: z.enum(['open', 'accepted', 'dismissed']).default('open'),
});
export type ContactProposal = Stored<typeof contactProposalSchema>;

export const contactProposals = defineCollection({
  schema: contactProposalSchema,
});
