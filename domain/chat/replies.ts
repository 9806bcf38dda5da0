import type { ChatMessage } from '@/types/chat-message';

const REPLY_SUFFIX = '-reply';

export function replyIdOf(questionId: string): string {
  return questionId + REPLY_SUFFIX;
}

export function questionIdOf(replyId: string): string {
  return replyId.slice(0, -REPLY_SUFFIX.length);
}

/** A reply whose worker died is never finished, so it counts as failed. */
export function replyStatus(
  { status, expectedBy }: Pick<ChatMessage, 'status' | 'expectedBy'>,
  now: number,
): ChatMessage['status'] {
  return status === 'writing' && now > expectedBy ? 'failed' : status;
}
