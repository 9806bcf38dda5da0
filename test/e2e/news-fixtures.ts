import { startNewsSite } from '../support/news-site';
import { test as base } from './fixtures';

export const test = base.extend<{ site: Awaited<ReturnType<typeof startNewsSite>> }>({
  site: async ({ page: _page }, provide) => {
    const site = await startNewsSite();
    await provide(site);
    await site.stop();
  },
});
