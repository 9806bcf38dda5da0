import { shorten } from '@/domain/shorten';
import { chatActionSchema } from '@/types/chat-action';
import type { ChatMessage } from '@/types/chat-message';

import { learnFacts } from '../facts/learn';
import { streamModelTask } from '../model/stream';
import { answerInstructions, answerSchemaFor } from './answer-schema';
import { gatherContext, type QuestionContext } from './context';
import { statedFacts } from './facts';
import { lookUp, type Lookup } from './look-up';
import type { PillarSetup } from './pillars';
import { proposalFor } from './proposals';
import { ShownRecords, type ShownRecord } from './shown-records';
import { callModel, type Turn } from './turn';

const MOST_ACTIONS = 3;
/** Enough of a file to tell what to look up. */
const ATTACHMENT_GLIMPSE = 1_000;

export interface ChatData extends QuestionContext {
  records: ShownRecord[];
  lookups: Lookup[];
  question: string;
}

export interface PillarAnswer {
  reply: Pick<ChatMessage, 'text' | 'citations' | 'actions'>;
  lookups: Lookup[];
}

export async function answerInPillar(turn: Turn, pillar: PillarSetup): Promise<PillarAnswer> {
  const { user, question, image } = turn;
  const shown = new ShownRecords(user, question.text);
  const context = await gatherContext(turn, shown);
  const { attachment, conversation } = context;
  const dataWith = (lookups: Lookup[]): ChatData => ({
    ...context,
    records: shown.views,
    lookups,
    question: question.text,
  });

  const lookups = await lookUp(turn, pillar, shown, {
    ...dataWith([]),
    attachment: attachment && { ...attachment, text: shorten(attachment.text, ATTACHMENT_GLIMPSE) },
  });
  const answer = await callModel(turn, (signal) =>
    streamModelTask(
      user.server.settings,
      {
        name: 'chat_reply',
        instructions: answerInstructions(pillar),
        data: dataWith(lookups),
        answer: answerSchemaFor(pillar),
      },
      { signal, image, onPartial: (partial) => turn.onText(partial?.text) },
    ),
  );

  await Promise.all([
    learnFacts(user, statedFacts(answer.facts, question.text, user.profile.locale, shown), {
      collection: 'chatMessages',
      id: question.id,
    }),
    image &&
      user.update('chatMessages', question.id, {
        attachmentText: shorten(answer.imageText, 10_000),
      }),
  ]);

  const grounds = {
    shown,
    typed: [...conversation.filter(({ role }) => role === 'user'), question]
      .map(({ text }) => text)
      .join('\n'),
    askedAt: question.createdAt,
    zone: user.profile.timezone,
  };
  const actions = answer.actions
    .flatMap((wish) => proposalFor(wish, grounds) ?? [])
    .slice(0, MOST_ACTIONS)
    .map((proposal) => chatActionSchema.parse({ proposal }));
  return { reply: { text: answer.text, citations: shown.cite(answer.sources), actions }, lookups };
}
