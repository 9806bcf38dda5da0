import { test as base, expect, type Page } from '@playwright/test';

import type { UserScope } from '@/backend/records/user-scope';
import { emulatedServer } from '@/dev/backend/emulated-server';
import { loopbackSettings } from '@/dev/settings';
import type { NewRecord } from '@/types/records';

import { createAccount, PASSWORD } from '../support/accounts';
import { stackPorts } from '../support/ports';

export { expect, stackPorts };

/** The running stack's database, for setting records up and checking what was stored. */
export const server = emulatedServer(stackPorts, loopbackSettings(stackPorts));

export async function signIn(page: Page, email: string, password = PASSWORD) {
  await page.goto('/sign-in');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(page.getByRole('tab', { name: 'Atlas' })).toBeVisible();
}

/** What the deployment's SMTP server was given for an address, oldest first. */
export async function caughtMail(recipient: string) {
  const response = await fetch(`http://127.0.0.1:${stackPorts.devPage}/mail.json`);
  const all = (await response.json()) as {
    recipients: string[];
    from: string;
    subject: string;
    text: string;
  }[];
  return all.filter(({ recipients }) => recipients.includes(recipient));
}

interface Fixtures {
  profile: Partial<NewRecord<'users'>>;
  /** A new user in Europe/Zurich, not yet signed in. */
  user: UserScope;
  /** Signs `user` in and opens a screen. */
  open: (path?: string) => Promise<void>;
}

export const test = base.extend<Fixtures>({
  profile: [{}, { option: true }],
  user: async ({ profile }, provide) => provide(await createAccount(server, profile)),
  open: ({ page, user }, provide) =>
    provide(async (path) => {
      await signIn(page, user.profile.email);
      if (path) await page.goto(path);
    }),
  page: async ({ page }, provide) => {
    const uncaught: string[] = [];
    page.on('pageerror', (error) => uncaught.push(error.stack ?? error.message));
    await provide(page);
    expect(uncaught).toEqual([]);
  },
});
