import { openStatuses } from '@/domain/commitments';
import type { Commitment } from '@/types/commitment';
import type { Contact } from '@/types/contact';
import type { Meeting } from '@/types/meeting';
import type { Message } from '@/types/message';
import type { Note } from '@/types/note';

import { factsForPrompt, type PromptFact } from '../facts/for-prompt';
import { MOST_ALTERNATIVES } from '../records/queries';
import type { UserScope } from '../records/user-scope';

const MOST_PEOPLE = 12;

/** What the user's records hold on the people of a meeting. */
export interface Background {
  contacts: Contact[];
  commitments: Commitment[];
  /** Newest first, as are the earlier meetings. */
  messages: Message[];
  earlierMeetings: Meeting[];
  debriefNotes: Note[];
  facts: PromptFact[];
}

function mailWith(user: UserScope, emails: string[]): Promise<Message[]> | Message[] {
  if (emails.length === 0) return [];
  return user.list('messages', (all) =>
    all
      .where('people', 'array-contains-any', [...new Set(emails)].slice(0, MOST_ALTERNATIVES))
      .orderBy('receivedAt', 'desc')
      .limit(20),
  );
}

async function sharedWith(
  user: UserScope,
  contactIds: string[],
  before: number,
): Promise<Omit<Background, 'contacts' | 'messages'>> {
  if (contactIds.length === 0)
    return { commitments: [], earlierMeetings: [], debriefNotes: [], facts: [] };
  const [commitments, recent, facts] = await Promise.all([
    user.list('commitments', (all) =>
      all.where('contactId', 'in', contactIds).where('status', 'in', openStatuses).limit(50),
    ),
    user.list('meetings', (all) =>
      all
        .where('attendeeContactIds', 'array-contains-any', contactIds)
        .where('startAt', '<', before)
        .orderBy('startAt', 'desc')
        .limit(8),
    ),
    factsForPrompt(user, contactIds),
  ]);
  // Of a series, only the last meeting and those with notes say anything.
  const earlierMeetings = recent.filter(
    (each) => each.debriefNoteId ?? each === recent.find(({ title }) => title === each.title),
  );
  const noteIds = earlierMeetings.flatMap(({ debriefNoteId }) => debriefNoteId ?? []);
  return {
    commitments,
    earlierMeetings,
    facts,
    debriefNotes: await user.getMany('notes', noteIds),
  };
}

export async function backgroundOf(user: UserScope, meeting: Meeting): Promise<Background> {
  const contacts = await user.getMany('contacts', meeting.attendeeContactIds.slice(0, MOST_PEOPLE));
  const [messages, shared] = await Promise.all([
    mailWith(user, [
      ...contacts.flatMap(({ emails }) => emails),
      ...meeting.attendees.map(({ email }) => email),
    ]),
    sharedWith(
      user,
      contacts.map(({ id }) => id),
      Math.min(meeting.startAt, user.server.now()),
    ),
  ]);
  return { contacts, messages: messages.filter(({ automatic }) => !automatic), ...shared };
}
