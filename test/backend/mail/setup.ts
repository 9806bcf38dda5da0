import { onTestFinished } from 'vitest';

import { mailProviderSettings } from '@/dev/servers/mailbox';

import { createBackend } from '../../support/backend';
import { startMailbox } from '../../support/mailbox';

export async function withMailbox({ settings = {}, ...options } = {}) {
  const mailbox = await startMailbox(options);
  onTestFinished(mailbox.stop);
  // Ahead of the real clock, so that what a test delivers is never dated in the future.
  const now = Date.now() + 120_000;
  const backend = createBackend({
    now,
    settings: { ...mailProviderSettings(mailbox.ports), ...settings },
  });
  const { user, api } = await backend.createUser();
  const messages = () => user.list('messages');
  return {
    ...backend,
    mailbox,
    user,
    api,
    messages,
    sync: () => backend.runJob(user, 'mailSync'),
    account: async () => (await user.list('accounts'))[0],
    /** By subject: the state of each received mail, with its reason. */
    states: async () =>
      Object.fromEntries(
        (await messages())
          .filter(({ folder }) => folder === 'inbox')
          .map(({ subject, state, stateReason }) => [
            subject,
            [state, stateReason].join(' ').trim(),
          ]),
      ),
  };
}

export async function withLinkedMailbox(options = {}) {
  const setup = await withMailbox(options);
  const { accountId, ...refusals } = await setup.api.mailbox.link(setup.mailbox.login);
  if (!accountId) throw new Error(JSON.stringify(refusals));
  return { ...setup, accountId };
}
