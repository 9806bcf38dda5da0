import { createTRPCClient, httpLink, type TRPCClient } from '@trpc/client';

import type { AppRouter } from '@/backend/trpc/app-router';
import { functionUrl } from '@/dev/addresses';

import { idTokenOf } from '../support/accounts';
import { startNewsSite } from '../support/news-site';
import { test as base, stackPorts } from './fixtures';

interface Fixtures {
  site: Awaited<ReturnType<typeof startNewsSite>>;
  /** The running backend, called as `user`. */
  api: TRPCClient<AppRouter>;
}

export const test = base.extend<Fixtures>({
  site: async ({ page: _page }, provide) => {
    const site = await startNewsSite();
    await provide(site);
    await site.stop();
  },
  api: async ({ user }, provide) => {
    const headers = { authorization: `Bearer ${await idTokenOf(stackPorts, user.profile.email)}` };
    const url = `${functionUrl(stackPorts, 'api')}/trpc`;
    await provide(createTRPCClient<AppRouter>({ links: [httpLink({ url, headers })] }));
  },
});
