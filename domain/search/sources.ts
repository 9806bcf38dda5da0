import type { CollectionName } from '@/constants/collections';
import type { RecordOf } from '@/types/records';

import { noteOutline } from '../notes/plain-text';

export type ResultType =
  | 'memo'
  | 'scribe'
  | 'contact'
  | 'commitment'
  | 'mail'
  | 'meeting'
  | 'conversation'
  | 'attachment'
  | 'brief'
  | 'fact'
  | 'scenario';

/** A record as search sees it. */
export interface Searchable {
  type: ResultType;
  title: string;
  /** Its other texts. A result says which of them matched. */
  parts: string[];
  at: number | null;
}

type Sources<Names extends CollectionName> = {
  [Name in Names]: (record: RecordOf<Name>) => Searchable;
};

/** To search a further collection, add its entry. The server then rebuilds its indexes. */
const entries = {
  notes(note) {
    const { title, text } = noteOutline(note);
    return { type: note.kind, title, parts: [text], at: note.updatedAt };
  },
  contacts: ({ name, company, emails, notes, lastInteractionAt }) => ({
    type: 'contact',
    title: name,
    parts: [[company, ...emails].filter(Boolean).join(' · '), notes],
    at: lastInteractionAt,
  }),
  commitments: ({ text, createdAt }) => ({
    type: 'commitment',
    title: text,
    parts: [],
    at: createdAt,
  }),
  messages: ({ fromName, fromEmail, toNames, people, ...message }) => ({
    type: 'mail',
    title: message.subject,
    parts: [
      message.text || message.snippet,
      [...new Set([fromName, fromEmail, ...toNames, ...people])].filter(Boolean).join(' · '),
      message.attachmentNames.join(' · '),
    ],
    at: message.receivedAt,
  }),
  meetings: ({ title, location, attendees, startAt }) => ({
    type: 'meeting',
    title,
    parts: [attendees.map(({ name, email }) => name || email).join(', '), location],
    at: startAt,
  }),
  chatMessages: ({ text, attachmentName, attachmentText, createdAt }) => ({
    type: attachmentName ? 'attachment' : 'conversation',
    title: attachmentName ?? '',
    parts: [text, attachmentText],
    at: createdAt,
  }),
  briefs: ({ headline, sections, createdAt }) => ({
    type: 'brief',
    title: headline,
    parts: sections.map(({ text }) => text),
    at: createdAt,
  }),
  facts: ({ statement, markedWrong, createdAt }) => ({
    type: 'fact',
    title: markedWrong ? '' : statement,
    parts: [],
    at: createdAt,
  }),
  scenarios: ({ premise, factors, outcomes, createdAt }) => ({
    type: 'scenario',
    title: premise,
    parts: [
      factors.join(', '),
      ...outcomes.map(({ title, signs, risks }) => [title, ...signs, ...risks].join(' · ')),
    ],
    at: createdAt,
  }),
} satisfies Partial<Sources<CollectionName>>;

export type SearchedCollection = keyof typeof entries;
export const searchedCollections = Object.keys(entries) as SearchedCollection[];

const sources: Sources<SearchedCollection> = entries;

export function searchableOf<Name extends SearchedCollection>(
  collection: Name,
  record: RecordOf<Name>,
): Searchable {
  return sources[collection](record);
}
