import { readCalendar } from '@/backend/calendar/ics/read';
import { isTimeZone } from '@/domain/local-time';

import type { InspectOptions } from '..';
import { isoTime } from '../iso-time';

export function inspect(
  bytes: Buffer,
  { from = '', to = '', zone = 'UTC' }: InspectOptions,
): object[] {
  const period = { from: Date.parse(from), to: Date.parse(to) };
  if (Number.isNaN(period.from + period.to) || !isTimeZone(zone))
    throw new Error('Usage: npm run -s inspect -- calendar FILE --from ISO --to ISO [--zone UTC]');
  const { occurrences, unreadable } = readCalendar(bytes, period, zone);
  if (unreadable > 0) console.error(`Events with unreadable dates or rules: ${unreadable}`);
  return occurrences
    .filter(({ startAt }) => startAt >= period.from)
    .sort((a, b) => a.startAt - b.startAt || Number(a.title > b.title) - Number(a.title < b.title))
    .map(({ title, startAt, allDayDate }) => ({
      title,
      startAt: isoTime(startAt),
      allDay: allDayDate !== null,
    }));
}
