import { z } from 'zod';

import { emailAddress, instant, type Stored } from './common';
import { defineCollection } from './define-collection';

/** Someone the user has written to, offered as a contact. */
export const contactProposalSchema = z.object({
  name: z.string(),
  email: emailAddress,
  lastInteractionAt: instant,
  cadenceDays: z.int(),
  /** On how many days mail went either way, which says how much they matter. */
  daysInTouch: z.int().default(1),
  status: z.enum(['open', 'accepted', 'dismissed']).default('open'),
});
export type ContactProposal = Stored<typeof contactProposalSchema>;

export const contactProposals = defineCollection({
  schema: contactProposalSchema,
  onDevice: { newest: 50, by: 'lastInteractionAt', always: { field: 'status', values: ['open'] } },
});
