import { DAY, HOUR } from '@/constants/time';

import { expect, test } from './fixtures';

const jonas = () => ({
  name: 'Jonas Weber',
  emails: ['jonas@example.org'],
  cadenceDays: 30,
  lastInteractionAt: Date.now() - 48 * DAY - HOUR,
});

/** Headless Chromium shows no notifications, so they are caught where the browser would take them. */
async function catchNotifications(page, permission) {
  if (permission === 'granted') await page.context().grantPermissions(['notifications']);
  await page.addInitScript(`
    window.shown = [];
    window.Notification = class {
      static requestPermission = async () => '${permission}';
      constructor(title) { this.title = title; if (!/brief/i.test(title)) shown.push(this); }
      close() { shown = shown.filter((one) => one !== this); }
    };
  `);
  return () => page.evaluate('shown.map(({ title }) => title)');
}

test('acceptance 6: drift is 0.60 after 48 days on a cadence of 30, and one alert fires', async ({
  page,
  user,
  open,
}) => {
  const notifications = await catchNotifications(page, 'granted');
  await user.put('contacts', 'jonas', jonas());
  await open();
  await page.getByRole('tab', { name: 'Arbiter' }).click();
  await expect(page.getByRole('button', { name: /^Jonas Weber, 0\.60/ })).toBeVisible();
  await expect.poll(notifications).toEqual(['Jonas Weber has gone quiet']);
  await expect
    .poll(async () => (await user.get('users', user.uid)).deviceToken)
    .toMatch(/^browser:/);

  await page.evaluate('shown[0].onclick()');
  await expect(page.getByRole('heading', { name: 'Jonas Weber' })).toBeVisible();
  await page.goto('/alerts');
  await expect(page.getByRole('button', { name: /^Jonas Weber has gone quiet/ })).toHaveCount(1);
});

test('the switches say when the system blocks notifications', async ({ page, open }) => {
  await catchNotifications(page, 'denied');
  await open('/settings');
  await expect(page.getByRole('switch', { name: /blocked by system/ })).toHaveCount(3);
});

test('a contact is added, found, spoken to, merged, edited and muted', async ({
  page,
  user,
  open,
}) => {
  const button = (name) => page.getByRole('button', { name, exact: true });
  await user.put('contacts', 'jonas', jonas());
  await open('/arbiter');

  await button('Add a contact').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('J. Wéber');
  await page.getByRole('textbox', { name: 'Email addresses' }).fill('weber@example');
  await button('Save').click();
  await expect(page.getByText('Enter addresses such as')).toBeVisible();
  await page.getByRole('textbox', { name: 'Email addresses' }).fill(' Weber@Example.org ');
  await button('Save').click();
  await page.getByRole('searchbox').fill('j. web');
  await expect(button(/^J\. Wéber, New/)).toBeVisible();
  await expect(button(/^Jonas Weber/)).toBeHidden();
  await button('Clear').click();

  await button('We spoke, Jonas Weber').click();
  await button(/^Jonas Weber, 0\.00/).click();
  await button('Merge a duplicate').click();
  await page.getByRole('radio', { name: /J\. Wéber/ }).click();
  await button('Merge').click();
  await expect(page.getByText('weber@example.org')).toBeVisible();

  await button('Edit contact').click();
  await page.getByRole('textbox', { name: 'Cadence in days' }).fill('14');
  await button('Save').click();
  await page.getByRole('switch', { name: /^Mute/ }).click();
  await expect
    .poll(() => user.list('contacts'))
    .toMatchObject([
      { cadenceDays: 14, muted: true, emails: ['jonas@example.org', 'weber@example.org'] },
    ]);
});

test('an import is previewed, names its bad row, and adds nothing the second time', async ({
  page,
  open,
}) => {
  async function chooseFile() {
    await page.getByRole('button', { name: 'Import contacts' }).click();
    const chooser = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: 'Choose a file' }).click();
    const buffer = Buffer.from(
      'Name;E-Mail\nAnn Lee;ann@example.org\n;oops\nBo Lind;bo@example.org',
    );
    await (await chooser).setFiles({ name: 'contacts.csv', mimeType: 'text/csv', buffer });
  }
  await open('/arbiter');
  await chooseFile();
  await expect(page.getByText('Line 3: “oops” is skipped.')).toBeVisible();
  await page.getByRole('button', { name: 'Import 2 contacts' }).click();
  await expect(page.getByRole('button', { name: /^Bo Lind, New/ })).toBeVisible();
  await chooseFile();
  await expect(page.getByRole('heading', { name: 'No new contacts' })).toBeVisible();
});

test('proposed people are accepted in one go', async ({ page, user, open }) => {
  await user.writeEach(['Ann', 'Bo', 'Cy'], (transaction, name) =>
    transaction.put('contactProposals', name, {
      name,
      email: `${name.toLowerCase()}@example.org`,
      cadenceDays: 14,
      lastInteractionAt: Date.now() - DAY,
    }),
  );
  await open('/arbiter');
  await page.getByRole('button', { name: /^3 people found in your mail/ }).click();
  await page.getByRole('checkbox', { name: /^Cy/ }).click();
  await page.getByRole('button', { name: 'Add 2 contacts' }).click();
  await expect(page.getByRole('button', { name: /every 14 days$/ })).toHaveCount(2);
  await expect(page.getByRole('button', { name: /found in your mail/ })).toBeHidden();
});
