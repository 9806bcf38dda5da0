import type { Commitment } from '@/types/commitment';
import type { SourceRef } from '@/types/common';
import type { Contact } from '@/types/contact';
import type { Meeting } from '@/types/meeting';
import type { Message } from '@/types/message';

export interface HistoryEntry {
  kind: 'received' | 'sent' | 'met' | 'kept';
  source: SourceRef;
  title: string;
  at: number;
}

interface Sources {
  messages: readonly Message[];
  meetings: readonly Meeting[];
  commitments: readonly Commitment[];
}

/** Mail, past meetings and kept promises with one person, newest first. */
export function historyWith(
  contact: Contact,
  { messages, meetings, commitments }: Sources,
  now: number,
): HistoryEntry[] {
  const isTheirs = (email: string): boolean => contact.emails.includes(email);
  const mail = messages
    .filter(
      ({ automatic, folder, fromEmail, people }) =>
        !automatic && (folder === 'sent' ? people.some(isTheirs) : isTheirs(fromEmail)),
    )
    .map(({ id, folder, subject, receivedAt }): HistoryEntry => ({
      kind: folder === 'sent' ? 'sent' : 'received',
      source: { collection: 'messages', id },
      title: subject,
      at: receivedAt,
    }));
  const met = meetings
    .filter(
      ({ startAt, attendeeContactIds, attendees }) =>
        startAt <= now &&
        (attendeeContactIds.includes(contact.id) || attendees.some(({ email }) => isTheirs(email))),
    )
    .map(({ id, title, startAt }): HistoryEntry => ({
      kind: 'met',
      source: { collection: 'meetings', id },
      title,
      at: startAt,
    }));
  const kept = commitments
    .filter(({ contactId, status }) => contactId === contact.id && status === 'done')
    .map(({ id, text, doneAt, changedAt }): HistoryEntry => ({
      kind: 'kept',
      source: { collection: 'commitments', id },
      title: text,
      at: doneAt ?? changedAt,
    }));
  return [...mail, ...met, ...kept].sort((a, b) => b.at - a.at);
}
