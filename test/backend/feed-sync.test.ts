import { expect, test, vi } from 'vitest';

import { jobs } from '@/backend/jobs/registry';
import { DAY, HOUR } from '@/constants/time';
import { writeRss } from '@/dev/servers/feeds/rss';
import { groupStories } from '@/domain/signals/stories';

import { article, setUpFeeds } from './feeds-setup';

test('an unchanged feed writes no item, with ETag, Last-Modified or neither', async () => {
  const { site, add, signals, syncAfter } = await setUpFeeds();
  const body = writeRss('Plain', [article('Two')]);
  await add(site.publish('Tagged', [article('One')]));
  await add(site.serve('/plain', (_, response) => response.end(body)));
  await add(
    site.serve('/dated', (request, response) => {
      response.set('last-modified', new Date(0).toUTCString());
      response.status(request.fresh ? 304 : 200).end(body);
    }),
  );
  const before = await signals();
  await syncAfter();
  expect(await signals()).toEqual(before);
  expect(Object.fromEntries(site.requests.map(({ path, status }) => [path, status]))).toEqual({
    '/Tagged.xml': 304,
    '/dated': 304,
    '/plain': 200,
  });
});

test('an edited headline updates its item, and a shared GUID does not join two links', async () => {
  const { site, add, signals, titles, syncAfter } = await setUpFeeds();
  const second = { title: 'Second', guid: 'same', link: '/2' };
  await add(site.publish('Wire', [{ title: 'Frist', guid: 'same', link: '/1' }, second]));
  const ids = (await signals()).map(({ id }) => id);
  site.publish('Wire', [{ title: 'First', guid: 'same', link: '/1?utm_source=x' }, second]);
  await syncAfter();
  expect(await titles()).toEqual(['First', 'Second']);
  expect((await signals()).map(({ id }) => id)).toEqual(ids);
});

test('only a permanent redirect changes the address', async () => {
  const { site, add, user, titles, syncAfter } = await setUpFeeds();
  const old = site.publish('Old', [article('One')]);
  const moved = site.publish('New', [article('One')]);
  const id = await add(old);
  for (const [status, url] of [
    [302, old],
    [301, moved],
  ]) {
    site.serve('/Old.xml', (_, response) => response.redirect(status, moved));
    await syncAfter();
    expect((await user.get('feeds', id)).url).toBe(url);
  }
  expect(await titles()).toEqual(['One']);
});

test('a failing feed shows why and backs off, while the others carry on', async () => {
  const { site, add, api, user, titles, syncAfter } = await setUpFeeds();
  const id = await add(site.publish('Shaky', []));
  await add(site.publish('Steady', []));
  site.serve('/Shaky.xml', (_, response) => response.sendStatus(500));
  site.publish('Steady', [article('News')]);
  for (let round = 0; round < 6; round++) await syncAfter();
  expect(site.requests.filter(({ status }) => status === 500)).toHaveLength(3);
  expect(await user.get('feeds', id)).toMatchObject({
    error: 'feeds.errors.serverFault',
    errorParams: { status: 500 },
  });
  expect(await titles()).toEqual(['News']);

  site.publish('Shaky', []);
  await api.feeds.sync({ id });
  expect((await user.get('feeds', id)).error).toBeNull();
});

test('Retry-After holds, even against "Sync now"', async () => {
  const { site, add, api, syncAfter } = await setUpFeeds();
  const id = await add(site.publish('Busy', []));
  site.serve('/Busy.xml', (_, response) => response.set('retry-after', '10800').sendStatus(429));
  await syncAfter();
  await syncAfter(2 * HOUR);
  await api.feeds.sync({ id });
  expect(site.requests).toHaveLength(2);
  await syncAfter(HOUR);
  expect(site.requests).toHaveLength(3);
});

test('old items are pruned, and do not come back while the feed still lists them', async () => {
  const { site, add, titles, syncAfter } = await setUpFeeds();
  await add(site.publish('Wire', [article('Old')]));
  await syncAfter(15 * DAY);
  site.publish('Wire', [article('New'), article('Old')]);
  await syncAfter();
  expect(await titles()).toEqual(['New']);
});

test('one story from several feeds raises one alert, and a first sync none', async () => {
  const { site, add, user, signals, syncAfter } = await setUpFeeds();
  await add(site.publish('One', [article('Energy archive')]), ['energy']);
  await add(site.publish('Two', []), ['energy']);
  site.publish('One', [
    article('Germany fast-tracks its energy grid bill'),
    article('Budget', { summary: 'Energy too.' }),
  ]);
  site.publish('Two', [article('Germany fast-tracks energy grid bill after talks')]);
  await syncAfter();
  expect(
    groupStories(await signals())
      .map(({ items }) => items.length)
      .sort(),
  ).toEqual([1, 1, 2]);
  expect(await user.list('alerts')).toMatchObject([
    { kind: 'signal', title: expect.stringContaining('Germany') },
  ]);
});

test('concurrent syncs share five alerts per local day', async () => {
  const { site, add, user, syncAfter } = await setUpFeeds();
  const publish = (day) =>
    ['One', 'Two'].map((name) =>
      site.publish(
        name,
        [1, 2, 3, 4].map((number) => article(`Energy ${name}${day}${number}`)),
      ),
    );
  for (const url of publish('a')) await add(url, ['energy']);
  publish('b');
  await Promise.all([syncAfter(0), syncAfter(0), syncAfter(0)]);
  expect(await user.list('alerts')).toHaveLength(5);

  publish('c');
  // 23:30 UTC is the next day in Zurich.
  await syncAfter(15.5 * HOUR);
  expect(await user.list('alerts')).toHaveLength(10);
});

test('no signal alert is raised while the switch is off', async () => {
  const { site, add, user, titles, syncAfter } = await setUpFeeds({
    alerts: { action: true, drift: true, signal: false },
  });
  await add(site.publish('Wire', []), ['energy']);
  site.publish('Wire', [article('Energy')]);
  await syncAfter();
  expect(await titles()).toEqual(['Energy']);
  expect(await user.list('alerts')).toEqual([]);
});

test('a feed that is added while the job finds none is still synced', async () => {
  const { site, api, add, clock, runDueJobs, titles } = await setUpFeeds();
  const url = site.publish('News', []);
  await api.feeds.remove({ id: await add(url) });
  const { run } = jobs.feeds;
  vi.spyOn(jobs.feeds, 'run').mockImplementationOnce((...given) =>
    run(...given).finally(() => add(url)),
  );
  clock.now += HOUR;
  await runDueJobs();

  site.publish('News', [article('One')]);
  clock.now += HOUR;
  await runDueJobs();
  expect(await titles()).toEqual(['One']);
});
