import { useQuery } from '@tanstack/react-query';

import { useTable } from '@/hooks/use-records';
import { useOnline, useTrpc } from '@/hooks/use-runtime';
import type { Message } from '@/types/message';

/** The other messages of a thread, newest first: those on the device at once, older ones when fetched. */
export function useRestOfThread(message: Message): Message[] {
  const { threadId } = message;
  const onDevice = useTable('messages', ({ all }) =>
    all.filter((other) => other.threadId === threadId),
  );
  const { data: fetched = [] } = useQuery(
    useTrpc().mailbox.thread.queryOptions({ threadId }, { enabled: useOnline() }),
  );
  // One mail can be in two folders or two mailboxes.
  const distinct = new Map(
    [...fetched, ...onDevice].map((other) => [other.headerId ?? other.id, other]),
  );
  distinct.delete(message.headerId ?? message.id);
  return [...distinct.values()].sort((one, other) => other.receivedAt - one.receivedAt);
}
