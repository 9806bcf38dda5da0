import { test as base, expect } from '@playwright/test';

import type { UserScope } from '@/backend/records/user-scope';
import { emulatedServer } from '@/dev/backend/emulated-server';
import { loopbackSettings } from '@/dev/settings';
import type { NewRecord } from '@/types/records';

import { createAccount } from '../support/accounts';
import { stackPorts } from '../support/ports';
import { signIn } from '../support/sign-in';

export { expect, signIn, stackPorts };

/** The running stack's database, for setting records up and checking what was stored. */
export const server = emulatedServer(stackPorts, loopbackSettings(stackPorts));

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
    // Covered screens and the other tabs are in the page too, and a user does not see their text.
    const anyByText = page.getByText.bind(page);
    page.getByText = (text, options) => anyByText(text, options).filter({ visible: true });
    await provide(page);
    expect(uncaught).toEqual([]);
  },
});
