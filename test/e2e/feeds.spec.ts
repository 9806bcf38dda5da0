import { readFileSync } from 'node:fs';

import { readOpml, writeOpml } from '@/backend/feeds/opml';

import { expect } from './fixtures';
import { test } from './news-fixtures';

const items = [
  { title: 'Energy prices ease', link: '/1' },
  { title: 'New energy port opens', link: '/2', point: [38.7, -9.1] },
  { title: 'Football final tonight', link: '/3' },
];

test('acceptance 8: an RSS feed with the keyword "energy" shows its matches on Atlas', async ({
  page,
  open,
  site,
}) => {
  await open();
  await expect(page.getByText('Add a feed to start watching.')).toBeVisible();
  await page.getByRole('button', { name: 'Add a feed' }).click();
  await page.getByRole('textbox', { name: 'Keywords' }).fill('energy');
  await page
    .getByRole('textbox', { name: 'Address' })
    .fill(site.serve('/', (_, response) => response.send('Hello')));
  await page.getByRole('button', { name: 'Add feed' }).click();
  await expect(page.getByRole('alert')).toContainText('That page is not a feed');

  await page.getByRole('textbox', { name: 'Address' }).fill(site.publish('Wire', items));
  await page.getByRole('button', { name: 'Preview matches' }).click();
  await expect(page.getByText('2 of 3 items match')).toBeVisible();
  await page.getByRole('button', { name: 'Add feed' }).click();

  await expect(page.getByRole('button', { name: /^Energy prices ease, Wire/ })).toBeVisible();
  await expect(
    page
      .getByRole('group', { name: 'World map' })
      .getByRole('button', { name: 'New energy port opens, high priority' }),
  ).toBeVisible();
  await expect(page.getByText('Football final tonight')).toHaveCount(0);
});

test('a feed is edited, paused and removed in Cartographer', async ({
  page,
  open,
  site,
  user,
  api,
}) => {
  await api.feeds.add.mutate({
    sourceType: 'rss',
    url: site.publish('Wire', items),
    keywords: ['energy'],
  });
  await open();
  await page.getByRole('tab', { name: 'Cartographer' }).click();
  await page.getByRole('button', { name: /^Wire, energy, Synced/ }).click();
  await page.getByRole('textbox', { name: 'Keywords' }).fill('football');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect
    .poll(() => user.list('signals'))
    .toMatchObject([{ title: 'Football final tonight' }]);

  await page.getByRole('button', { name: 'Pause Wire' }).click();
  await page.getByRole('button', { name: 'Wire, football, Paused' }).click();
  await page.getByRole('button', { name: 'Remove feed' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'No feeds yet' })).toBeVisible();
  expect(await user.list('signals')).toEqual([]);
});

test('chosen feeds are imported from OPML and exported again', async ({ page, open, site }) => {
  const [wanted, unwanted] = ['Wanted', 'Spare'].map((title) => ({
    title,
    url: site.publish(title, items),
  }));
  const buffer = Buffer.from(
    writeOpml([wanted, unwanted, { title: 'Gone', url: `${site.url}/gone` }]),
  );
  await open();
  await page.getByRole('tab', { name: 'Cartographer' }).click();
  await page.getByRole('button', { name: 'Import from OPML' }).click();
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (await chooser).setFiles({ name: 'feeds.opml', mimeType: 'text/xml', buffer });
  await page.getByRole('checkbox', { name: /^Spare/ }).click();
  await page.getByRole('button', { name: 'Add 2 feeds' }).click();
  await expect(
    page.getByRole('checkbox', { name: /^Gone, There is nothing at that address/ }),
  ).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export as OPML' }).click();
  expect(readOpml(readFileSync(await (await download).path()))).toEqual([wanted]);
});
