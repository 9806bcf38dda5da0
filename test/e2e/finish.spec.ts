import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { openUser } from '@/backend/records/user-scope';
import { size } from '@/constants/theme';
import { testLogin } from '@/dev/test-login';

import { definedRoutes, signedInVisits, signedOutVisits } from './every-route';
import { expect, server, signIn, test } from './fixtures';
import { layoutFaults } from './layout-faults';

test.use({ viewport: { width: 320, height: 640 } });

async function sampleUser() {
  const { uid } = await server.auth.getUserByEmail(testLogin.email);
  return openUser(server, uid);
}

/** Goes there as the browser's history would, which spares a start of the app for each screen. */
async function show(page: Page, address: string) {
  await page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, address);
  await expect(page.getByRole('heading').first()).toBeVisible();
  let before = '';
  const isSettled = async () => before === (before = await page.locator('#root').innerText());
  await expect.poll(isSettled, { intervals: [250] }).toBe(true);
}

async function accessFaults(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 160)}`));
}

async function faultsAt(page: Page, addresses: string[]) {
  const faults: string[] = [];
  page.on('console', (message) => {
    if (['error', 'warning'].includes(message.type()))
      faults.push(`${new URL(page.url()).pathname} logs: ${message.text()}`);
  });
  for (const address of addresses) {
    await show(page, address);
    const found = [
      ...(await page.evaluate(layoutFaults, size.touch)),
      ...(await accessFaults(page)),
    ];
    faults.push(...found.map((fault) => `${address} ${fault}`));
  }
  return faults;
}

test('the checks notice each kind of fault', async ({ page }) => {
  await page.setContent(`<html lang="en"><title>Faults</title>
    <div style="cursor: pointer">Plain</div>
    <button style="width: 44px; height: 44px"></button>
    <button style="height: 30px">Low</button>
    <div dir="auto" style="width: 20px; overflow: hidden">Narrow</div>
    <div dir="auto" style="width: 400px">Wide</div>`);
  expect(await page.evaluate(layoutFaults, size.touch)).toEqual([
    '"Plain" has no role',
    expect.stringMatching(/has no name$/),
    '"Low" is too small',
    '"Narrow" is cut off',
    '"Wide" leaves the screen',
  ]);
  expect(await accessFaults(page)).toEqual([expect.stringMatching(/^button-name/)]);
});

test('every route has a visit', async () => {
  const visits = { ...signedOutVisits, ...(await signedInVisits(await sampleUser())) };
  expect(Object.keys(visits).sort()).toEqual(definedRoutes().sort());
});

test('every screen of a full account is accessible and fits a small phone in German', async ({
  page,
}) => {
  test.setTimeout(600_000);
  const user = await sampleUser();
  await signIn(page, testLogin.email, testLogin.password);
  await user.update('users', user.uid, { locale: 'de' });
  try {
    await expect(page.getByRole('tab', { name: 'Werkzeuge' })).toBeVisible();
    expect(await faultsAt(page, Object.values(await signedInVisits(user)).flat())).toEqual([]);
  } finally {
    await user.update('users', user.uid, { locale: 'en' });
  }
});

test.describe('in German', () => {
  test.use({ profile: { locale: 'de' } });

  test('so is every list of an empty account', async ({ page, open }) => {
    const tabs = ['/', '/keeper', '/arbiter', '/cartographer', '/tools'];
    const tools = ['/correspondent', '/meetings', '/debriefs', '/memos', '/identity'];
    await open();
    expect(await faultsAt(page, [...tabs, ...tools, '/accounts', '/alerts', '/briefs'])).toEqual(
      [],
    );
  });
});

test.describe('on a German phone', () => {
  test.use({ locale: 'de-DE' });

  test('so are the screens before sign-in', async ({ page }) => {
    await page.goto('/sign-in');
    await expect(page.getByRole('button', { name: 'Anmelden', exact: true })).toBeVisible();
    expect(await faultsAt(page, Object.values(signedOutVisits).flat())).toEqual([]);
  });
});
