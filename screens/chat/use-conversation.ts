import { nanoid } from 'nanoid/non-secure';
import { useMemo, useRef, useState } from 'react';

import { AppError } from '@/domain/app-error';
import { labelOf } from '@/domain/chat/labels';
import { questionIdOf, replyStatus } from '@/domain/chat/replies';
import { useNow } from '@/hooks/use-now';
import { useRecord, useTable } from '@/hooks/use-records';
import { useAccount, useRuntime } from '@/hooks/use-runtime';
import type { ChatMessage, Citation, Pillar } from '@/types/chat-message';
import type { SourceRef } from '@/types/common';

import { keepAttachment, keptAttachment, mediaKeyOf, type Attachment } from './attachments';
import { unsavedMessage, withExchange, type Exchange } from './exchange';

export interface Opening {
  conversationId: string;
  /** The record that a new conversation is about. */
  about?: SourceRef;
  /** The message to show first. */
  messageId?: string;
}

interface Conversation {
  messages: ChatMessage[];
  about: Citation | null;
  isWriting: boolean;
  /** Rejects unless the server has stored the question. Later failures show in the thread. */
  ask: (text: string, attachment: Attachment | null) => Promise<void>;
  retry: () => Promise<void>;
  stop: () => Promise<void>;
}

export function useConversation(pillar: Pillar, { conversationId, about }: Opening): Conversation {
  const { api, services } = useRuntime();
  const { media } = useAccount();
  const now = useNow();
  const subject = useRecord(about?.collection ?? 'chatMessages', about?.id);
  const citation =
    about && subject ? { ...about, label: labelOf(about.collection, subject) } : null;

  const saved = useTable('chatMessages', ({ all }) =>
    all.filter((message) => message.conversationId === conversationId && message.pillar === pillar),
  );
  const [exchange, setExchange] = useState<Exchange | null>(null);
  const messages = useMemo(() => withExchange(saved, exchange), [saved, exchange]);
  const last = messages.at(-1);
  const sending = useRef<{ attachment: Attachment | null; stored: Promise<void> }>(null);

  function change(id: string, patch: (current: Exchange) => Partial<Exchange>): void {
    setExchange((current) =>
      current?.question.id === id ? { ...current, ...patch(current) } : current,
    );
  }

  async function follow(id: string, reply: AsyncIterable<string>): Promise<void> {
    for await (const added of reply)
      change(id, ({ text, isStopped }) => (isStopped ? {} : { text: text + added }));
  }

  async function upload(question: ChatMessage, file: Attachment | null): Promise<void> {
    const { id, text } = question;
    const attachment = file && {
      name: file.name,
      base64: await services.files.readBase64(file.uri),
      url: question.attachmentUrl ?? (await keepAttachment(media, services.files, id, file)),
    };
    const reply = await api.chat.ask.mutate({
      id,
      pillar,
      conversationId,
      text,
      about: saved.length === 0 ? about : undefined,
      attachment,
    });
    // The server saves the reply whatever becomes of this stream, and it then syncs as a record.
    follow(id, reply).catch(() => undefined);
  }

  function send(question: ChatMessage, attachment: Attachment | null): Promise<void> {
    setExchange({ question, text: '', isStopped: false, replaces: last?.changedAt });
    const stored = upload(question, attachment);
    stored.catch(() => setExchange(null));
    sending.current = { attachment, stored };
    return stored;
  }

  return {
    messages,
    about: citation,
    isWriting: last !== undefined && replyStatus(last, now) === 'writing',

    async ask(text, attachment) {
      const question = unsavedMessage(nanoid(), {
        pillar,
        conversationId,
        role: 'user',
        text,
        about: last ? null : citation,
        attachmentName: attachment?.name,
        createdAt: (last?.createdAt ?? now) + 1,
      });
      await send(question, attachment).catch((error: unknown) => {
        void media.remove(mediaKeyOf(question.id));
        throw error;
      });
    },

    async retry() {
      const question = last && messages.find(({ id }) => id === questionIdOf(last.id));
      if (!question) throw new AppError('errors.notFound');
      // The server keeps a document's text, but no image.
      const image =
        question.attachmentKind === 'image'
          ? (sending.current?.attachment ?? (await keptAttachment(media, question)))
          : null;
      await send(question, image);
    },

    async stop() {
      if (!last) return;
      change(questionIdOf(last.id), () => ({ isStopped: true }));
      await Promise.allSettled([sending.current?.stored]);
      await api.chat.stop.mutate({ id: last.id });
    },
  };
}
