import type { Formatter } from '../format';

/** Adds the time of day to the words for a due date, unless it lasts all day. */
export function withDueTime(day: string, dueAt: number, format: Formatter): string {
  const time = format.time(dueAt);
  return time === '23:59' ? day : `${day}, ${time}`;
}

/** Friday 15 Jan, with the year and the time where they matter. */
export function describeDueDate(dueAt: number, now: number, format: Formatter): string {
  return withDueTime(format.weekdayDate(dueAt, now), dueAt, format);
}
