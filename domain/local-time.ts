import { TZDate, tzOffset } from '@date-fns/tz';

import { DAY, MINUTE } from '@/constants/time';

function wallClock(at: number, zone: string): string {
  return new Date(at + tzOffset(zone, new Date(at)) * MINUTE).toISOString();
}

/** The date in `zone` at an instant, as YYYY-MM-DD. */
export function localDateOf(at: number, zone: string): string {
  return wallClock(at, zone).slice(0, 10);
}

/** The time of day in `zone` at an instant, as HH:MM. */
export function localTimeOf(at: number, zone: string): string {
  return wallClock(at, zone).slice(11, 16);
}

/** The instant at which clocks in `zone` show this date and time. A skipped time moves forward. */
export function instantAt(date: string, time: string, zone: string): number {
  const wall = new Date(`${date}T${time}:00Z`);
  return new TZDate(
    wall.getUTCFullYear(),
    wall.getUTCMonth(),
    wall.getUTCDate(),
    wall.getUTCHours(),
    wall.getUTCMinutes(),
    zone,
  ).getTime();
}

export function startOfLocalDay(date: string, zone: string): number {
  return instantAt(date, '00:00', zone);
}

/** When something due on a date, with no time given, runs out. */
export function endOfLocalDay(date: string, zone: string): number {
  return instantAt(date, '23:59', zone);
}

export function addLocalDays(date: string, days: number): string {
  return new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);
}

/** Whole calendar days from one instant to another, in `zone`. */
export function localDaysBetween(from: number, to: number, zone: string): number {
  return (Date.parse(localDateOf(to, zone)) - Date.parse(localDateOf(from, zone))) / DAY;
}

export function isTimeZone(zone: string): boolean {
  return !Number.isNaN(tzOffset(zone, new Date(0)));
}
