import { groupBy } from '@/domain/lists';
import type { Translate } from '@/locales';
import type { CueLine } from '@/types/cue-card';
import type { Message } from '@/types/message';

import type { Background } from './background';

const LINE_CHARACTERS = 160;
const LINES_PER_SECTION = 5;
const MOST_COMMITMENTS = 10;

export function shortened(text: string): string {
  const letters = [...text.replace(/\s+/g, ' ').trim()];
  if (letters.length <= LINE_CHARACTERS) return letters.join('');
  return `${letters.slice(0, LINE_CHARACTERS).join('').replace(/ \S*$/, '')}…`;
}

function nameOf({ contacts }: Background, contactId: string | null): string {
  return contacts.find(({ id }) => id === contactId)?.name ?? '';
}

function labelled(t: Translate, label: string, text = ''): string {
  return label && text ? t('meetings.card.labelled', { label, text }) : label || text;
}

function commitmentLines(background: Background, t: Translate): CueLine[] {
  return [...background.commitments]
    .sort((a, b) => (a.dueAt ?? Number.MAX_VALUE) - (b.dueAt ?? Number.MAX_VALUE))
    .slice(0, MOST_COMMITMENTS)
    .map(({ id, direction, contactId, text, dueAt }) => ({
      section: 'commitments',
      text: t(`meetings.card.${direction}`, { name: nameOf(background, contactId), text }),
      source: { collection: 'commitments', id },
      at: dueAt,
    }));
}

/** One line for each conversation: an open thread while mail in it is unhandled, else history. */
function mailLines({ messages }: Background, t: Translate): CueLine[] {
  const isOpen = ({ folder, state }: Message): boolean => folder === 'inbox' && state !== 'handled';
  return [...groupBy(messages, ({ threadId }) => threadId).values()].map((thread) => {
    const shown = thread.find(({ state }) => state === 'waiting') ?? thread[0];
    return {
      section: isOpen(shown) ? 'threads' : 'history',
      text: labelled(t, shown.subject, shown.snippet),
      source: { collection: 'messages', id: shown.id },
      at: shown.receivedAt,
    };
  });
}

function meetingLines({ earlierMeetings, debriefNotes }: Background, t: Translate): CueLine[] {
  return earlierMeetings.map(({ id, title, startAt, debriefNoteId }) => {
    const note = debriefNotes.find((each) => each.id === debriefNoteId);
    return {
      section: 'history',
      text: labelled(t, title, note?.body),
      source: note ? { collection: 'notes', id: note.id } : { collection: 'meetings', id },
      at: startAt,
    };
  });
}

function factLines(background: Background, t: Translate): CueLine[] {
  return background.facts
    .filter(({ subjectContactId }) => subjectContactId !== null)
    .slice(0, LINES_PER_SECTION)
    .map(({ id, subjectContactId, statement }) => {
      const name = nameOf(background, subjectContactId);
      const namesSubject = statement.includes(name.split(' ')[0] ?? name);
      return {
        section: 'facts',
        text: namesSubject ? statement : labelled(t, name, statement),
        source: { collection: 'facts', id },
        at: null,
      };
    });
}

/** The part of a cue card that code copies from records, and that stands without the model. */
export function recordLines(background: Background, t: Translate): CueLine[] {
  const dated = [...mailLines(background, t), ...meetingLines(background, t)].sort(
    (a, b) => (b.at ?? 0) - (a.at ?? 0),
  );
  const newest = [...groupBy(dated, ({ section }) => section).values()].flatMap((lines) =>
    lines.slice(0, LINES_PER_SECTION),
  );
  return [...commitmentLines(background, t), ...newest, ...factLines(background, t)]
    .map((line) => ({ ...line, text: shortened(line.text) }))
    .filter(({ text }) => text !== '');
}
