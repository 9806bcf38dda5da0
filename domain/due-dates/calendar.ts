import { addLocalDays } from '../local-time';

/** A date without a year that passed this recently is late, not next year's. */
const RECENT_DAYS = 45;

/** Months and days run over, so day 0 is the last day of the month before. */
export function dateOf(year: number, month: number, day: number): string {
  return new Date(Date.UTC(year, month - 1, day)).toISOString().slice(0, 10);
}

export function partsOf(date: string): { year: number; month: number; day: number } {
  const [year = 0, month = 0, day = 0] = date.split('-').map(Number);
  return { year, month, day };
}

/** Null for a date that the calendar lacks, such as 31 February. */
export function realDate(year: number, month: number, day: number): string | null {
  const date = dateOf(year, month, day);
  return partsOf(date).month === month && partsOf(date).day === day ? date : null;
}

export function dateWithoutYear(month: number, day: number, today: string): string | null {
  const earliest = addLocalDays(today, -RECENT_DAYS);
  const { year } = partsOf(earliest);
  const dates = [realDate(year, month, day), realDate(year + 1, month, day)];
  return dates.find((date) => date !== null && date >= earliest) ?? null;
}

/** 0 is Monday. */
export function weekdayOf(date: string): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}

/** Today, when today is that weekday. */
export function comingWeekday(weekday: number, today: string): string {
  return addLocalDays(today, (weekday - weekdayOf(today) + 7) % 7);
}

export function weekdayNextWeek(weekday: number, today: string): string {
  return addLocalDays(today, 7 - weekdayOf(today) + weekday);
}

/** A weekday of the coming ISO week with this number. */
export function weekdayOfWeek(weekday: number, week: number, today: string): string {
  const inYear = (year: number): string =>
    addLocalDays(weekdayNextWeek(weekday, dateOf(year, 1, 4)), 7 * (week - 2));
  const earliest = addLocalDays(today, -RECENT_DAYS);
  const { year } = partsOf(earliest);
  return inYear(year) >= earliest ? inYear(year) : inYear(year + 1);
}

export function addWorkingDays(today: string, count: number): string {
  const reached = Math.min(weekdayOf(today), 4) + count;
  return addLocalDays(today, Math.floor(reached / 5) * 7 + (reached % 5) - weekdayOf(today));
}

export function endOfMonth(today: string, monthsAhead = 0): string {
  const { year, month } = partsOf(today);
  return dateOf(year, month + monthsAhead + 1, 0);
}
