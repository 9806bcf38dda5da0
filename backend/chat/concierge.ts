import { z } from 'zod';

import { helpPages, type HelpPage } from '@/constants/help-pages';
import { languageNames } from '@/constants/locales';
import type { ChatMessage } from '@/types/chat-message';

import { streamModelTask } from '../model/stream';
import { answerSchema } from './answer-schema';
import { callModel, historyForPrompt, readHistory, type EarlierMessage, type Turn } from './turn';

const MOST_PAGES = 3;

// The pages come first, so that no text is shown before it is known to rest on one.
const helpAnswerSchema = z.object({
  pages: z.array(z.string()),
  text: answerSchema.shape.text.or(z.literal('')),
});
export type HelpAnswer = z.infer<typeof helpAnswerSchema>;

export interface HelpData {
  pages: { id: HelpPage; title: string; text: string }[];
  language: string;
  conversation: EarlierMessage[];
  question: string;
}

const INSTRUCTIONS = `You are Concierge, who explains how the Dayward app works. Answer only from the help pages in the data. You cannot see the user's records.
pages: the ids of the pages that answer the question, the best first. Leave it empty when none does, or when the question is not about using Dayward.
text: a short answer in the given language, in plain text without Markdown. Empty when pages is.`;

function existing(pages: unknown): HelpPage[] {
  const named = Array.isArray(pages) ? [...new Set(pages as HelpPage[])] : [];
  return named.filter((page) => helpPages.includes(page)).slice(0, MOST_PAGES);
}

/** Has no tools, and is told nothing but the help pages and this conversation. */
export async function answerFromHelp(turn: Turn): Promise<Pick<ChatMessage, 'text' | 'helpPages'>> {
  const { t, profile, server } = turn.user;
  const data: HelpData = {
    pages: helpPages.map((id) => ({
      id,
      title: t(`help.${id}.title`),
      text: t(`help.${id}.text`),
    })),
    language: languageNames[profile.locale],
    conversation: historyForPrompt(await readHistory(turn)),
    question: turn.question.text,
  };
  const { pages, text } = await callModel(turn, (signal) =>
    streamModelTask(
      server.settings,
      { name: 'help_reply', instructions: INSTRUCTIONS, data, answer: helpAnswerSchema },
      {
        signal,
        onPartial: (partial) => existing(partial?.pages).length > 0 && turn.onText(partial.text),
      },
    ),
  );
  return text && existing(pages).length > 0
    ? { text, helpPages: existing(pages) }
    : { text: t('chat.concierge.noPage'), helpPages: [] };
}
