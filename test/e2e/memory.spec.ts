import { readFileSync } from 'node:fs';

import { DAY } from '@/constants/time';
import { noteLimits } from '@/types/note';
import { collections } from '@/types/records';

import { expect, test } from './fixtures';

const textOf = (page) => page.getByRole('textbox', { name: 'Text', exact: true });
const press = (page, name) => page.getByRole('button', { name }).last().click();

test('acceptance 9: a memo is found by a word in it, and opens at that word', async ({
  page,
  open,
}) => {
  await open('/memos');
  await press(page, 'New memo');
  await textOf(page).fill(`Travel\n${'Pack\n'.repeat(80)}Book the Lisbon offsite`);
  await press(page, 'Close');
  await press(page, 'Search memos');
  await page.getByRole('radio', { name: 'Everything' }).click();

  await page.getByRole('searchbox').fill('?!');
  await expect(page.getByText('Punctuation is not searched.')).toBeVisible();
  await page.getByRole('searchbox').fill('Lisbon');
  await expect(page.getByRole('heading', { name: 'Memos' })).toBeVisible();
  await press(page, /Travel, .*Book the Lisbon offsite/);
  const memo = page.getByRole('button', { name: 'Edit', exact: true });
  await expect(memo.getByText('Lisbon', { exact: true })).toBeInViewport();
  await memo.getByText('Lisbon', { exact: true }).click();
  await expect(textOf(page)).toBeFocused();
  expect(await textOf(page).evaluate(({ scrollTop }) => scrollTop)).toBeGreaterThan(0);

  await press(page, 'More actions');
  await press(page, 'Delete');
  await expect(page.getByRole('button', { name: /Travel/ })).toBeHidden();
  await press(page, 'Undo');
  await expect(page.getByRole('button', { name: /Travel/ })).toHaveCount(1);
});

test('a memo keeps its text when the app closes unsynced, also past the limit', async ({
  page,
  open,
  user,
}) => {
  await open('/memos');
  await expect(page.getByText('No memos yet')).toBeVisible();
  await page.route(/documents:(batchGet|commit)/, (route) => route.abort());
  await press(page, 'New memo');
  await textOf(page).pressSequentially('Half a sent', { delay: 20 });
  await expect(page.getByText('Saved · just now')).toBeVisible();
  await page.reload();
  await expect(textOf(page)).toHaveValue('Half a sent');
  expect(await user.list('notes')).toEqual([]);

  const pasted = 'word '.repeat(noteLimits.bodyCharacters / 4);
  await textOf(page).fill(pasted);
  await expect(page.getByRole('alert')).toContainText('the limit is 50,000');
  await page.reload();
  await expect(textOf(page)).toHaveValue(pasted);
});

test('a document is formatted, shared, and restored from its history', async ({
  page,
  open,
  user,
}) => {
  const body = '<p>First draft</p><img src="data:," onerror="throw new Error()">';
  await user.put('notes', 'plan', {
    kind: 'scribe',
    title: 'Plan',
    body,
    updatedAt: Date.now() - DAY,
  });
  await open('/note/plan');
  const editor = textOf(page);
  const format = (name) => page.getByRole('switch', { name, exact: true }).click();
  await expect(editor).toHaveText('First draft');
  await expect(editor.locator('img')).toHaveCount(0);

  await editor.click();
  await format('Heading');
  await page.keyboard.press('Enter');
  await format('Bulleted list');
  await format('Bold');
  await page.keyboard.type('Venue ');
  await format('Bold');
  await press(page, 'Add a link');
  await page.getByRole('textbox', { name: 'Web address' }).fill('example.org/venue');
  await page.keyboard.press('Enter');
  await expect(editor.locator('h1')).toHaveText('First draft');
  await expect(editor.locator('ul li b').first()).toContainText('Venue');
  await expect
    .poll(async () => (await user.get('notes', 'plan')).body)
    .toContain('<a href="https://example.org/venue">');

  await press(page, 'More actions');
  const [shared] = await Promise.all([page.waitForEvent('download'), press(page, 'Share as text')]);
  expect(readFileSync(await shared.path(), 'utf8')).toBe(
    'Plan\n\nFirst draft\n• Venue https://example.org/venue',
  );

  await press(page, '1 version');
  await press(page, /2 words/);
  await expect(page.getByRole('textbox', { name: 'Earlier text' })).toHaveText('First draft');
  await press(page, 'Restore this version');
  await expect(editor).toHaveText('First draft');
  await expect
    .poll(async () => (await user.get('notes', 'plan')).versions[0].body)
    .toContain('Venue');
});

test('the server adds what is too old for the device, which alone answers offline', async ({
  page,
  open,
  user,
  context,
}) => {
  const ages = Array.from({ length: collections.briefs.onDevice.newest + 1 }, (_, age) => age);
  await user.writeEach(ages, (transaction, age) =>
    transaction.put('briefs', `brief-${age}`, {
      type: 'morning',
      date: '2024-01-05',
      status: 'ready',
      sections: ['A free day.', age === ages.at(-1) ? 'Snow in Zürich.' : 'No news.'].map(
        (text, place) => ({ index: place + 1, title: `Part ${place + 1}`, text, startMs: 0 }),
      ),
      createdAt: Date.now() - (age + 400) * DAY,
    }),
  );
  await user.put('contacts', 'beat', { name: 'Beat Müller', company: 'Zürich Rail' });
  await open('/arbiter');
  await expect(page.getByText('Beat Müller')).toBeVisible();
  await page.getByRole('tab', { name: 'Atlas' }).click();
  await press(page, 'Memory Search');
  await page.getByRole('searchbox').fill('zurich');
  const oldBrief = page.getByRole('button', { name: /Snow in Zürich/ });
  await expect(oldBrief).toBeVisible();
  await expect(page.getByRole('button', { name: /Beat Müller/ })).toHaveCount(1);
  await oldBrief.click();
  await expect(page).toHaveURL(/brief-30\?section=2/);
  await expect(page.getByText('Snow in Zürich.').filter({ visible: true })).toHaveCount(1);
  await press(page, 'Close');

  await context.setOffline(true);
  await page.getByRole('searchbox').fill('mueller');
  await expect(page.getByText('Only what is on this device is searched.')).toBeVisible();
  await expect(page.getByRole('button', { name: /Beat Müller/ })).toBeVisible();
});
