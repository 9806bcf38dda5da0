import type { Draft } from '@/types/draft';
import type { Message } from '@/types/message';
import type { Suggestion } from '@/types/suggestion';

import { isOpen, isOverdue } from '../../commitments';
import type { BriefFacts } from './facts';
import { accountBehind, hasAccount, sayAccountGap } from './gaps';
import { promisesDue, sayPromise } from './promises';
import { ref, type Script } from './script';

const HELD = new Set(['commitments', 'drafts', 'messages']);

export function draftsWith(facts: BriefFacts, status: Draft['status']): Draft[] {
  return facts.drafts
    .filter((draft) => draft.status === status)
    .sort((a, b) => a.createdAt - b.createdAt);
}

export function sayDraft(script: Script, draft: Draft): void {
  const name = script.contactName(draft.contactId);
  const waiting = name ? draft.reason : 'unnamed';
  script.say(
    script.phrase(`draft.${draft.status === 'failed' ? 'failed' : waiting}`, {
      name,
      subject: script.quote(draft.subject),
    }),
    ref('drafts', draft),
  );
}

export function sayWaitingMail(script: Script, message: Message): void {
  const params = {
    name: script.person(message.fromName),
    subject: script.quote(message.subject),
    when: script.day(message.receivedAt),
  };
  script.say(
    params.name
      ? script.varied(['mail.from.a', 'mail.from.b'], params)
      : script.phrase('mail.unnamed', params),
    ref('messages', message),
  );
}

function saySuggestion(script: Script, suggestion: Suggestion): void {
  script.say(
    script.phrase(`suggestion.${suggestion.direction}`, { text: script.quote(suggestion.text) }),
    ref('suggestions', suggestion),
  );
}

function sayHeldItems(script: Script): void {
  const { facts } = script;
  const { waitingMail: mail, suggestions, openCommitments: count } = facts;
  const overdue = promisesDue(facts, 'owe', 'byToday').filter((one) => isOverdue(one, facts.now));
  script.list('commitments', overdue, sayPromise, 'promise.overdueTotal');
  script.list('messages', mail.first, sayWaitingMail, 'mail.total', { total: mail.total });
  const drafts = [...draftsWith(facts, 'failed'), ...draftsWith(facts, 'pending')];
  script.list('drafts', drafts, sayDraft, 'draft.total', { most: 2 });
  script.list('suggestions', suggestions.first, saySuggestion, 'suggestion.total', {
    total: suggestions.total,
    most: 1,
  });
  const open = facts.commitments.filter(isOpen);
  if (count > open.length - script.unsaid('commitments', open).length)
    script.say(script.phrase('promise.openTotal', { count }));
}

export function sayHolding(script: Script): void {
  const { facts } = script;
  const spoke = script.introduce(script.varied(['holding.intro.a', 'holding.intro.b']), () =>
    sayHeldItems(script),
  );
  const mailboxBehind = accountBehind(facts, 'email');
  if (!spoke) {
    const cameUpEarlier = script.lines.some(({ sources }) =>
      HELD.has(sources[0]?.collection ?? ''),
    );
    const nothing = cameUpEarlier ? 'nothingElse' : 'none';
    script.say(script.phrase(`holding.${mailboxBehind ? 'apartFromMail' : nothing}`));
    if (!hasAccount(facts, 'email')) script.say(script.phrase('gap.email.absent'));
  }
  sayAccountGap(script, mailboxBehind);
}
