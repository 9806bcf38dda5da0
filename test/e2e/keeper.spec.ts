import { suggestFromMail } from '@/backend/commitments/from-mail';
import { DAY } from '@/constants/time';
import { formatterFor } from '@/domain/format';

import { mailRecord } from '../support/mail-record';
import { expect, test } from './fixtures';

const format = formatterFor('en', 'Europe/Zurich');

async function swipe(page, row) {
  await row.hover({ position: { x: 300, y: 30 } });
  const { x, y } = await row.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 100, y + 30, { steps: 10 });
  await page.mouse.up();
}

test('a commitment is added with a typed date and edited with a picked one', async ({
  page,
  user,
  open,
}) => {
  await user.put('contacts', 'jonas', { name: 'Jonas Weber' });
  const stored = async () => (await user.list('commitments'))[0];
  await open('/keeper');
  await page.getByRole('button', { name: 'Add a commitment' }).click();
  await page.getByRole('textbox', { name: 'What was promised' }).fill('Send the board pack');
  await page.getByRole('button', { name: /Choose a contact/ }).click();
  await page.getByRole('radio', { name: /Jonas Weber/ }).click();
  await page.getByRole('textbox', { name: 'Due date' }).fill('whenever');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('alert')).toContainText('That is not a date');
  await page.getByRole('textbox', { name: 'Due date' }).fill('vendredi');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('heading', { name: 'This week' })).toBeVisible();
  await expect.poll(stored).toMatchObject({ direction: 'owe', contactId: 'jonas', status: 'open' });
  const { dueAt } = await stored();
  expect(format.weekday(dueAt)).toBe('Friday');

  const wednesday = format.longDate(dueAt - 2.5 * DAY);
  await page.getByRole('button', { name: /Send the board pack, Jonas Weber/ }).click();
  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByRole('button', { name: 'Pick a date' }).click();
  await page.getByRole('radio', { name: wednesday }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect.poll(async () => format.longDate((await stored()).dueAt)).toBe(wednesday);
});

test('done, delete and snooze take a commitment off the list, and can be undone', async ({
  page,
  user,
  open,
}) => {
  await user.put('commitments', 'pack', {
    direction: 'owe',
    text: 'Send the board pack',
    dueAt: Date.now() - 3 * DAY,
    createdAt: 0,
  });
  const stored = () => user.get('commitments', 'pack');
  await open('/keeper');
  const row = page.getByRole('button', { name: /Send the board pack, Open, \d days late/ });

  for (const action of ['Mark done', 'Delete']) {
    await swipe(page, row);
    await page.getByRole('button', { name: action }).click();
    await expect(row).toBeHidden();
    await page.getByRole('button', { name: 'Undo' }).click();
  }

  await row.click();
  await page.getByRole('button', { name: /^Snooze/ }).click();
  await page.getByRole('button', { name: /^For a week/ }).click();
  await expect(page.getByRole('button', { name: 'Snoozed · 1' })).toBeVisible();
  await expect(row).toBeHidden();
  await expect.poll(stored).toMatchObject({ status: 'open', snoozedUntil: expect.any(Number) });
});

test('a promise found in mail is tracked or dismissed', async ({ page, user, open }) => {
  await user.put('accounts', 'mailbox', { kind: 'email', label: '', status: 'connected' });
  await suggestFromMail(user, [
    mailRecord('newer', { text: "I'll send the signed budget tomorrow.", receivedAt: Date.now() }),
    mailRecord('older', { text: 'Ich melde mich bald.', receivedAt: Date.now() - DAY }),
  ]);
  await open('/keeper');
  await page.getByRole('tab', { name: 'Owed to me' }).click();
  await page.getByRole('button', { name: /^Track: Send the signed budget/ }).click();
  await page.getByRole('button', { name: /^Dismiss: Ich melde mich/ }).click();

  await expect(
    page.getByRole('button', { name: /^Send the signed budget.*A. Haddad, Open/ }),
  ).toBeVisible();
  await expect(page.getByText('Found in your inbox')).toBeHidden();
  await expect
    .poll(() => user.list('commitments'))
    .toMatchObject([{ direction: 'owed', sourceType: 'mail', sourceId: 'newer' }]);
});
