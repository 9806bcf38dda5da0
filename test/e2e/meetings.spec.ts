import { learnFacts } from '@/backend/facts/learn';
import { DAY, HOUR } from '@/constants/time';
import { calendarLink, calendarLogin } from '@/dev/servers/calendar/login';
import { formatterFor } from '@/domain/format';

import { expect, stackPorts, test } from './fixtures';

test.beforeEach(({ user }) =>
  user.put('contacts', 'amira', { name: 'Amira Haddad', emails: ['amira@example.org'] }),
);

test('a connected calendar gives cue cards, which open offline and lead to their sources', async ({
  page,
  context,
  user,
  open,
}) => {
  await user.put('commitments', 'budget', {
    direction: 'owed',
    contactId: 'amira',
    text: 'Sign the budget',
    createdAt: Date.now(),
  });
  const { url, username, password } = calendarLogin(stackPorts);
  const connect = page.getByRole('button', { name: 'Connect', exact: true });
  await open('/meetings');
  await page.getByRole('button', { name: 'Connect a calendar' }).click();
  await page.getByRole('tab', { name: 'CalDAV account' }).click();
  await page.getByRole('textbox', { name: 'Server address' }).fill(url);
  await page.getByRole('textbox', { name: 'User name' }).fill(username);
  await page.getByRole('textbox', { name: 'Password' }).fill('wrong');
  await connect.click();
  await expect(page.getByRole('alert')).toContainText('refused that user name or password');
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await connect.click();

  const meeting = page.getByRole('button', { name: /^Budget sign-off/ });
  const line = page.getByRole('link', { name: /^Amira Haddad owes you: Sign the budget/ });
  await meeting.click();
  await expect(page.getByRole('heading', { name: 'Talking points' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await context.setOffline(true);
  await meeting.click();
  await line.click();
  await expect(page).toHaveURL(/commitment\/budget/);

  await context.setOffline(false);
  await page.goto('/connect-calendar');
  await page.getByRole('textbox', { name: 'ICS or webcal link' }).fill(calendarLink(stackPorts));
  await connect.click();
  await expect(page.getByText(/^Calendar connected/)).toBeVisible();
});

test('a meeting is added by hand, renamed and deleted', async ({ page, user, open }) => {
  await open('/meetings');
  await page.getByRole('button', { name: 'New meeting' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Coffee');
  await page.getByRole('button', { name: 'Choose a contact' }).click();
  await page.getByRole('radio', { name: 'Amira Haddad' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('link', { name: 'Amira Haddad' })).toBeVisible();

  await page.getByRole('button', { name: 'Edit meeting' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Lunch');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect
    .poll(() => user.list('meetings'))
    .toMatchObject([{ title: 'Lunch', attendeeContactIds: ['amira'] }]);

  await page.getByRole('button', { name: 'Edit meeting' }).click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByRole('heading', { name: 'No meetings ahead' })).toBeVisible();
});

test('acceptance 7: a debrief, begun offline, saves a commitment that is owed by Friday', async ({
  page,
  context,
  user,
  open,
}) => {
  const startAt = Date.now() - 2 * HOUR;
  await user.put('meetings', 'review', {
    title: 'Budget review',
    startAt,
    endAt: startAt + HOUR,
    attendeeContactIds: ['amira'],
  });
  const read = page.getByRole('button', { name: 'Find notes and commitments' });
  await open('/debriefs');
  await page.getByRole('button', { name: 'Debrief, Budget review' }).click();
  await context.setOffline(true);
  await page.getByRole('textbox', { name: 'Your account' }).fill("I'll send the deck Friday");
  page.once('dialog', (dialog) => dialog.accept('The room was cold. Thank Amira for hosting.'));
  await page.getByRole('button', { name: 'Dictate' }).click();
  await expect(page.getByRole('textbox', { name: 'Your account' })).toHaveValue(/hosting/);
  await expect(read).toBeDisabled();
  await page.getByRole('button', { name: 'Close' }).click();

  await context.setOffline(false);
  await page.getByRole('button', { name: /I'll send the deck/ }).click();
  await read.click();
  await expect(
    page.getByRole('checkbox', { name: 'Send the deck, I owe · Amira Haddad · Friday' }),
  ).toBeChecked();
  await page.getByRole('checkbox', { name: 'The room was cold.' }).click();
  await page.getByRole('button', { name: 'Edit, Send the deck' }).click();
  await page.getByRole('textbox', { name: 'Wording' }).fill('Send the budget deck');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('This debrief is saved.')).toBeVisible();

  const [commitment, ...others] = await user.list('commitments');
  expect([commitment.direction, others]).toEqual(['owe', []]);
  expect(formatterFor('en', user.profile.timezone).weekday(commitment.dueAt)).toBe('Friday');
  expect(commitment.dueAt - startAt).toBeGreaterThan(0);
  expect(commitment.dueAt - startAt).toBeLessThan(8 * DAY);
  expect(await user.list('notes')).toEqual([]);
  expect(await user.list('drafts')).toMatchObject([{ status: 'pending' }]);
  await page.goto('/keeper');
  await expect(page.getByText('Send the budget deck')).toBeVisible();
});

test('acceptance 10: an edited fact is marked as corrected and shows after a restart', async ({
  page,
  user,
  open,
}) => {
  const inferred = {
    subjectContactId: 'amira',
    topic: 'home',
    statement: 'Lives in Paris.',
    confidence: 70,
  } as const;
  await learnFacts(user, [inferred], { collection: 'contacts', id: 'amira' });
  await open('/identity');
  await page.getByRole('button', { name: 'Edit, Lives in Paris.' }).click();
  await page.getByRole('textbox', { name: 'What is true' }).fill('Lives in Geneva.');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect
    .poll(() => user.list('facts'))
    .toMatchObject([{ statement: 'Lives in Geneva.', userCorrected: true }]);

  await page.reload();
  await expect(page.getByText('Lives in Geneva.')).toBeVisible();
  await page.getByRole('switch', { name: 'Mark wrong' }).click();
  await expect.poll(() => user.list('facts')).toMatchObject([{ markedWrong: true }]);

  await page.getByRole('button', { name: 'Edit, Lives in Geneva.' }).click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('button', { name: 'Delete fact' }).click();
  await expect.poll(() => user.list('facts')).toEqual([]);
});
