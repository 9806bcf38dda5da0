import { Timestamp } from 'firebase-admin/firestore';

import { recordInteractions } from '../contacts/interactions';
import { recordOf } from '../records/read';
import type { UserScope } from '../records/user-scope';

interface Cursor {
  endedBy: number;
  changedBy: Timestamp;
}

/** Moves `lastInteractionAt` for the meetings that have ended, or were added or changed, since last time. */
export async function countPastMeetings(user: UserScope): Promise<void> {
  const now = user.server.now();
  const document = user.privateCollection('cursors').doc('pastMeetings');
  const { endedBy, changedBy } = ((await document.get()).data() as Cursor | undefined) ?? {
    endedBy: now,
    changedBy: Timestamp.fromMillis(0),
  };
  const meetings = user.collection('meetings');
  const [ended, changed] = await Promise.all([
    meetings.where('endAt', '>', endedBy).where('endAt', '<=', now).get(),
    meetings.where('changedAt', '>', changedBy).orderBy('changedAt').get(),
  ]);
  if (ended.empty && changed.empty) return;

  const interactions = [...ended.docs, ...changed.docs]
    .flatMap((snapshot) => recordOf('meetings', snapshot) ?? [])
    // All-day events with invitees are mostly absences and reminders.
    .filter(({ endAt, allDayDate }) => endAt <= now && allDayDate === null)
    .flatMap(({ attendeeContactIds, startAt }) =>
      attendeeContactIds.map((contactId) => ({ contactId, at: startAt })),
    );
  await recordInteractions(user, interactions);
  const cursor: Cursor = {
    endedBy: now,
    changedBy: (changed.docs.at(-1)?.get('changedAt') as Timestamp | undefined) ?? changedBy,
  };
  await user.transact(({ firestore }) => void firestore.set(document, cursor));
}
