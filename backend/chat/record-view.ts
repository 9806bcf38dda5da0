import type { Locale } from '@/constants/locales';
import { shorten } from '@/domain/shorten';
import { isOverdue } from '@/domain/commitments';
import { isQuiet } from '@/domain/drift';
import { localDateOf, localDaysBetween, localTimeOf } from '@/domain/local-time';
import { noteText } from '@/domain/notes/plain-text';
import { watchedEvidence } from '@/domain/scenarios/evidence';

import { relevantPassages } from '../model/relevance';
import type { Found } from '../records/found';

/** What the model is told of a record. */
export interface RecordView {
  type:
    | 'commitment'
    | 'contact'
    | 'draft'
    | 'fact'
    | 'feed'
    | 'file'
    | 'mail'
    | 'meeting'
    | 'news'
    | 'note'
    | 'scenario';
  title: string;
  text?: string;
  /** The other party, or the publisher. */
  who?: string;
  direction?: 'user owes' | 'owed to user';
  status?: string;
  /** Local dates, as YYYY-MM-DD. */
  date?: string;
  time?: string;
  due?: string;
  daysSinceContact?: number;
  usualDaysBetweenContacts?: number;
  keywords?: string[];
  outcomes?: { title: string; likelihood: number }[];
  evidence?: string[];
}

export interface Viewing {
  now: number;
  zone: string;
  locale: Locale;
  /** Picks the passages of a long text. */
  question: string;
  textCharacters: number;
  nameOf: (contactId: string | null) => string | undefined;
}

/** Null for a record that the model has no use for or must not see. */
export function viewOf(found: Found, viewing: Viewing): RecordView | null {
  const view = wholeView(found, viewing);
  return (
    view && {
      ...view,
      title: shorten(view.title, 300),
      who: view.who ? shorten(view.who, 200) : undefined,
      text: view.text
        ? relevantPassages(view.text, viewing.textCharacters, viewing.question, viewing.locale)
        : undefined,
    }
  );
}

function wholeView(
  { collection, record }: Found,
  { now, zone, nameOf }: Viewing,
): RecordView | null {
  const day = (at: number | null): string | undefined =>
    at === null ? undefined : localDateOf(at, zone);

  switch (collection) {
    case 'commitments':
    case 'suggestions':
      return {
        type: 'commitment',
        title: record.text,
        direction: record.direction === 'owe' ? 'user owes' : 'owed to user',
        due: day(record.dueAt),
        ...(collection === 'suggestions'
          ? { who: record.personName, status: 'found in mail' }
          : {
              who: nameOf(record.contactId),
              status: isOverdue(record, now) ? 'overdue' : record.status,
            }),
      };
    case 'contacts':
      return {
        type: 'contact',
        title: record.name,
        text: [record.company, record.notes].filter(Boolean).join('\n'),
        status: isQuiet(record, now) ? 'quiet' : undefined,
        daysSinceContact:
          record.lastInteractionAt === null
            ? undefined
            : localDaysBetween(record.lastInteractionAt, now, zone),
        usualDaysBetweenContacts: record.cadenceDays,
      };
    case 'drafts':
      return {
        type: 'draft',
        title: record.subject,
        text: record.body,
        who: nameOf(record.contactId),
        status: record.status,
        date: day(record.createdAt),
      };
    case 'messages':
      return {
        type: 'mail',
        title: record.subject,
        text: record.text || record.snippet,
        who: record.fromName,
        status: record.folder === 'sent' ? 'sent by user' : record.state,
        date: day(record.receivedAt),
      };
    case 'meetings':
      return {
        type: 'meeting',
        title: record.title,
        text: record.location,
        who: record.attendeeContactIds.map(nameOf).filter(Boolean).join(', '),
        date: record.allDayDate ?? day(record.startAt),
        time: record.allDayDate ? undefined : localTimeOf(record.startAt, zone),
      };
    case 'facts':
      return record.markedWrong
        ? null
        : {
            type: 'fact',
            title: record.statement,
            who: nameOf(record.subjectContactId),
            status: record.userCorrected ? 'confirmed by user' : 'inferred',
          };
    case 'notes':
      return {
        type: 'note',
        title: record.title,
        text: noteText(record),
        date: day(record.updatedAt),
      };
    case 'chatMessages':
      // Files only: an old message may state a fact that the user has since withdrawn.
      return record.attachmentName === null
        ? null
        : {
            type: 'file',
            title: record.attachmentName,
            text: record.attachmentText,
            date: day(record.createdAt),
          };
    case 'signals':
      return {
        type: 'news',
        title: record.title,
        text: record.summary,
        who: record.sourceName,
        date: day(record.publishedAt),
      };
    case 'feeds':
      return {
        type: 'feed',
        title: record.title,
        keywords: record.keywords.slice(0, 10),
        status: record.paused ? 'paused' : record.error ? 'failing' : 'active',
      };
    case 'scenarios':
      return {
        type: 'scenario',
        title: record.premise,
        outcomes: record.outcomes.map(({ title, likelihood }) => ({ title, likelihood })),
        text: record.outcomes
          .map(
            ({ title, signs, risks }) =>
              `${title}. Signs: ${signs.join('; ')}. Risks: ${risks.join(' ')}`,
          )
          .join('\n'),
        evidence: watchedEvidence(record)
          .slice(0, 5)
          .map(({ title }) => shorten(title, 200)),
        date: day(record.createdAt),
      };
    default:
      return null;
  }
}
