import type { Answer, Wish } from '@/backend/chat/answer-schema';
import type { ChatData } from '@/backend/chat/pillar-answer';
import type { InferredFact } from '@/backend/facts/learn';
import { spotPromises } from '@/domain/promises/spot';

import { capitalise, say } from '../chat/phrases';
import { openingOf, reportOn, sentencesOn } from '../chat/report';
import { understand, type Understanding } from '../chat/understand';
import { commitmentIn, nextStepFor, peopleNamed, wishesIn } from '../chat/wishes';
import type { CompletionRequest } from '../protocol';

const LASTING =
  /\b(?:prefers?|likes?|lives?|works?|speaks?|is based|préfère|aime|habite|travaille|parle|bevorzug[et]|mag|wohn[et]|arbeitet?|spreche|spricht)\s/i;

export function answer(data: ChatData, request: CompletionRequest): Answer {
  const schema = JSON.stringify(request.response_format);
  const isOffered = (wish: Wish | null): wish is Wish =>
    wish !== null && schema.includes(wish.kind);
  return {
    sources: [],
    actions: [],
    facts: [],
    imageText: '',
    ...replyTo(data, understand(data), isOffered),
  };
}

type Reply = Partial<Answer> & Pick<Answer, 'text'>;

function replyTo(
  data: ChatData,
  asked: Understanding,
  isOffered: (wish: Wish | null) => wish is Wish,
): Reply {
  const { has, locale, subjects } = asked;
  const wish = data.attachment?.cameWithQuestion
    ? undefined
    : wishesIn(data, asked).find(isOffered);
  if (wish) {
    const phrase =
      wish.kind === 'draftMail'
        ? 'offerDraft'
        : wish.kind === 'runScenario'
          ? 'offerScenario'
          : 'offer';
    const sources = data.records
      .map(({ id }) => id)
      .filter((id) => Object.values(wish).includes(id));
    return { text: say(locale, phrase), sources, actions: [wish] };
  }

  const fromFile = aboutFile(data, asked);
  if (fromFile) return { ...fromFile, actions: fromFile.actions?.filter(isOffered) ?? [] };
  const fact = factIn(data, asked);
  if (fact) return { text: say(locale, 'noted'), facts: [fact] };
  if (has('thanks') && subjects.length === 0 && data.lookups.length === 0)
    return { text: say(locale, 'welcome') };

  const { text, records } = reportOn(data, asked);
  const step = records.map((record) => nextStepFor(record, locale, has('advice'))).find(isOffered);
  return {
    text: step && has('advice') ? `${text}\n\n${say(locale, 'nextStep')}` : text,
    sources: records.map(({ id }) => id),
    actions: step ? [step] : [],
  };
}

function aboutFile(
  { attachment }: ChatData,
  { has, subjects, locale }: Understanding,
): Reply | null {
  if (!attachment) return null;
  const { name, text, cameWithQuestion } = attachment;
  const passage = sentencesOn(text, subjects, locale);
  if (passage) return { text: `${say(locale, 'fileSays', name)}\n${passage}` };
  if (!cameWithQuestion && !has('file', 'summary')) return null;
  if (!text) return { text: say(locale, 'image', name) };
  return {
    text: `${say(locale, 'fileBegins', name)}\n${openingOf(text)}`,
    actions: spotPromises(text)
      .slice(0, 2)
      .map(({ sentence }) => commitmentIn(sentence)),
  };
}

function factIn(data: ChatData, asked: Understanding): InferredFact | null {
  const statement = capitalise(
    data.question.replace(/^(?:remember that|retenez que|merken Sie sich:?)\s+/i, ''),
  );
  const [person] = peopleNamed(data, asked);
  if (
    asked.isQuestion ||
    !LASTING.test(statement) ||
    !(person || /^(?:I|Je?|Ich)\b/.test(statement))
  )
    return null;
  return { subjectContactId: person?.id ?? null, topic: 'other', statement, confidence: 90 };
}
