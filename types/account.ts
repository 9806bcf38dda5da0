import { z } from 'zod';

import { emailAddress, instant, type Stored } from './common';
import { defineCollection } from './define-collection';
import { mailLoginSchema } from './mail-login';

export const accountSchema = z.object({
  kind: z.enum(['email', 'calendar']),
  label: z.string(),
  /** The mailbox's own address, in lower case. */
  address: emailAddress.nullable().default(null),
  login: mailLoginSchema.nullable().default(null),
  /** `expired` waits for the user to reconnect; `error` is tried again. */
  status: z.enum(['connected', 'expired', 'error']),
  /** The key of the text that explains a status other than `connected`. */
  error: z.string().nullable().default(null),
  lastSyncAt: instant.nullable().default(null),
  /** From 0 to 1 while older mail is still being fetched. */
  progress: z.number().nullable().default(null),
});
export type Account = Stored<typeof accountSchema>;

export const accounts = defineCollection({
  schema: accountSchema,
});
