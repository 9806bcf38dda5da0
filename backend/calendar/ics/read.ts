import { DAY } from '@/constants/time';
import { AppError } from '@/domain/app-error';
import { groupBy } from '@/domain/lists';

import { calendarText, componentsOf, plainText, unfold } from './content-lines';
import { limitedEffort } from './effort';
import { CalendarEvent, type Participant } from './event';
import { instantOf } from './moments';
import { instancesOf, type Instance, type Period } from './series';
import { namedZone, zoneFinder } from './zones';

export interface Occurrence {
  /** The same in every reading, also after the occurrence was moved or renamed. */
  key: string;
  title: string;
  location: string;
  startAt: number;
  endAt: number;
  allDayDate: string | null;
  participants: Participant[];
}

export interface CalendarContent {
  name: string;
  /** Those that overlap the period. */
  occurrences: Occurrence[];
  /** How many events were left out because their dates or rules cannot be read. */
  unreadable: number;
}

/** Reads iCalendar. `zone` is the user's: all-day events and times without a zone are placed in it. */
export function readCalendar(
  content: Buffer | string,
  period: Period,
  zone: string,
  spend = limitedEffort(),
): CalendarContent {
  const text = unfold(typeof content === 'string' ? content : calendarText(content));
  if (!/BEGIN:VCALENDAR/i.test(text)) throw new AppError('calendar.errors.notACalendar');
  // Reading half a calendar would cancel the meetings of its other half.
  if (!/END:VCALENDAR/i.test(text)) throw new AppError('calendar.errors.cutShort');

  const zoneOf = zoneFinder(text, zone);
  const events = [...new Set(componentsOf(text, 'VEVENT'))].map(
    (component) => new CalendarEvent(component, zoneOf),
  );
  let unreadable = 0;
  function orSkip<Item>(read: () => Item[]): Item[] {
    try {
      return read();
    } catch {
      unreadable += 1;
      return [];
    }
  }

  const identified = events.flatMap((event) => orSkip(() => [{ event, uid: uidOf(event) }]));
  const occurrences = [...groupBy(identified, ({ uid }) => uid)].flatMap(([uid, series]) => {
    const found = orSkip(() =>
      instancesOf(
        series.map(({ event }) => event),
        period,
        spend,
      ).flatMap((instance) => occurrenceIn(period, uid, instance, zone) ?? []),
    );
    spend(found.length);
    return found;
  });
  const name = plainText(/^X-WR-CALNAME[^:\n]*:(.*)/im.exec(text)?.[1]);
  return { name, occurrences, unreadable };
}

function uidOf(event: CalendarEvent): string {
  return event.text('UID') || `${event.text('DTSTART')} ${event.text('SUMMARY')}`;
}

function occurrenceIn(
  { from, to }: Period,
  uid: string,
  { key, event, start, length = event.length }: Instance,
  zone: string,
): Occurrence | null {
  const inUserZone = namedZone(zone);
  const startAt = start.isDate ? inUserZone(start.wallClock) : instantOf(start);
  const endAt = start.isDate
    ? inUserZone(start.wallClock + Math.max(1, Math.ceil(length / DAY)) * DAY)
    : startAt + Math.max(0, length);
  if (startAt >= to || (startAt < from && endAt <= from)) return null;
  return {
    key: `${uid} ${key}`,
    title: event.text('SUMMARY'),
    location: event.text('LOCATION'),
    startAt,
    endAt,
    allDayDate: start.isDate ? new Date(start.wallClock).toISOString().slice(0, 10) : null,
    participants: event.participants,
  };
}
