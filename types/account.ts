import { z } from 'zod';

import { emailAddress, instant, type Stored } from './common';
import { defineCollection } from './define-collection';

export const accountSchema = z.object({
  kind: z.enum(['email', 'calendar']),
  label: z.string(),
  /** The mailbox's own address. */
  address: emailAddress.nullable().default(null),
  status: z.enum(['connected', 'expired', 'error']),
  /** The key of the text that explains a status other than `connected`. */
  error: z.string().nullable().default(null),
  lastSyncAt: instant.nullable().default(null),
});
export type Account = Stored<typeof accountSchema>;

export const accounts = defineCollection({
  schema: accountSchema,
});
