import { MINUTE } from '@/constants/time';

import { PASSWORD } from '../support/accounts';
import { expect, test } from './fixtures';

test.use({ profile: { lockEnabled: true } });

/** Answers the stand-in for the biometric prompt, and counts how often it was shown. */
function biometricPrompt(page) {
  const prompt = { shown: 0, succeeds: false };
  page.on('dialog', (dialog) =>
    (prompt.succeeds ? dialog.accept() : dialog.dismiss()).then(() => prompt.shown++),
  );
  return prompt;
}

async function leaveFor(page, minutes) {
  const become = (state) =>
    page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
  await become('hidden');
  await page.evaluate((shift) => {
    const now = Date.now;
    Date.now = () => now() + shift;
  }, minutes * MINUTE);
  await become('visible');
}

test('acceptance 2: after six minutes away the prompt shows, and cancelling keeps content hidden', async ({
  page,
  open,
}) => {
  const prompt = biometricPrompt(page);
  const content = page.getByText('Alex', { exact: true });
  await open();
  await leaveFor(page, 4);
  await expect(content).toBeVisible();

  await leaveFor(page, 6);
  await expect.poll(() => prompt.shown).toBe(1);
  await expect(page.getByRole('heading', { name: 'Dayward is locked' })).toBeVisible();
  await expect(content).toBeHidden();

  prompt.succeeds = true;
  await page.getByRole('button', { name: 'Unlock' }).click();
  await expect(content).toBeVisible();
});

test('a cold start on a deep link, and a clock set back, both meet the lock', async ({
  page,
  open,
}) => {
  const prompt = biometricPrompt(page);
  await open('/settings');
  await expect.poll(() => prompt.shown).toBe(1);
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeHidden();
  prompt.succeeds = true;
  await page.getByRole('button', { name: 'Unlock' }).click();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();

  prompt.succeeds = false;
  await page.getByRole('switch', { name: 'Biometric lock' }).click();
  await expect.poll(() => prompt.shown).toBe(3);
  await expect(page.getByRole('switch', { name: 'Biometric lock' })).toBeChecked();

  await leaveFor(page, -10);
  await expect(page.getByRole('heading', { name: 'Dayward is locked' })).toBeVisible();
  await expect.poll(() => prompt.shown).toBe(4);
});

test('a device without any screen lock gets in by signing in again', async ({ page, open }) => {
  await page.addInitScript(() => localStorage.setItem('deviceSecurity', 'none'));
  await open('/settings');
  await page.getByRole('textbox', { name: 'Password' }).fill(PASSWORD);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(page.getByRole('switch', { name: 'Biometric lock' })).toBeDisabled();
});

test('widgets follow a sync, and show counts without text', async ({ page, open, user }) => {
  await page.addInitScript(() => localStorage.setItem('deviceSecurity', 'none'));
  await open('/?widgets');
  const widget = page.locator('a', { hasText: 'Pending Drafts' });
  await expect(widget).toContainText('Nothing to approve');
  await user.put('drafts', 'd', {
    toEmail: 'a@example.org',
    subject: 'Secret plan',
    body: '',
    reason: 'reply',
    createdAt: Date.now(),
  });
  await page.evaluate(
    () =>
      new Promise((done) => {
        addEventListener('backgroundtaskdone', () => done(null));
        dispatchEvent(new Event('backgroundtask'));
      }),
  );
  await expect(widget).toHaveText('Pending Drafts1 to approve');
  await expect(widget).toHaveAttribute('href', '/keeper?tab=drafts');
});
