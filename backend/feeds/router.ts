import { z } from 'zod';

import { limits } from '@/constants/limits';
import { recordId } from '@/types/common';
import { feedSchema, keywordsSchema, typedAddressSchema } from '@/types/feed';

import { router, userProcedure } from '../trpc/procedures';
import { addFeed } from './add';
import { previewFeed } from './preview';
import { purgeFeed } from './prune';
import { listFeeds, syncFeed } from './sync';

const oneFeed = z.object({ id: recordId });
const source = z.object({ url: typedAddressSchema.nullable(), keywords: keywordsSchema });

export const feedsRouter = router({
  add: userProcedure
    .input(source.extend({ sourceType: feedSchema.shape.sourceType, title: z.string().optional() }))
    .mutation(({ ctx, input }) => addFeed(ctx.user, input)),

  // A mutation, so that a private feed's address stays out of request logs.
  preview: userProcedure
    .input(source)
    .mutation(({ ctx, input }) => previewFeed(ctx.user, input.url, input.keywords)),

  sync: userProcedure.input(oneFeed).mutation(async ({ ctx: { user }, input }) => {
    await syncFeed(user, await user.require('feeds', input.id), { requested: true });
  }),

  remove: userProcedure.input(oneFeed).mutation(async ({ ctx: { user }, input }) => {
    await user.transact((transaction) => transaction.remove('feeds', input.id));
    await purgeFeed(user, input.id);
  }),

  readOpml: userProcedure
    .input(z.object({ base64: z.string().max(Math.ceil(limits.attachmentBytes / 3) * 4) }))
    .mutation(async ({ input }) =>
      (await import('./opml')).readOpml(Buffer.from(input.base64, 'base64')),
    ),

  writeOpml: userProcedure.mutation(async ({ ctx }) => {
    const feeds = await listFeeds(ctx.user);
    const { writeOpml } = await import('./opml');
    return writeOpml(feeds.flatMap(({ title, url }) => (url ? { title, url } : [])));
  }),
});
