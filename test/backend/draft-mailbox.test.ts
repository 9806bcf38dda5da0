import { expect, test } from 'vitest';

import { withLinkedMailbox } from './mail/setup';

test("a reply leaves through the user's own mailbox and is in its thread once", async () => {
  const { user, api, mailbox, sync, account, messages } = await withLinkedMailbox();
  await mailbox.receive({ subject: 'Budget', text: 'Can you approve the budget?' });
  await sync();
  const [received] = await messages();
  const id = await api.drafts.prepare({
    reason: 'reply',
    source: { collection: 'messages', id: received.id },
  });
  const shown = await user.get('drafts', id);
  expect(shown.fromEmail).toBe((await account()).address);

  await Promise.allSettled(Array.from({ length: 20 }, () => api.drafts.approve({ id, shown })));
  await sync();

  expect(mailbox.sent).toHaveLength(1);
  expect((await messages()).filter(({ folder }) => folder === 'sent')).toMatchObject([
    { fromEmail: shown.fromEmail, subject: 'Re: Budget', threadId: received.threadId },
  ]);
  expect(await user.get('messages', received.id)).toMatchObject({ state: 'handled' });
});
