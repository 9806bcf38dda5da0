import { groupBy } from '@/domain/lists';
import { settleThread, TEXT_WINDOW_MS } from '@/domain/mail/triage';
import type { SyncedMessage } from '@/types/message';

import { listMatching } from '../records/queries';
import type { RecordTransaction } from '../records/transaction';
import type { UserScope } from '../records/user-scope';
import { messageIdOf } from './message-record';

/** Some mail programs name only the message that they answer, and not the thread's first. */
async function joinParentThreads(user: UserScope, messages: SyncedMessage[]): Promise<void> {
  const replies = messages.filter(({ references }) => references.length > 0);
  const parentIds = replies.flatMap(({ accountId, references: [parent = ''] }) => [
    messageIdOf(accountId, 'inbox', parent),
    messageIdOf(accountId, 'sent', parent),
  ]);
  const known = [...messages, ...(await user.getMany('messages', parentIds))];
  const byHeaderId = new Map(known.map((message) => [message.headerId, message]));
  for (const reply of replies.sort((one, other) => one.receivedAt - other.receivedAt)) {
    reply.threadId = byHeaderId.get(reply.references[0] ?? '')?.threadId ?? reply.threadId;
  }
}

function writeWithThreads(
  transaction: RecordTransaction,
  added: SyncedMessage[],
  threadMates: SyncedMessage[],
): void {
  const newcomers = new Map(added.map((message) => [message.id, message]));
  for (const thread of groupBy([...added, ...threadMates], ({ threadId }) => threadId).values()) {
    for (const [id, settled] of settleThread(thread, (message) => newcomers.has(message.id))) {
      const newcomer = newcomers.get(id);
      if (newcomer) Object.assign(newcomer, settled);
      else transaction.update('messages', id, settled);
    }
  }
  for (const message of added) transaction.put('messages', message.id, message);
}

/**
 * Adds the messages that are not stored yet, in one write with what they settle in their threads.
 * Returns them all as stored. Fails once the account is disconnected, so that no mail comes back.
 */
export async function storeMessages(
  user: UserScope,
  accountId: string,
  messages: SyncedMessage[],
): Promise<SyncedMessage[]> {
  const distinct = [...new Map(messages.map((message) => [message.id, { ...message }])).values()];
  const since = user.server.now() - TEXT_WINDOW_MS;
  const live = distinct.filter(({ automatic, receivedAt }) => !automatic && receivedAt >= since);
  await joinParentThreads(user, live);
  const threadIds = live.map(({ threadId }) => threadId);
  const threadMates = await listMatching(user, 'messages', ['threadId', 'in', threadIds]);

  return user.transact(async (transaction) => {
    const [, known] = await Promise.all([
      transaction.require('accounts', accountId),
      transaction.getMany(
        'messages',
        distinct.map(({ id }) => id),
      ),
    ]);
    const knownIds = new Set(known.map(({ id }) => id));
    const added = distinct.filter(({ id }) => !knownIds.has(id));
    writeWithThreads(transaction, added, threadMates);
    return [...added, ...known];
  });
}
