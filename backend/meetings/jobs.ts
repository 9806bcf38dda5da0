import { DAY, HOUR } from '@/constants/time';
import { problemOf } from '@/domain/app-error';
import { addLocalDays, instantAt, startOfLocalDay } from '@/domain/local-time';
import type { Meeting } from '@/types/meeting';

import type { Job } from '../jobs/job';
import { checkChanges } from '../records/changes';
import type { UserScope } from '../records/user-scope';
import { countPastMeetings } from './count-as-contact';
import { refreshCueCard } from './cue-card';

export const MEETINGS_JOB = 'prepareMeetings';

const MOST_CARDS_AHEAD = 30;
const CARDS_KEPT_FOR = 7 * DAY;
/** Looking for what is new costs dozens of reads a card, so it waits until the meeting is near. */
const NEAR = HOUR;
/** The job cannot sleep: a meeting added by hand is written by the app, which does not wake it. */
const IDLE_FOR = 3 * HOUR;

async function makeCards(user: UserScope, meetings: Set<Meeting>): Promise<void> {
  for (const { id } of meetings) {
    const card = await refreshCueCard(user, id).catch((error: unknown) => {
      if (problemOf(error).code !== 'errors.notFound') throw error;
    });
    // Waiting for every card's time-out would outlast the job's lease.
    if (card?.error === 'errors.model.timeout') return;
  }
}

/** Makes those cards again that cite a promise or a fact which has changed. */
async function correctCards(user: UserScope, meetings: Meeting[]): Promise<void> {
  const citing = (ids: Set<string>): Meeting[] =>
    meetings.filter(({ cueCard }) => cueCard?.lines.some(({ source }) => ids.has(source.id)));
  for (const collection of ['commitments', 'facts'] as const) {
    await checkChanges(user, collection, `cited-${collection}`, (_changed, ids) =>
      makeCards(user, new Set(citing(ids))),
    );
  }
}

/** Keeps the copy on the device small. An old card is made again when it is opened. */
function dropOldCards(user: UserScope): Promise<void> {
  const madeBy = user.server.now() - CARDS_KEPT_FOR;
  return user.transact(async (transaction) => {
    const old = await transaction.list('meetings', (all) =>
      all.where('cueCard.madeAt', '<', madeBy).limit(100),
    );
    for (const { id } of old) transaction.update('meetings', id, { cueCard: null });
  });
}

/** Counts ended meetings as contact and makes today's cards. Returns when to do so again. */
export async function prepareMeetings(user: UserScope): Promise<number> {
  const now = user.server.now();
  const { timezone, morningTime } = user.profile;
  const midnight = startOfLocalDay(addLocalDays(user.today(), 1), timezone);
  const [todays] = await Promise.all([
    user.list('meetings', (all) =>
      all
        .where('startAt', '>=', startOfLocalDay(user.today(), timezone))
        .where('startAt', '<', midnight)
        .orderBy('startAt')
        .limit(MOST_CARDS_AHEAD),
    ),
    countPastMeetings(user),
    dropOldCards(user),
  ]);
  const unfinished = todays.filter(({ endAt }) => endAt > now);
  const near = unfinished.filter(({ startAt, cueCard }) => startAt <= now + NEAR || cueCard?.error);
  await makeCards(user, new Set([...todays.filter(({ cueCard }) => !cueCard), ...near]));
  await correctCards(
    user,
    unfinished.filter((meeting) => !near.includes(meeting)),
  );

  const latest = Math.min(now + IDLE_FOR, midnight, ...unfinished.map(({ endAt }) => endAt));
  if (unfinished.length === 0) return latest;
  const beforeWaking = instantAt(user.today(), morningTime, timezone) - HOUR;
  return Math.min(Math.max(now + HOUR, beforeWaking), latest);
}

export const meetingJobs: Record<string, Job> = {
  [MEETINGS_JOB]: { firstDueAt: (user) => user.server.now() + HOUR, run: prepareMeetings },
};
