import { randomUUID } from 'node:crypto';

import { PASSWORD } from '../support/accounts';
import { caughtMail, expect, server, signIn, test } from './fixtures';

const newAddress = () => `${randomUUID().slice(0, 8)}@example.com`;
const tap = (page, name) => page.getByRole('button', { name, exact: true }).click();

async function mailedProof(email) {
  await expect.poll(async () => (await caughtMail(email)).length).toBeGreaterThan(0);
  const { text } = (await caughtMail(email)).at(-1);
  return { link: /^http\S+/m.exec(text)[0], code: /^\d{4} \d{4}$/m.exec(text)[0] };
}

test('acceptance 1: a new account sees the Tour, then the empty Atlas', async ({ page }) => {
  const email = newAddress();
  await page.goto('/');
  await tap(page, 'Create an account');
  await page.getByRole('textbox', { name: 'Name' }).fill('Noor Rahman');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(PASSWORD);
  await tap(page, 'Create account');

  await expect(page.getByText('Your world, on one map')).toBeVisible();
  await tap(page, 'Skip');
  await expect(page.getByText('Add a feed to start watching.')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Noor' })).toBeVisible();

  await page.goto((await mailedProof(email)).link);
  await page.getByRole('link', { name: 'Open Dayward' }).click();
  await tap(page, 'Confirm my address');
  await expect(page.getByText('Add a feed to start watching.')).toBeVisible();
  const { uid, emailVerified } = await server.auth.getUserByEmail(email);
  expect(emailVerified).toBe(true);
  await expect
    .poll(async () => (await server.db.doc(`users/${uid}`).get()).get('tourDone'))
    .toBe(true);
});

test('mistakes show inline, and a typed code signs in', async ({ page, user }) => {
  const { email } = user.profile;
  await page.goto('/');
  await tap(page, 'Sign in');
  await expect(page.getByText('Enter an email address such as')).toBeVisible();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill('not the one');
  await tap(page, 'Sign in');
  await expect(page.getByText('The email or password is wrong.')).toBeVisible();

  await tap(page, 'Sign in with a link');
  await tap(page, 'Send the link');
  await page.getByRole('textbox', { name: 'Code' }).fill('0000 0000');
  await tap(page, 'Sign in');
  await expect(page.getByText('That link or code is not right.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Code' }).fill((await mailedProof(email)).code);
  await tap(page, 'Sign in');
  await expect(page.getByRole('tab', { name: 'Atlas' })).toBeVisible();
});

test('a mailed link resets the password', async ({ page, user, browser }) => {
  const { email } = user.profile;
  await page.goto('/');
  await tap(page, 'Forgot your password?');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await tap(page, 'Send the link');
  await page.goto((await mailedProof(email)).link);
  await page.getByRole('link', { name: 'Open Dayward' }).click();
  await page.getByRole('textbox', { name: 'New password' }).fill('a newer password');
  await tap(page, 'Save and sign in');
  await expect(page.getByRole('tab', { name: 'Atlas' })).toBeVisible();

  const otherDevice = await browser.newPage();
  await signIn(otherDevice, email, 'a newer password');
  await otherDevice.close();
});
