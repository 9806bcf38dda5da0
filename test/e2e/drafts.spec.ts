import { prepareDraft } from '@/backend/drafts/prepare';
import { MINUTE } from '@/constants/time';

import { caughtMail, expect, test } from './fixtures';

const addressFor = (user, name) => `${name}-${user.uid}@example.org`.toLowerCase();

async function addFollowUp(user, name, emails = [addressFor(user, name)]) {
  await user.put('contacts', name, { name, emails });
  return prepareDraft(user, { reason: 'followup', source: { collection: 'contacts', id: name } });
}

test('acceptance 5: a rejected draft sends nothing, and an approved one is sent', async ({
  page,
  user,
  open,
}) => {
  const [first, second] = [await addFollowUp(user, 'Jonas'), await addFollowUp(user, 'Priya')];
  await open('/keeper?tab=drafts');

  await page.getByRole('button', { name: /Jonas/ }).click();
  await page.getByRole('button', { name: 'Reject', exact: true }).click();
  await page.getByRole('textbox', { name: 'Reason (optional)' }).fill('Too soon');
  await page.getByRole('button', { name: 'Reject draft' }).click();
  await expect(page.getByText(/Rejected on .* Too soon/)).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: /Priya/ }).click();
  await page.getByRole('textbox', { name: 'Cc' }).fill(`Tom <${addressFor(user, 'Tom')}>`);
  await page.getByRole('textbox', { name: 'Message' }).fill('Lunch next week?');
  await page.getByRole('button', { name: 'Approve' }).click();
  await expect(page.getByText(/Sent on/)).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);

  expect(await user.getMany('drafts', [first, second])).toMatchObject([
    { status: 'rejected' },
    { status: 'sent' },
  ]);
  expect(await caughtMail(addressFor(user, 'Jonas'))).toEqual([]);
  expect(await caughtMail(addressFor(user, 'Priya'))).toMatchObject([
    {
      recipients: [addressFor(user, 'Priya'), addressFor(user, 'Tom')],
      text: 'Lunch next week?\n',
    },
  ]);
});

test('acceptance 11: offline, Keeper shows what it holds and Approve is disabled', async ({
  page,
  context,
  user,
  open,
}) => {
  await addFollowUp(user, 'Jonas');
  await user.put('commitments', 'pack', {
    direction: 'owe',
    text: 'Send the board pack',
    createdAt: 0,
  });
  await open('/keeper');
  await expect(page.getByRole('button', { name: /Send the board pack/ })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Drafts · 1' })).toBeVisible();
  await page.getByRole('tab', { name: 'Atlas' }).click();

  await context.setOffline(true);
  await page.getByRole('tab', { name: 'Keeper' }).click();
  await expect(page.getByRole('status').filter({ hasText: 'Offline' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Send the board pack/ })).toBeVisible();
  await page.getByRole('tab', { name: 'Drafts · 1' }).click();
  await page.getByRole('button', { name: /Jonas/ }).click();
  await expect(page.getByRole('button', { name: 'Approve' })).toBeDisabled();

  await context.setOffline(false);
  await expect(page.getByRole('button', { name: 'Approve' })).toBeEnabled();
});

test('a chase asks for a missing address, can be rewritten, and marks its commitment', async ({
  page,
  user,
  open,
}) => {
  await user.put('contacts', 'sofia', { name: 'Sofia Oliveira' });
  await user.put('commitments', 'venues', {
    direction: 'owed',
    contactId: 'sofia',
    text: 'Suggest venues',
    createdAt: 0,
  });
  await open('/commitment/venues');
  await page.getByRole('button', { name: /^Chase/ }).click();
  await expect(page.getByText(/Sofia Oliveira has no email address/)).toBeVisible();

  const body = page.getByRole('textbox', { name: 'Message' });
  await page.getByRole('button', { name: 'Shorter' }).click();
  await expect(body).not.toHaveValue(/where it stands/);
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(body).toHaveValue(/where it stands/);

  await page.getByRole('textbox', { name: 'To', exact: true }).fill(addressFor(user, 'Sofia'));
  await page.getByRole('button', { name: 'Approve' }).click();
  await expect(page.getByText(/Sent on/)).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('Chased', { exact: true })).toBeVisible();
  await expect
    .poll(async () => (await user.get('contacts', 'sofia')).emails)
    .toEqual([addressFor(user, 'Sofia')]);
});

test('a reply warns when its thread has newer mail', async ({ page, user, open }) => {
  const mail = {
    accountId: 'mailbox',
    folder: 'inbox',
    threadId: 'budget',
    fromEmail: 'amira@example.org',
    subject: 'Budget',
    state: 'waiting',
  } as const;
  await user.put('messages', 'first', { ...mail, receivedAt: Date.now() - MINUTE });
  const id = await prepareDraft(user, {
    reason: 'reply',
    source: { collection: 'messages', id: 'first' },
  });
  await open(`/draft/${id}`);
  await expect(page.getByRole('textbox', { name: 'Subject' })).toHaveValue('Re: Budget');
  await expect(page.getByText(/has newer mail/)).toBeHidden();

  await user.put('messages', 'second', { ...mail, receivedAt: Date.now() });
  await expect(page.getByText(/has newer mail/)).toBeVisible();
});
