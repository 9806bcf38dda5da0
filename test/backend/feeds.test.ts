import { expect, test } from 'vitest';

import { publicAddressesOnly } from '@/backend/dialler/address-policy';
import { jobDocument } from '@/backend/jobs/store';
import { limits } from '@/constants/limits';
import { MINUTE } from '@/constants/time';

import { startNewsSite } from '../support/news-site';
import { article, setUpFeeds } from './feeds-setup';

test('adding a feed stores its matches at once and plans the next sync', async () => {
  const { site, add, signals, server, user, clock } = await setUpFeeds();
  const url = site.publish('Wire', [
    article('Énergy in Norway', { point: [60, 10], publishedAt: clock.now + 900 * MINUTE }),
    article('Budget', { summary: 'More for energy.' }),
    article('Synergy'),
  ]);
  const id = await add(url, ['energy']);
  expect((await signals()).sort((a, b) => a.priority.localeCompare(b.priority))).toMatchObject([
    {
      priority: 'high',
      lat: 60,
      lng: 10,
      countries: ['NO'],
      publishedAt: expect.closeTo(clock.now, -2),
    },
    { priority: 'low', lat: null, link: `${site.url}/Budget`, sourceName: 'Wire' },
  ]);
  expect(await user.get('feeds', id)).toMatchObject({ title: 'Wire', lastSyncAt: clock.now });
  expect((await jobDocument(server, user.uid, 'feeds').get()).get('dueAt')).toBe(
    clock.now + 30 * MINUTE,
  );
  await expect(add(url, ['Energy'])).rejects.toThrow('feeds.errors.duplicate');
});

test("a site's address leads to its feed, and a preview stores nothing", async () => {
  const { site, add, api, user } = await setUpFeeds();
  const url = site.publish('Wire', [article('Energy'), article('Other')]);
  const home = site.serve('/', (_, response) =>
    response.send('<link rel=alternate type="application/rss+xml" href=Wire.xml>'),
  );
  expect(await api.feeds.preview({ url: home, keywords: ['energy'] })).toMatchObject({
    total: 2,
    matching: 1,
    headlines: [{ title: 'Energy' }],
  });
  expect(await user.list('feeds')).toEqual([]);
  expect((await user.get('feeds', await add(home))).url).toBe(url);
});

test('an address that gives no feed is refused with its cause', async () => {
  const { site, add, user, server } = await setUpFeeds();
  const page = site.serve('/page', (_, response) => response.send('<p>Hello</p>'));
  const huge = site.serve('/huge', (_, response) =>
    response.end(Buffer.alloc(limits.feedBytes + 1)),
  );
  const dead = await startNewsSite();
  await dead.stop();

  await expect(add(page)).rejects.toThrow('feeds.errors.noFeedFound');
  await expect(add(`${site.url}/nothing`)).rejects.toThrow('feeds.errors.gone');
  await expect(add(huge)).rejects.toThrow('errors.dial.tooLarge');
  await expect(add(dead.url)).rejects.toThrow('errors.dial.unreachable');
  server.addresses = { ...server.addresses, allows: publicAddressesOnly.allows };
  await expect(add(site.publish('Wire', []))).rejects.toThrow('errors.dial.privateAddress');
  expect(await user.list('feeds')).toEqual([]);
});

test('the limit of 20 feeds holds for simultaneous requests', async () => {
  const { site, add, user } = await setUpFeeds();
  const results = await Promise.allSettled(
    Array.from({ length: 22 }, (_, number) => add(site.publish(`Paper${number}`, []))),
  );
  expect(results.flatMap(({ reason }) => reason?.message ?? [])).toEqual(
    Array(2).fill('feeds.errors.limit'),
  );
  expect(await user.list('feeds')).toHaveLength(20);
});

test("current events come in the user's language, and work while one source is down", async () => {
  const { site, api, titles, user } = await setUpFeeds({ locale: 'fr' });
  site.publish('World', [article('Hello')]);
  site.publish('Monde', [article('Bonjour')]);
  const id = await api.feeds.add({ sourceType: 'currentEvents', url: null, keywords: [] });
  expect(await titles()).toEqual(['Bonjour']);
  expect(await user.get('feeds', id)).toMatchObject({ title: 'Actualité', error: null });
});

test('new keywords apply to the file and to what is stored, without an alert', async () => {
  const { site, add, api, user, titles } = await setUpFeeds();
  const id = await add(site.publish('Wire', [article('Gas'), article('Oil')]), ['gas']);
  await user.update('feeds', id, { keywords: ['oil'] });
  await api.feeds.sync({ id });
  expect(await titles()).toEqual(['Oil']);
  expect(await user.list('alerts')).toEqual([]);
});

test('a paused feed is not fetched, and a removed one leaves nothing, even in mid-sync', async () => {
  const { site, add, api, user, titles, syncAfter } = await setUpFeeds();
  const id = await add(site.publish('Wire', [article('One')]));
  await user.update('feeds', id, { paused: true });
  await syncAfter();
  expect(site.requests).toHaveLength(1);

  await user.update('feeds', id, { paused: false });
  const later = site.publish('Later', [article('Two')]);
  site.serve('/Wire.xml', (_, response) =>
    api.feeds.remove({ id }).then(() => response.redirect(later)),
  );
  await syncAfter();
  expect(await titles()).toEqual([]);
  expect((await user.privateCollection('feedSources').get()).size).toBe(0);
  expect(await syncAfter()).toBeNull();
});
