import { limits } from '@/constants/limits';
import { shorten } from '@/domain/shorten';
import { isOpen } from '@/domain/commitments';
import { resolveDueDate } from '@/domain/due-dates/resolve';
import { foldText } from '@/domain/fold-text';
import type { Proposal } from '@/types/chat-action';

import type { Found } from '../records/found';
import type { Wish } from './answer-schema';
import type { ShownRecords } from './shown-records';

interface Grounds {
  shown: ShownRecords;
  /** What the user has typed in this conversation. */
  typed: string;
  askedAt: number;
  zone: string;
}

/** Turns what the model asks for into a card. Null when it rests on something that it made up. */
export function proposalFor(wish: Wish, { shown, typed, askedAt, zone }: Grounds): Proposal | null {
  const named = 'contactId' in wish ? shown.resolve(wish.contactId) : undefined;
  const contact = named?.collection === 'contacts' ? named.record : null;

  switch (wish.kind) {
    case 'createCommitment':
      return {
        kind: wish.kind,
        direction: wish.direction === 'user_owes' ? 'owe' : 'owed',
        text: wish.text,
        contactId: contact?.id ?? null,
        personName: contact?.name ?? '',
        dueAt: wish.duePhrase ? resolveDueDate(wish.duePhrase, askedAt, zone) : null,
      };
    case 'completeCommitment': {
      const found = shown.resolve(wish.commitmentId);
      if (found?.collection !== 'commitments' || !isOpen(found.record)) return null;
      return { kind: wish.kind, commitmentId: found.record.id, text: found.record.text };
    }
    case 'draftMail': {
      const found = shown.resolve(wish.recordId);
      return found ? draftFor(found, wish.about, shown) : null;
    }
    case 'logContact':
      if (contact) return { kind: wish.kind, contactId: contact.id, personName: contact.name };
      if (!foldText(typed).includes(foldText(wish.name))) return null;
      return { kind: wish.kind, contactId: null, personName: wish.name };
    case 'addFeed': {
      if (wish.url === null) return wish;
      // An address of the model's own could carry the user's data to a stranger.
      const url = typedAddress(typed, wish.url);
      return url ? { ...wish, url } : null;
    }
    case 'runScenario':
      return wish;
    case 'saveMemo':
      return { ...wish, body: shorten(wish.body, limits.chatCharacters) };
  }
}

function typedAddress(typed: string, address: string): string | undefined {
  const bare = (url: string): string => url.replace(/^https?:\/\/|\/$/gi, '').toLowerCase();
  return typed
    .split(/[\s<>"“”«»()]+/)
    .map((word) => word.replace(/[.,;:!?]+$/, ''))
    .find((word) => word.includes('.') && bare(word) === bare(address));
}

function draftFor(
  { collection, record }: Found,
  about: string,
  shown: ShownRecords,
): Proposal | null {
  const draft = { kind: 'draftMail', source: { collection, id: record.id }, about } as const;
  if (collection === 'contacts')
    return { ...draft, reason: 'followup', contactId: record.id, personName: record.name };
  if (collection === 'messages' && record.folder === 'inbox')
    return {
      ...draft,
      reason: 'reply',
      contactId: null,
      personName: record.fromName || record.fromEmail,
    };
  if (collection !== 'commitments' || !isOpen(record)) return null;
  const personName = shown.nameOf(record.contactId);
  return personName
    ? {
        ...draft,
        reason: 'chase',
        contactId: record.contactId,
        personName,
        isUpdate: record.direction === 'owe',
      }
    : null;
}
