import { expect } from './fixtures';
import { test } from './news-fixtures';

const pin = (page, name) =>
  page.getByRole('group', { name: 'World map' }).getByRole('button', { name });

/** Where a pin is once the map has come to rest. */
async function centreOf(locator) {
  await locator.click({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

test('one tap fills the empty Atlas, and a cluster leads to a signal and its chat', async ({
  page,
  open,
}) => {
  await open();
  await page.getByRole('button', { name: 'Watch current events' }).click();
  await expect(pin(page, 'Trade ministers meet in Addis Ababa')).toBeVisible();
  await pin(page, /stories in this area/).click();
  await expect(page.getByRole('button', { name: /north of Crete, Earth Watch/ })).toBeVisible();
  await pin(page, 'M 4.8 earthquake north of Crete').click();
  await expect(page.getByText('Depth 31 km.')).toBeVisible();

  const opened = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Open link' }).click();
  await expect(await opened).toHaveTitle('M 4.8 earthquake north of Crete');
  await page.getByRole('button', { name: 'Ask Cartographer' }).click();
  await expect(page).toHaveURL(/chat\/cartographer\?collection=signals&id=/);
});

test('chips filter map and list, new items arrive live, and pins stay offline', async ({
  page,
  context,
  open,
  site,
  api,
}) => {
  const story = (link) => ({ title: 'Germany fast-tracks its grid bill', link });
  const port = { title: 'Port opens', link: '/port', point: [38.7, -9.1] };
  await api.feeds.add.mutate({
    sourceType: 'rss',
    url: site.publish('One', [story('/1'), port]),
    keywords: [],
  });
  const id = await api.feeds.add.mutate({
    sourceType: 'rss',
    url: site.publish('Two', [story('/2')]),
    keywords: [],
  });
  await open();
  await expect(page.getByRole('button', { name: /grid bill, 2 sources/ })).toBeVisible();
  await expect(pin(page, 'Port opens')).toBeVisible();

  await page.getByRole('radio', { name: 'Two' }).click();
  await expect(pin(page, 'Port opens')).toHaveCount(0);
  site.publish('Two', [{ title: 'Just in', link: '/new' }]);
  await api.feeds.sync.mutate({ id });
  await expect(page.getByText('Just in')).toBeVisible();

  await context.setOffline(true);
  await page.getByRole('radio', { name: 'All' }).click();
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await expect(pin(page, 'Port opens')).toBeVisible();
  await page.getByRole('button', { name: 'Filter the list' }).click();
  await page.getByRole('radio', { name: 'On the map · 1' }).click();
  await expect(page.getByRole('button', { name: /^Port opens, One/ })).toBeVisible();
});

test('the map filters by a tapped country, and follows double-tap, pan and pinch', async ({
  page,
  context,
  open,
  site,
  api,
}) => {
  const url = site.publish('Wire', [
    { title: 'West', link: '/w', point: [28, -17] },
    { title: 'East', link: '/e', point: [28, 23] },
    { title: 'Algeria signs an accord', link: '/a' },
    { title: 'Chipmakers cut orders', link: '/c' },
  ]);
  await api.feeds.add.mutate({ sourceType: 'rss', url, keywords: [] });
  await open();
  const [west, east] = [await centreOf(pin(page, 'West')), await centreOf(pin(page, 'East'))];
  const algeria = { x: (west.x + east.x) / 2, y: west.y };
  const xOf = async (name) => (await page.getByLabel(name, { exact: true }).boundingBox()).x;
  const zoom = async () => ((await xOf('East')) - (await xOf('West'))) / (east.x - west.x);

  await page.mouse.click(algeria.x, algeria.y);
  await expect(page.getByText('Algeria · 1')).toBeVisible();
  await expect(page.getByText('Chipmakers cut orders')).toBeHidden();

  // A drag that starts on a pin moves the map, and does not open the pin.
  const before = await xOf('West');
  await page.mouse.move(west.x, west.y);
  await page.mouse.down();
  await page.mouse.move(west.x + 80, west.y, { steps: 8 });
  await page.mouse.up();
  await expect.poll(() => xOf('West')).toBeGreaterThan(before + 40);

  await page.mouse.dblclick(algeria.x, algeria.y - 50);
  await expect.poll(zoom).toBeCloseTo(2);

  const screen = await context.newCDPSession(page);
  const touch = (type, spread) =>
    screen.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: spread
        ? [-1, 1].map((side, id) => ({ id, x: algeria.x + side * spread, y: algeria.y - 90 }))
        : [],
    });
  await touch('touchStart', 100);
  for (let spread = 90; spread >= 30; spread -= 10) await touch('touchMove', spread);
  await touch('touchEnd');
  await expect.poll(zoom).toBeLessThan(1.5);
});
