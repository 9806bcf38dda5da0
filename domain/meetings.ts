import { DAY } from '@/constants/time';
import type { Meeting } from '@/types/meeting';

import { groupBy } from './lists';
import { addLocalDays, localDateOf, startOfLocalDay } from './local-time';

type Timed = Pick<Meeting, 'startAt' | 'endAt' | 'allDayDate'>;

const DEBRIEF_OFFERED_FOR = 3 * DAY;

/** The local date on which a meeting starts. */
export function meetingDate(meeting: Timed, zone: string): string {
  return meeting.allDayDate ?? localDateOf(meeting.startAt, zone);
}

/** The meetings of a local date: all-day events that cover it, then the others by their start. */
export function meetingsOn<Item extends Timed>(
  meetings: readonly Item[],
  date: string,
  zone: string,
): Item[] {
  const dayStart = startOfLocalDay(date, zone);
  const dayEnd = startOfLocalDay(addLocalDays(date, 1), zone);
  return meetings
    .filter(({ allDayDate, startAt, endAt }) => {
      if (allDayDate === null) return startAt >= dayStart && startAt < dayEnd;
      const days = Math.max(1, Math.round((endAt - startAt) / DAY));
      return allDayDate <= date && date < addLocalDays(allDayDate, days);
    })
    .sort(inDayOrder);
}

/** A meeting with other people that ended lately, and was neither debriefed nor skipped. */
export function wantsDebrief(meeting: Meeting, now: number): boolean {
  const isAlone =
    meeting.accountId !== null &&
    meeting.attendees.length + meeting.attendeeContactIds.length === 0;
  const isSettled = meeting.debriefId ?? meeting.debriefNoteId ?? meeting.debriefSkipped;
  if (isAlone || isSettled || meeting.allDayDate !== null) return false;
  return meeting.endAt <= now && now - meeting.endAt < DEBRIEF_OFFERED_FOR;
}

/** Meetings under their dates: from today on, or else from yesterday back. */
export function meetingsByDate<Item extends Timed>(
  meetings: readonly Item[],
  side: 'upcoming' | 'past',
  today: string,
  zone: string,
): [string, Item[]][] {
  const todays = new Set(meetingsOn(meetings, today, zone));
  const direction = side === 'upcoming' ? 1 : -1;
  let day = { date: '', endAt: -Infinity };
  // Asking the zone for a date is slow, so it is asked once a day and not once a meeting.
  const dateOf = (meeting: Item): string => {
    if (todays.has(meeting)) return today;
    if (meeting.allDayDate !== null) return meeting.allDayDate;
    if (meeting.startAt >= day.endAt) {
      const date = localDateOf(meeting.startAt, zone);
      day = { date, endAt: startOfLocalDay(addLocalDays(date, 1), zone) };
    }
    return day.date;
  };
  return [...groupBy([...meetings].sort(inDayOrder), dateOf)]
    .filter(([date]) => date >= today === (side === 'upcoming'))
    .sort(([a], [b]) => (a < b ? -direction : direction));
}

function inDayOrder(a: Timed, b: Timed): number {
  return Number(!a.allDayDate) - Number(!b.allDayDate) || a.startAt - b.startAt;
}
