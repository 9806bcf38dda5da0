import { readFile } from 'node:fs/promises';

import { createAccount } from '../support/accounts';
import { expect, server, signIn, test } from './fixtures';

function keysOnDevice(page) {
  return page.evaluate(async () => {
    const done = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await done(indexedDB.open('keyval-store'));
    return done(database.transaction('keyval').objectStore('keyval').getAllKeys());
  });
}

test('acceptance 12: German takes effect with no restart', async ({ page, open }) => {
  await open('/settings');
  await page.evaluate(() => (window.sameRun = true));
  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await expect(page.getByRole('heading', { name: 'Einstellungen' })).toBeVisible();
  await page.getByRole('button', { name: 'Schließen' }).click();
  await expect(page.getByRole('tab', { name: 'Werkzeuge' })).toBeVisible();
  expect(await page.evaluate(() => window.sameRun)).toBe(true);
});

test('brief time, signature, time zone and a private domain are saved', async ({
  page,
  open,
  user,
}) => {
  await open('/settings');
  await page.getByRole('button', { name: 'Morning Brief, 07:00' }).click();
  await page.getByRole('textbox', { name: 'Time' }).fill('6.45');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Signature' }).click();
  await page.getByRole('textbox', { name: 'Signature' }).fill('Alex\nHead of Strategy');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Time zone' }).click();
  await page.getByRole('switch', { name: 'Follow this phone' }).click();
  await page.getByRole('searchbox').fill('los ang');
  await page.getByRole('radio', { name: 'America/Los Angeles' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Your data' }).click();
  await page.getByRole('textbox', { name: 'Domain' }).fill('Counsel@Law.example');
  await page.getByRole('button', { name: 'Add', exact: true }).click();

  await expect
    .poll(() => user.get('users', user.uid))
    .toMatchObject({
      morningTime: '06:45',
      signature: 'Alex\nHead of Strategy',
      timezone: 'America/Los_Angeles',
      timezonePinned: true,
      privateDomains: ['law.example'],
    });
});

test.describe('after a flight', () => {
  test.use({ timezoneId: 'Asia/Singapore' });
  test('the time zone follows the phone', async ({ open, user }) => {
    await open();
    await expect
      .poll(async () => (await user.get('users', user.uid)).timezone)
      .toBe('Asia/Singapore');
  });
});

test('the tour can be replayed to its seventh card', async ({ page, open }) => {
  await open('/settings');
  await page.getByRole('button', { name: 'Replay tour' }).click();
  for (let card = 2; card <= 7; card++) {
    await page.getByRole('button', { name: 'Next' }).click();
    await expect(page.getByRole('img', { name: `Card ${card} of 7` })).toBeVisible();
  }
  await expect(page.getByText('Nothing is sent without you')).toBeInViewport();
  await page.getByRole('button', { name: 'Get started' }).click();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('sign-out warns of unsynced edits and leaves nothing for the next account', async ({
  page,
  open,
  user,
}) => {
  await user.put('contacts', 'c', { name: 'Private Person' });
  await open('/settings');
  await expect(page.getByRole('button', { name: 'Name' })).toBeVisible();
  await page.waitForResponse(/Firestore\/Listen/);
  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Name' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Never synced');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('1 edit has not synced')).toBeVisible();
  await page.getByRole('button', { name: 'Sign out anyway' }).click();
  await expect.poll(() => keysOnDevice(page)).toEqual([]);

  await page.context().setOffline(false);
  await signIn(page, (await createAccount(server)).profile.email);
  await page.getByRole('tab', { name: 'Arbiter' }).click();
  await expect(page.getByRole('heading', { name: 'Arbiter' })).toBeVisible();
  await expect(page.getByText('Private Person')).toHaveCount(0);
});

test('the export holds every record, and contacts as vCard', async ({ page, open, user }) => {
  await user.put('contacts', 'c', { name: 'Zoë Müller', emails: ['zoe@example.org'] });
  await open('/privacy');
  async function exported(name) {
    const download = page.waitForEvent('download');
    await page.getByRole('button', { name }).click();
    return readFile(await (await download).path(), 'utf8');
  }
  expect(JSON.parse(await exported('Export my data'))).toMatchObject({
    users: [{ email: user.profile.email }],
    contacts: [{ name: 'Zoë Müller' }],
    notes: [],
  });
  expect(await exported('Export contacts')).toContain('FN:Zoë Müller');
});

test('deleting all data needs the word, then wipes this device and the other one', async ({
  page,
  open,
  user,
  browser,
}) => {
  const otherDevice = await browser.newPage();
  await signIn(otherDevice, user.profile.email);
  await open('/settings');
  await page.getByRole('button', { name: 'Delete all data' }).click();
  await expect(page.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
  await page.getByRole('button', { name: 'Delete everything' }).click();

  for (const device of [page, otherDevice]) {
    await expect(device.getByRole('button', { name: 'Create an account' })).toBeVisible();
    await expect.poll(() => keysOnDevice(device)).toEqual([]);
  }
  await expect
    .poll(async () => (await server.auth.getUsers([{ uid: user.uid }])).users)
    .toEqual([]);
  await otherDevice.close();
});
