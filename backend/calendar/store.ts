import { isDeepStrictEqual } from 'node:util';

import { chunk } from '@/domain/lists';
import { pick } from '@/domain/records/edits';
import type { Meeting } from '@/types/meeting';

import { contactsByEmail } from '../contacts/lookup';
import { derivedId } from '../keys';
import type { RecordTransaction } from '../records/transaction';
import type { UserScope } from '../records/user-scope';
import type { Occurrence } from './ics/read';
import type { Period } from './ics/series';
import { calendarLimits } from './limits';

const WRITES_PER_BATCH = 400;

type SyncedMeeting = Pick<
  Meeting,
  'id' | 'accountId' | 'title' | 'location' | 'startAt' | 'endAt' | 'allDayDate' | 'attendees'
>;
type Write = (transaction: RecordTransaction) => void;

/** Leaves out what the user declined, and of the attendees the user and whoever declined. */
export function meetingsFrom(
  occurrences: Occurrence[],
  accountId: string,
  ownAddresses: string[],
): SyncedMeeting[] {
  const isOwn = ({ email }: { email: string }): boolean => ownAddresses.includes(email);
  const meetings = occurrences
    .filter(({ participants }) => !participants.some((each) => isOwn(each) && each.declined))
    .map(({ key, title, location, participants, ...times }) => ({
      id: derivedId(accountId, key),
      accountId,
      title: title.slice(0, 500),
      location: location.slice(0, 500),
      ...times,
      attendees: participants
        .filter((each) => !isOwn(each) && !each.declined)
        .slice(0, calendarLimits.attendees)
        .map(({ name, email }) => ({ name: name.slice(0, 200), email })),
    }));
  const distinct = new Map(meetings.map((meeting) => [meeting.id, meeting]));
  return [...distinct.values()].sort((a, b) => a.id.localeCompare(b.id));
}

/** Makes the account's meetings of a period match its calendar. False when they did already. */
export async function storeMeetings(
  user: UserScope,
  accountId: string,
  meetings: SyncedMeeting[],
  period: Period,
): Promise<boolean> {
  const emails = new Set(meetings.flatMap(({ attendees }) => attendees.map(({ email }) => email)));
  const [contacts, recent] = await Promise.all([
    contactsByEmail(user, [...emails]),
    user.list('meetings', (all) => all.where('endAt', '>=', period.from)),
  ]);
  const stored = new Map(recent.map((meeting) => [meeting.id, meeting]));

  const writes = meetings.flatMap((meeting): Write[] => {
    const contactIds = meeting.attendees.flatMap(({ email }) => contacts.get(email)?.id ?? []);
    const fields = { ...meeting, attendeeContactIds: [...new Set(contactIds)] };
    const before = stored.get(meeting.id);
    stored.delete(meeting.id);
    if (!before) return [(transaction) => transaction.put('meetings', meeting.id, fields)];
    if (isDeepStrictEqual(pick(before, Object.keys(fields)), fields)) return [];
    return [(transaction) => transaction.update('meetings', meeting.id, fields)];
  });
  for (const gone of stored.values()) {
    const tookPlace = gone.debriefId !== null || gone.endAt === period.from;
    if (gone.accountId === accountId && !tookPlace)
      writes.push((transaction) => transaction.remove('meetings', gone.id));
  }

  await Promise.all(
    chunk(writes, WRITES_PER_BATCH).map((batch) =>
      user.transact(async (transaction) => {
        // Nothing comes back after a disconnect.
        await transaction.require('accounts', accountId);
        for (const write of batch) write(transaction);
      }),
    ),
  );
  return writes.length > 0;
}
