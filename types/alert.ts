import { z } from 'zod';

import { instant, sourceRefSchema, type Stored } from './common';
import { defineCollection } from './define-collection';

export const alertSchema = z.object({
  kind: z.enum(['action', 'drift', 'signal', 'brief']),
  /** Worded by the server, in the user's language. */
  title: z.string(),
  body: z.string(),
  subject: sourceRefSchema,
  /** When the user is told. A brief's alert is written ahead of its delivery time. */
  showAt: instant,
  read: z.boolean().default(false),
});
export type Alert = Stored<typeof alertSchema>;

export const alerts = defineCollection({
  schema: alertSchema,
  owner: { fields: ['read'] },
  onDevice: { newest: 200, by: 'showAt' },
});
