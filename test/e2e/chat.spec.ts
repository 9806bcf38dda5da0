import { DAY } from '@/constants/time';

import { pdfOf, PIXEL } from '../support/attachments';
import { expect, test } from './fixtures';

const button = (page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const composer = (page) => page.getByRole('textbox', { name: /^Ask / });

async function ask(page, question: string) {
  await composer(page).fill(question);
  await button(page, 'Send').click();
}

async function attach(
  page,
  source: string,
  file: { name: string; mimeType: string; buffer: Buffer },
) {
  await button(page, 'Attach').click();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, source).click(),
  ]);
  await chooser.setFiles(file);
}

test('a dictated question gets a sourced answer, and its card drafts a mail once confirmed', async ({
  page,
  context,
  user,
  open,
}) => {
  await user.put('contacts', 'amira', { name: 'Amira Haddad', emails: ['amira@example.org'] });
  await user.put('commitments', 'pack', {
    direction: 'owe',
    contactId: 'amira',
    text: 'Board pack',
    dueAt: Date.now() - DAY,
    createdAt: Date.now(),
  });
  await context.grantPermissions(['microphone']);
  await open('/chat/keeper');

  page.once('dialog', (dialog) => dialog.accept('What is still open with Amira?'));
  await button(page, 'Dictate').click();
  await button(page, 'Send').click();
  await expect(page.getByText(/Board pack \(you owe this to Amira Haddad/)).toBeVisible();
  await expect(page.getByRole('group', { name: 'Draft a status update' })).toContainText(
    'To Amira Haddad',
  );
  expect(await user.list('drafts')).toEqual([]);

  await button(page, 'Confirm').click();
  await expect(page.getByText('The draft waits for your approval')).toBeVisible();
  expect(await user.list('drafts')).toMatchObject([
    { toEmail: 'amira@example.org', status: 'pending' },
  ]);

  await button(page, 'New conversation').click();
  await button(page, /^What is still open with Amira\?/).click();
  await button(page, 'Board pack').click();
  await expect(page).toHaveURL(/commitment\/pack/);
});

test('a long reply shows as it is written and can be stopped', async ({ page, user, open }) => {
  await user.writeEach([1, 2, 3, 4, 5], (transaction, index) => {
    const title = `Item ${index}${' and so on'.repeat(28)}`;
    transaction.put('commitments', `c${index}`, {
      direction: 'owe',
      text: title,
      createdAt: Date.now(),
    });
    transaction.put('meetings', `m${index}`, {
      title,
      startAt: Date.now() + 3 * DAY,
      endAt: Date.now() + 3 * DAY,
    });
    transaction.put('drafts', `d${index}`, {
      toEmail: 'a@example.org',
      subject: title,
      body: '',
      reason: 'followup',
      createdAt: Date.now(),
    });
  });
  await open('/chat/keeper');
  await ask(page, 'List my commitments, drafts and meetings');
  await expect(page.getByText(/^Here is what is open/)).toBeVisible();
  await button(page, 'Stop the reply').click();
  await expect(page.getByText('You stopped this reply.')).toBeVisible();
  await expect
    .poll(() => user.list('chatMessages', (all) => all.where('status', '==', 'stopped')))
    .toMatchObject([{ text: expect.stringMatching(/^Here is what is open/) }]);
});

test('refused input is named and loses no text, and good files are read', async ({
  page,
  context,
  open,
}) => {
  const FILE = 'PDF, text or image file';
  const pdf = (name: string, buffer: Buffer) => ({ name, mimeType: 'application/pdf', buffer });
  await context.grantPermissions([]);
  await open('/chat/keeper');
  await expect(page.getByRole('link', { name: /allow the microphone/ })).toBeVisible();
  await expect(button(page, 'Dictate')).toBeHidden();

  await composer(page).fill('x'.repeat(4_003));
  await expect(page.getByRole('alert')).toContainText('4,000 characters. Yours has 3 too many.');
  await expect(button(page, 'Send')).toBeDisabled();

  const question = 'How long is the notice period?';
  await composer(page).fill(question);
  await attach(page, FILE, pdf('huge.pdf', Buffer.alloc(10 * 1024 * 1024 + 1)));
  await expect(page.getByRole('alert')).toContainText('“huge.pdf” is larger than 10 MB.');
  await attach(page, FILE, pdf('terms.pdf', await pdfOf(['Text'], { locked: true })));
  await button(page, 'Send').click();
  await expect(page.getByRole('alert')).toContainText('“terms.pdf” is locked');
  await expect(composer(page)).toHaveValue(question);

  await context.setOffline(true);
  await expect(page.getByText('Chat needs a connection.')).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();
  await context.setOffline(false);
  await page.reload();
  await expect(composer(page)).toHaveValue(question);

  await attach(page, FILE, pdf('terms.pdf', await pdfOf(['The notice period is three months.'])));
  await button(page, 'Send').click();
  await expect(page.getByText(/The notice period is three months/)).toBeVisible();
  await attach(page, 'Photo', { name: 'board.png', mimeType: 'image/png', buffer: PIXEL });
  await button(page, 'Send').click();
  await expect(page.getByRole('img', { name: 'board.png' })).toBeVisible();
});

test('an unreadable reply says so, and Retry answers the question', async ({
  page,
  user,
  open,
}) => {
  const message = { pillar: 'keeper', createdAt: Date.now() } as const;
  await user.put('chatMessages', 'q', { ...message, role: 'user', text: 'What is overdue?' });
  await user.put('chatMessages', 'q-reply', {
    ...message,
    role: 'assistant',
    text: '',
    status: 'failed',
    error: 'errors.model.invalid',
    createdAt: message.createdAt + 1,
  });
  await open('/chat-message/q');
  await expect(page.getByRole('alert')).toContainText("Couldn't read the answer, try again");
  await button(page, 'Retry').click();
  await expect(page.getByText('Nothing is overdue.')).toBeVisible();
});

test('Concierge explains a feature and links to its screen', async ({ page, open }) => {
  await open('/chat/concierge');
  await button(page, 'How do I change my brief time?').click();
  await expect(page.getByText(/less than 30 minutes/)).toBeVisible();
  await button(page, 'Brief times').click();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('a scenario is run, watches a sign, finds evidence and can be asked about', async ({
  page,
  user,
  open,
}) => {
  await open('/scenario/new');
  await page.getByRole('textbox', { name: 'Premise' }).fill('What if gas prices double?');
  await button(page, 'Run scenario').click();
  await expect(page.getByRole('alert')).toHaveText('Name at least one factor.');
  await page.getByRole('textbox', { name: 'Factor 1' }).fill('Storage');
  await page.getByRole('radio', { name: 'One year' }).click();
  await button(page, 'Run scenario').click();
  await expect(page.getByRole('progressbar', { name: 'Likelihood' })).toHaveCount(3);

  await user.put('signals', 'low', {
    feedId: 'feed',
    storyId: 'low',
    title: 'Reserves run low',
    link: null,
    summary: '',
    sourceName: 'Wire',
    publishedAt: Date.now(),
    priority: 'low',
  });
  await button(page, /^Watch: /)
    .first()
    .click();
  await expect(page.getByRole('textbox', { name: 'Keywords' })).toHaveValue('Storage');
  await page.getByRole('textbox', { name: 'Keywords' }).fill('storage, reserves');
  await button(page, 'Watch').click();
  await expect(button(page, /^Seen once: /)).toBeVisible();
  await expect(page.getByRole('link', { name: 'Reserves run low' })).toBeVisible();

  await button(page, 'Ask Cartographer').click();
  await button(page, 'Sum this up for me').click();
  await expect(page.getByText(/seen in your feeds: Reserves run low/)).toBeVisible();
});
