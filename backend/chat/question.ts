import type { ImagePart } from 'ai';
import { z } from 'zod';

import { limits } from '@/constants/limits';
import { MINUTE } from '@/constants/time';
import { AppError } from '@/domain/app-error';
import { labelOf } from '@/domain/chat/labels';
import { replyIdOf, replyStatus } from '@/domain/chat/replies';
import {
  chatMessageSchema,
  pillarSchema,
  type ChatMessage,
  type Citation,
} from '@/types/chat-message';
import { recordId, sourceRefSchema, type SourceRef } from '@/types/common';

import { isWithheld } from '../model/private-mail';
import type { UserScope } from '../records/user-scope';
import { readAttachment } from './attachment';

export const questionSchema = z.object({
  /** Chosen by the app. Asking under the same id again only retries a reply that failed. */
  id: recordId.max(100),
  pillar: pillarSchema,
  conversationId: recordId,
  text: z.string().trim(),
  about: sourceRefSchema.optional(),
  attachment: z
    .object({ name: z.string().max(300), base64: z.string(), url: z.string().max(2_000).nullish() })
    .nullish(),
});
type QuestionInput = z.infer<typeof questionSchema>;

/** A stored question whose reply is this request's to write. */
export interface Asked {
  question: Omit<ChatMessage, 'userId' | 'changedAt'>;
  image?: ImagePart;
}

/** Stores a question and the start of its reply. Null if it has one already. */
export async function storeQuestion(user: UserScope, input: QuestionInput): Promise<Asked | null> {
  const asked = await readQuestion(user, input);
  const replyId = replyIdOf(input.id);
  const now = user.server.now();

  return user.transact(async (transaction) => {
    const stored = await transaction.getMany('chatMessages', [input.id, replyId]);
    const reply = stored.find(({ id }) => id === replyId);
    if (reply && replyStatus(reply, now) !== 'failed') return null;

    const question = stored.find(({ id }) => id === input.id) ?? asked.question;
    if (question.role !== 'user' || !(question.text || question.attachmentName))
      throw new AppError('errors.invalidInput');
    if (question.attachmentKind === 'image' && !asked.image)
      throw new AppError('chat.attachment.gone', { name: question.attachmentName ?? '' });

    if (question === asked.question) transaction.put('chatMessages', input.id, question);
    transaction.put('chatMessages', replyId, {
      pillar: question.pillar,
      conversationId: question.conversationId,
      role: 'assistant',
      text: '',
      status: 'writing',
      // Looking up and answering each have the model's time-out.
      expectedBy: now + 2 * user.server.settings.MODEL_TIMEOUT_MS + MINUTE,
      createdAt: question.createdAt + 1,
    });
    return { question, image: asked.image };
  });
}

async function readQuestion(
  user: UserScope,
  { id, pillar, conversationId, text, about, attachment }: QuestionInput,
): Promise<Asked> {
  const excess = text.length - limits.chatCharacters;
  if (excess > 0) throw new AppError('chat.tooLong', { count: excess });
  if (pillar === 'concierge' && (about || attachment)) throw new AppError('errors.invalidInput');

  const file =
    attachment && (await readAttachment(attachment.name, Buffer.from(attachment.base64, 'base64')));
  const question = chatMessageSchema.parse({
    pillar,
    conversationId,
    role: 'user',
    text,
    about: about && (await cite(user, about)),
    attachmentName: attachment?.name,
    attachmentUrl: attachment?.url,
    attachmentKind: file && (file.image ? 'image' : 'document'),
    attachmentText: file?.text,
    attachmentCut: file?.isCut,
    createdAt: user.server.now(),
  });
  return { question: { ...question, id }, image: file?.image };
}

async function cite(user: UserScope, { collection, id }: SourceRef): Promise<Citation | null> {
  const record = await user.get(collection, id);
  if (!record) return null;
  if (await isWithheld(user, { collection, id })) throw new AppError('chat.privateRecord');
  return { collection, id, label: labelOf(collection, record) };
}
