import { z } from 'zod';

import { foundIn } from '../../records/found';
import { recentStories } from '../../scenarios/recent-signals';
import { defineTool, firstOf, MOST_RESULTS } from './define';

export const listNews = defineTool(
  "Lists recent stories from the user's feeds: the newest, or those on a topic.",
  z.object({ topic: z.string().default('').describe('A few keywords, or empty for the newest') }),
  async (user, { topic }) => ({
    found: foundIn('signals', await recentStories(user, topic, MOST_RESULTS)),
  }),
);

export const listFeeds = defineTool(
  'Lists the feeds that the user follows, with their keywords and state.',
  z.object({}),
  async (user) => ({ found: foundIn('feeds', await user.list('feeds')) }),
);

export const listScenarios = defineTool(
  "Lists the user's what-if scenarios, with their outcomes and the evidence seen so far.",
  z.object({}),
  (user) => firstOf(user, 'scenarios', (all) => all.orderBy('createdAt', 'desc')),
);
