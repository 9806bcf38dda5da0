import { MINUTE } from '@/constants/time';
import { replyIdOf } from '@/domain/chat/replies';
import { chatMessageSchema, type ChatMessage } from '@/types/chat-message';
import type { NewRecord } from '@/types/records';

/** The question just asked and its reply so far, shown until their records have synced. */
export interface Exchange {
  question: ChatMessage;
  text: string;
  isStopped: boolean;
  /** The `changedAt` of a failed reply that this one is another try at. */
  replaces?: number;
}

export function unsavedMessage(id: string, fields: NewRecord<'chatMessages'>): ChatMessage {
  return { ...chatMessageSchema.parse(fields), id, userId: '', changedAt: 0 };
}

/** The conversation in order, with the running exchange laid over what is saved. */
export function withExchange(saved: ChatMessage[], exchange: Exchange | null): ChatMessage[] {
  const messages = new Map(
    [...saved].sort((a, b) => a.createdAt - b.createdAt).map((message) => [message.id, message]),
  );
  if (!exchange) return [...messages.values()];

  const { question, text, isStopped, replaces } = exchange;
  if (!messages.has(question.id)) messages.set(question.id, question);

  const replyId = replyIdOf(question.id);
  const stored = messages.get(replyId);
  const reply =
    stored && stored.changedAt !== replaces
      ? stored
      : unsavedMessage(replyId, {
          pillar: question.pillar,
          role: 'assistant',
          text: '',
          status: 'writing',
          createdAt: question.createdAt + 1,
        });
  const status = reply.status === 'writing' && isStopped ? 'stopped' : reply.status;
  // By this device's clock, which may be ahead of the server's.
  const expectedBy = Date.now() + 5 * MINUTE;
  if (!reply.text) messages.set(replyId, { ...reply, text, status, expectedBy });
  return [...messages.values()];
}
