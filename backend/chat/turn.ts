import { APICallError } from 'ai';

import { AppError } from '@/domain/app-error';
import { shorten } from '@/domain/shorten';
import type { ChatMessage } from '@/types/chat-message';

import { modelError } from '../model/client';
import type { UserScope } from '../records/user-scope';
import type { Asked } from './question';

const MESSAGES_READ = 24;
const MESSAGES_TOLD = 10;
const MESSAGE_CHARACTERS = 1_000;
const REFUSED_AS_SENT = [400, 413, 415, 422];

/** One question on its way to an answer. */
export interface Turn extends Asked {
  user: UserScope;
  stopped: AbortSignal;
  /** Receives the reply's text as far as it has come, before any check. */
  onText: (text: unknown) => void;
}

export type EarlierMessage = Pick<ChatMessage, 'role' | 'text'>;

/** The end of the conversation before the question, oldest first. */
export async function readHistory({ user, question }: Turn): Promise<ChatMessage[]> {
  const newestFirst = await user.list('chatMessages', (all) =>
    all
      .where('conversationId', '==', question.conversationId)
      .where('createdAt', '<', question.createdAt)
      .orderBy('createdAt', 'desc')
      .limit(MESSAGES_READ),
  );
  return newestFirst.filter(({ pillar }) => pillar === question.pillar).reverse();
}

export function historyForPrompt(history: ChatMessage[]): EarlierMessage[] {
  return history
    .filter(({ text }) => text)
    .slice(-MESSAGES_TOLD)
    .map(({ role, text }) => ({ role, text: shorten(text, MESSAGE_CHARACTERS) }));
}

/** Ends the call when the user stops the reply or time runs out, and words its failure. */
export async function callModel<Result>(
  { user, stopped, image }: Turn,
  call: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const timeOut = AbortSignal.timeout(user.server.settings.MODEL_TIMEOUT_MS);
  try {
    return await call(AbortSignal.any([stopped, timeOut]));
  } catch (error) {
    if (timeOut.aborted) throw new AppError('errors.model.timeout');
    if (image && APICallError.isInstance(error) && REFUSED_AS_SENT.includes(error.statusCode ?? 0))
      throw new AppError('chat.attachment.imageRefused');
    throw modelError(error);
  }
}
