import { languageNames } from '@/constants/locales';
import { formatterFor } from '@/domain/format';
import type { ChatMessage } from '@/types/chat-message';

import { isWithheld } from '../model/private-mail';
import { relevantPassages } from '../model/relevance';
import { findAll } from '../records/found';
import type { UserScope } from '../records/user-scope';
import { factsAbout } from './facts';
import type { ShownRecords } from './shown-records';
import { historyForPrompt, readHistory, type EarlierMessage, type Turn } from './turn';

const SUBJECT_CHARACTERS = 4_000;
const ATTACHMENT_CHARACTERS_TOLD = 12_000;

/** What the model is told before it looks anything up. Ids are those of shown records. */
export interface QuestionContext {
  language: string;
  userName: string;
  today: string;
  weekday: string;
  conversation: EarlierMessage[];
  about?: string;
  discussed: string[];
  attachment?: { name: string; text: string; cameWithQuestion: boolean };
}

export async function gatherContext(turn: Turn, shown: ShownRecords): Promise<QuestionContext> {
  const { user, question } = turn;
  const [history, ownFacts] = await Promise.all([readHistory(turn), factsAbout(user, null)]);
  const newestFirst = [...history, question].reverse();
  const subject = newestFirst.find(({ about }) => about)?.about;
  const attached = newestFirst.find(({ attachmentName }) => attachmentName !== null);

  const [subjects, cited, standing] = await Promise.all([
    findAll(user, subject ? [subject] : []),
    findAll(user, history.at(-1)?.citations ?? []),
    withoutWithdrawn(user, history),
  ]);
  const [about] = await shown.show(subjects, SUBJECT_CHARACTERS);
  const discussed = await shown.show(cited);
  await shown.show(ownFacts);

  return {
    language: languageNames[user.profile.locale],
    userName: user.profile.name,
    today: user.today(),
    weekday: formatterFor('en', user.profile.timezone).weekday(user.server.now()),
    conversation: historyForPrompt(standing),
    about: about?.id,
    discussed: discussed.map(({ id }) => id),
    attachment: attached && {
      name: attached.attachmentName ?? '',
      text: relevantPassages(
        attached.attachmentText,
        ATTACHMENT_CHARACTERS_TOLD,
        question.text,
        user.profile.locale,
      ),
      cameWithQuestion: attached === question,
    },
  };
}

/** Drops a reply that cites a fact since corrected or deleted, or mail since made private. */
async function withoutWithdrawn(user: UserScope, history: ChatMessage[]): Promise<ChatMessage[]> {
  const stands = await Promise.all(
    history.map(async ({ citations }) => {
      const facts = citations
        .filter(({ collection }) => collection === 'facts')
        .map(({ id }) => id);
      const standing = (await user.getMany('facts', facts)).filter(
        ({ markedWrong, userCorrected }) => !markedWrong && !userCorrected,
      );
      const withheld = await Promise.all(citations.map((source) => isWithheld(user, source)));
      return standing.length === facts.length && !withheld.includes(true);
    }),
  );
  return history.filter((_, index) => stands[index]);
}
