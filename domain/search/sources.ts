import type { RecordOf } from '@/types/records';

import { noteOutline } from '../notes/plain-text';

/** The groups of results, in their usual order, and the collection that each comes from. */
export const resultTypes = {
  contact: 'contacts',
  memo: 'notes',
  scribe: 'notes',
  commitment: 'commitments',
  mail: 'messages',
  meeting: 'meetings',
  conversation: 'chatMessages',
  attachment: 'chatMessages',
  brief: 'briefs',
  fact: 'facts',
  scenario: 'scenarios',
} as const;
export type ResultType = keyof typeof resultTypes;
export type SearchedCollection = (typeof resultTypes)[ResultType];

/** A record as search sees it. */
export interface Searchable {
  type: ResultType;
  title: string;
  /** Its other texts. A result says which of them matched. */
  parts: string[];
  at: number | null;
  /** Shown beside the date. */
  author?: string;
}

/** To search a further collection, add its entry. The server then rebuilds its indexes. */
const sources: { [Name in SearchedCollection]: (record: RecordOf<Name>) => Searchable } = {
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
    author: fromName || fromEmail,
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
};

export const searchedCollections = Object.keys(sources) as SearchedCollection[];

export function searchableOf<Name extends SearchedCollection>(
  collection: Name,
  record: RecordOf<Name>,
): Searchable {
  return sources[collection](record);
}
