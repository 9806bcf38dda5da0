import type { CollectionName } from '@/constants/collections';
import type { RecordOf } from '@/types/records';

import { noteText } from '../notes/plain-text';
import { shorten } from '../shorten';

const LABEL_CHARACTERS = 60;

const titles: { [Name in CollectionName]?: (record: RecordOf<Name>) => string } = {
  briefs: ({ date }) => date,
  chatMessages: ({ attachmentName, text }) => attachmentName ?? text,
  commitments: ({ text }) => text,
  contacts: ({ name }) => name,
  drafts: ({ subject, toEmail }) => subject || toEmail,
  facts: ({ statement }) => statement,
  feeds: ({ title }) => title,
  meetings: ({ title }) => title,
  messages: ({ subject, fromEmail }) => subject || fromEmail,
  notes: (note) => note.title || noteText(note),
  scenarios: ({ premise }) => premise,
  signals: ({ title }) => title,
  suggestions: ({ text }) => text,
};

/** What a record's chip says. */
export function labelOf<Name extends CollectionName>(
  collection: Name,
  record: RecordOf<Name>,
): string {
  const title = titles[collection]?.(record) ?? '';
  return shorten(title.trim(), LABEL_CHARACTERS).replace(/\s+/g, ' ') || '…';
}
