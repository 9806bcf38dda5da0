import { expect, onTestFinished, test } from 'vitest';

import { mailboxServer } from '@/dev/servers/mailbox';
import { linkDevMailbox } from '@/dev/servers/mailbox/link';

import { createBackend } from '../../support/backend';

test('a restart of the dev mailbox changes no synced mail', async () => {
  const { user } = await createBackend().createUser();
  const first = await mailboxServer.start({ imap: 0, mailboxSmtp: 0, mailboxSignIn: 0 });
  await linkDevMailbox(user, first.ports).finally(first.stop);
  const synced = await user.list('messages');
  expect(synced.filter(({ state }) => state === 'waiting')).toHaveLength(5);

  const second = await mailboxServer.start(first.ports);
  onTestFinished(second.stop);
  await linkDevMailbox(user, second.ports);
  expect(await user.list('messages')).toEqual(synced);
  expect(await user.list('accounts')).toMatchObject([{ status: 'connected' }]);
});
