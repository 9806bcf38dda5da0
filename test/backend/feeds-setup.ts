import { onTestFinished } from 'vitest';

import { MINUTE } from '@/constants/time';

import { createBackend } from '../support/backend';
import { startNewsSite } from '../support/news-site';

export async function setUpFeeds(profile = {}) {
  const site = await startNewsSite();
  onTestFinished(site.stop);
  const lists = {
    en: [`${site.url}/World.xml`],
    fr: ['Monde', 'Down'].map((name) => `${site.url}/${name}.xml`),
  };
  const backend = createBackend({
    now: '2027-03-10T08:00:00Z',
    settings: { CURRENT_EVENTS: JSON.stringify(lists) },
  });
  const { user, api } = await backend.createUser(profile);
  const signals = () => user.list('signals');
  return {
    ...backend,
    site,
    user,
    api,
    signals,
    titles: async () => (await signals()).map(({ title }) => title).sort(),
    add: (url: string, keywords: string[] = []) =>
      api.feeds.add({ sourceType: 'rss', url, keywords }),
    syncAfter(elapsed = 30 * MINUTE) {
      backend.clock.now += elapsed;
      return backend.runJob(user, 'feeds');
    },
  };
}

export function article(title: string, more = {}) {
  return { title, link: `/${encodeURIComponent(title)}`, ...more };
}
