import type { Meeting } from '@/types/meeting';

import { recordInteractions } from '../contacts/interactions';
import { readChanges } from '../records/changes';
import { recordsOf } from '../records/read';
import type { UserScope } from '../records/user-scope';

interface Cursor {
  endedBy: number;
  changedBy: number;
}

function countEnded(user: UserScope, meetings: Meeting[], now: number): Promise<void> {
  const interactions = meetings
    // All-day events with invitees are mostly absences and reminders.
    .filter(({ endAt, allDayDate }) => endAt <= now && allDayDate === null)
    .flatMap(({ attendeeContactIds, startAt }) =>
      attendeeContactIds.map((contactId) => ({ contactId, at: startAt })),
    );
  return recordInteractions(user, interactions);
}

/** Moves `lastInteractionAt` for the meetings that have ended, or were added or changed, since last time. */
export async function countPastMeetings(user: UserScope): Promise<void> {
  const now = user.server.now();
  const document = user.privateCollection('cursors').doc('pastMeetings');
  const { endedBy = now, changedBy = 0 }: Partial<Cursor> = (await document.get()).data() ?? {};
  const [ended, reached] = await Promise.all([
    user.list('meetings', (all) => all.where('endAt', '>', endedBy).where('endAt', '<=', now)),
    readChanges(user.collection('meetings'), changedBy, (changed) =>
      countEnded(user, recordsOf('meetings', changed), now),
    ),
  ]);
  if (ended.length === 0 && reached === null) return;

  await countEnded(user, ended, now);
  const cursor: Cursor = { endedBy: now, changedBy: reached ?? changedBy };
  await user.transact(({ firestore }) => void firestore.set(document, cursor));
}
