import { z } from 'zod';

import { splitKeywords } from '@/domain/signals/keywords';
import { keywordsSchema, typedAddressSchema } from '@/types/feed';

const keywords = z
  .string()
  .transform(splitKeywords)
  .superRefine((list, context) => {
    // A fault in one keyword belongs to the one field that holds them all.
    const fault = keywordsSchema.safeParse(list).error?.issues[0];
    if (fault) context.addIssue(fault.message);
  });

export const newFeedForm = z.discriminatedUnion('sourceType', [
  z.object({ sourceType: z.literal('rss'), url: typedAddressSchema, keywords }),
  z.object({
    sourceType: z.literal('currentEvents'),
    url: z.string().transform(() => null),
    keywords,
  }),
]);

export const editFeedForm = z.object({
  title: z.string().trim().min(1, 'feeds.errors.titleMissing'),
  keywords,
});
