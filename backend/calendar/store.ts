import { isDeepStrictEqual } from 'node:util';

import { chunk } from '@/domain/lists';
import { pick } from '@/domain/records/edits';
import type { Meeting } from '@/types/meeting';

import { secretDocument } from '../accounts/secrets';
import { jobDocument, plannedJob } from '../jobs/store';
import { derivedId } from '../keys';
import { MEETINGS_JOB } from '../meetings/jobs';
import { pack, unpack } from '../packing';
import { SETTLE_MS } from '../records/changes';
import type { RecordTransaction } from '../records/transaction';
import type { UserScope } from '../records/user-scope';
import type { Occurrence } from './ics/read';
import type { Period } from './ics/series';
import { calendarLimits } from './limits';
import { currentLinks, type Links } from './links';

const WRITES_PER_BATCH = 400;
const MOST_REMEMBERED_BYTES = 900_000;

type SyncedMeeting = Pick<
  Meeting,
  'id' | 'accountId' | 'title' | 'location' | 'startAt' | 'endAt' | 'allDayDate' | 'attendees'
>;
type LinkedMeeting = SyncedMeeting & Pick<Meeting, 'attendeeContactIds'>;
type Write = (transaction: RecordTransaction) => void;

/** What the last whole sync left, so that the next reads only the meetings that differ from it. */
interface Remembered {
  links: Links;
  fingerprints: Record<string, string>;
}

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

/** Makes the account's meetings of a period match its calendar. */
export async function storeMeetings(
  user: UserScope,
  accountId: string,
  synced: SyncedMeeting[],
  period: Period,
): Promise<void> {
  // It is kept beside the secret, and so goes when the account is reconnected or removed.
  const secret = await secretDocument(user, accountId).get();
  const packed = secret.get('remembered') as Buffer | null | undefined;
  const before = packed && unpack<Remembered>(packed);
  const links = await currentLinks(
    user,
    synced.flatMap(({ attendees }) => attendees.map(({ email }) => email)),
    before?.links ?? { contactIds: [], cursor: secret.readTime.toMillis() - SETTLE_MS },
  );
  const meetings = linked(synced, links);
  const fingerprints = Object.fromEntries(
    meetings.map((meeting) => [meeting.id, derivedId(JSON.stringify(meeting)).slice(-8)]),
  );
  const differs = (id: string): boolean => before?.fingerprints[id] !== fingerprints[id];
  const stored = await (before
    ? user.getMany(
        'meetings',
        Object.keys({ ...before.fingerprints, ...fingerprints }).filter(differs),
      )
    : user.list('meetings', (all) => all.where('endAt', '>=', period.from)));

  const save = (writes: Write[], remembered: Buffer | null): Promise<void> =>
    user.transact(async (transaction) => {
      // Nothing comes back after a disconnect.
      await transaction.require('accounts', accountId);
      for (const write of writes) write(transaction);
      transaction.firestore.update(secret.ref, { remembered });
    });
  const changed = meetings.filter(({ id }) => differs(id));
  const own = stored.filter((meeting) => meeting.accountId === accountId);
  // Each batch forgets, so that a sync which stops midway is followed by a full comparison.
  await Promise.all(
    chunk(writesFor(changed, own, period), WRITES_PER_BATCH).map((batch) =>
      save([...batch, wakeMeetingsJob(user)], null),
    ),
  );
  const after: Remembered = { links, fingerprints };
  if (isDeepStrictEqual(before, after)) return;
  const bytes = pack(after);
  if (bytes.length <= MOST_REMEMBERED_BYTES) await save([], bytes);
}

function linked(meetings: SyncedMeeting[], links: Links): LinkedMeeting[] {
  const contactIds = new Map(links.contactIds);
  return meetings.map((meeting) => {
    const ids = meeting.attendees.flatMap(({ email }) => contactIds.get(email) ?? []);
    return { ...meeting, attendeeContactIds: [...new Set(ids)] };
  });
}

function writesFor(meetings: LinkedMeeting[], own: Meeting[], period: Period): Write[] {
  const stored = new Map(own.map((meeting) => [meeting.id, meeting]));
  const writes = meetings.flatMap((meeting): Write[] => {
    const before = stored.get(meeting.id);
    stored.delete(meeting.id);
    if (!before) return [(transaction) => transaction.put('meetings', meeting.id, meeting)];
    if (isDeepStrictEqual(pick(before, Object.keys(meeting)), meeting)) return [];
    return [(transaction) => transaction.update('meetings', meeting.id, meeting)];
  });
  for (const gone of stored.values()) {
    const tookPlace = gone.debriefId !== null || gone.endAt <= period.from;
    if (!tookPlace) writes.push((transaction) => transaction.remove('meetings', gone.id));
  }
  return writes;
}

function wakeMeetingsJob({ server, uid }: UserScope): Write {
  const job = plannedJob(uid, MEETINGS_JOB, server.now());
  return ({ firestore }) => firestore.set(jobDocument(server, uid, MEETINGS_JOB), job);
}
