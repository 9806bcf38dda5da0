import type { Answer, Wish } from '@/backend/chat/answer-schema';
import type { ChatData } from '@/backend/chat/pillar-answer';
import type { Locale } from '@/constants/locales';
import { spotPromises } from '@/domain/promises/spot';

import { commitmentIn } from '../chat/fill-in';
import { say, type Phrase } from '../chat/phrases';
import { openingOf, reportOn, sentencesOn } from '../chat/report';
import { capitalise } from '../chat/speaker';
import { understand, type Understanding } from '../chat/understand';
import { nextStepFor, peopleNamed, wishesIn } from '../chat/wishes';
import type { CompletionRequest } from '../protocol';
import { spotFacts } from '../spot-facts';

type Kind = Wish['kind'];
type Reply = Partial<Answer> & Pick<Answer, 'text'>;

const offers: Record<Kind, Phrase> = {
  createCommitment: 'offer',
  completeCommitment: 'offer',
  draftMail: 'offerDraft',
  logContact: 'offer',
  addFeed: 'offer',
  runScenario: 'offerScenario',
  saveMemo: 'offer',
};

export function answer(data: ChatData, request: CompletionRequest): Answer {
  const schema = JSON.stringify(request.response_format);
  const offered = (Object.keys(offers) as Kind[]).filter((kind) => schema.includes(kind));
  const asked = understand(data);
  const reply =
    offerAction(data, asked, offered) ??
    answerFromFile(data, asked, offered) ??
    acknowledge(data, asked) ??
    answerFromRecords(data, asked, offered) ??
    giveExamples(asked.locale, data.lookups.length > 0, offered);
  return { sources: [], actions: [], facts: [], imageText: '', ...reply };
}

function offerAction(data: ChatData, asked: Understanding, offered: Kind[]): Reply | null {
  const wish = wishesIn(data, asked).find(({ kind }) => offered.includes(kind));
  if (!wish || data.attachment?.cameWithQuestion) return null;
  const sources = data.records.map(({ id }) => id).filter((id) => Object.values(wish).includes(id));
  return { text: say(asked.locale, offers[wish.kind]), sources, actions: [wish] };
}

function answerFromFile(
  { attachment }: ChatData,
  { has, subjects, locale }: Understanding,
  offered: Kind[],
): Reply | null {
  if (!attachment) return null;
  const { name, text, cameWithQuestion } = attachment;
  const passage = sentencesOn(text, subjects, locale);
  if (passage) return { text: `${say(locale, 'fileSays', name)}\n${passage}` };
  if (!cameWithQuestion && !has('file', 'summary')) return null;
  if (!text) return { text: say(locale, 'image', name) };
  const promises = offered.includes('createCommitment') ? spotPromises(text).slice(0, 2) : [];
  return {
    text: `${say(locale, 'fileBegins', name)}\n${openingOf(text)}`,
    actions: promises.map(({ sentence }) => commitmentIn(sentence)),
  };
}

function acknowledge(data: ChatData, asked: Understanding): Reply | null {
  const statement = data.question.replace(
    /^(?:remember that|retenez que|merken Sie sich:?)\s+/i,
    '',
  );
  const people = peopleNamed(data, asked).map(({ id, title }) => ({ id, name: title }));
  const facts = asked.isQuestion ? [] : spotFacts(capitalise(statement), people);
  if (facts.length > 0) return { text: say(asked.locale, 'noted'), facts };
  return asked.has('thanks') && data.lookups.length === 0
    ? { text: say(asked.locale, 'welcome') }
    : null;
}

function answerFromRecords(data: ChatData, asked: Understanding, offered: Kind[]): Reply | null {
  const report = reportOn(data, asked);
  if (!report) return null;
  const wantsAdvice = asked.has('advice');
  const step = report.records
    .map((record) => nextStepFor(record, asked.locale, wantsAdvice))
    .find((wish) => wish && offered.includes(wish.kind));
  return {
    text: step && wantsAdvice ? `${report.text}\n\n${say(asked.locale, 'nextStep')}` : report.text,
    sources: report.records.map(({ id }) => id),
    actions: step ? [step] : [],
  };
}

function giveExamples(locale: Locale, hasSearched: boolean, offered: Kind[]): Reply {
  const examples = offered.map((kind) => `• ${say(locale, `try.${kind}`)}`);
  const opening = say(locale, hasSearched ? 'no_search_memory' : 'pillars');
  return { text: [`${opening} ${say(locale, 'try')}`, ...examples].join('\n') };
}
