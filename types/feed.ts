import { z } from 'zod';

import { instant, type Stored } from './common';
import { defineCollection } from './define-collection';

export const typedAddressSchema = z
  .string()
  .trim()
  .min(1, 'feeds.errors.addressMissing')
  .max(2_000, 'errors.dial.badAddress');

export const keywordsSchema = z
  .array(z.string().max(100, 'feeds.errors.keywordTooLong'))
  .max(30, 'feeds.errors.tooManyKeywords');

export const feedSchema = z.object({
  sourceType: z.enum(['rss', 'currentEvents']),
  url: z.string().nullable(),
  title: z.string().max(200),
  keywords: keywordsSchema.default([]),
  paused: z.boolean().default(false),
  lastSyncAt: instant.nullable().default(null),
  /** The key of the text that explains why the last sync failed. */
  error: z.string().nullable().default(null),
  errorParams: z.record(z.string(), z.union([z.string(), z.number()])).default({}),
  createdAt: instant,
});
export type Feed = Stored<typeof feedSchema>;

export const feeds = defineCollection({
  schema: feedSchema,
  owner: { fields: ['title', 'keywords', 'paused'] },
});

/** A feed as an OPML file lists it. */
export interface ListedFeed {
  title: string;
  url: string;
}
