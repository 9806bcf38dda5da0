import { z } from 'zod';

import { clockTime, emailAddress, instant, localeSchema, type Stored } from './common';
import { defineCollection } from './define-collection';

export const userSchema = z.object({
  email: emailAddress,
  name: z.string().max(100).default(''),
  signature: z.string().max(1_000).default(''),
  locale: localeSchema,
  timezone: z.string().min(1).max(64),
  /** While false, `timezone` follows the phone. */
  timezonePinned: z.boolean().default(false),
  morningTime: clockTime.default('07:00'),
  eveningTime: clockTime.default('18:00'),
  /** One of the server's voices for the language; null takes the first. */
  voice: z.string().max(100).nullable().default(null),
  alerts: z
    .object({ action: z.boolean(), drift: z.boolean(), signal: z.boolean() })
    .default({ action: true, drift: true, signal: true }),
  /** Mail from or to these domains never reaches the model. */
  privateDomains: z.array(z.string().max(253)).max(100).default([]),
  lockEnabled: z.boolean().default(false),
  tourDone: z.boolean().default(false),
  deviceToken: z.string().max(4_096).nullable().default(null),
  role: z.enum(['owner']).default('owner'),
  plan: z.enum(['free', 'pro']).default('free'),
  createdAt: instant,
});
export type User = Stored<typeof userSchema>;

export const users = defineCollection({
  schema: userSchema,
  owner: {
    fields: [
      'name',
      'signature',
      'locale',
      'timezone',
      'timezonePinned',
      'morningTime',
      'eveningTime',
      'voice',
      'alerts',
      'privateDomains',
      'lockEnabled',
      'tourDone',
      'deviceToken',
    ],
  },
});
