import ICAL from 'ical.js';

import { DAY, HOUR, MINUTE, SECOND } from '@/constants/time';

import { UTC, type Zone } from './zones';

/** A date or time as a calendar wrote it. */
export interface Moment {
  /** What the clock shows, as if it were UTC. Series repeat on it, whatever the offset does. */
  wallClock: number;
  isDate: boolean;
  zone: Zone;
}

const MOMENT = /^(\d{4})-?(\d\d)-?(\d\d)(?:T(\d\d):?(\d\d):?(\d\d)?(?:\.\d+)?)?(Z)?$/i;

export function readMoment(text: string, zone: Zone): Moment {
  const [, year, month, day, hour, minute = '00', second = '00', utc] =
    MOMENT.exec(text.trim()) ?? [];
  const wallClock = Date.parse(`${year}-${month}-${day}T${hour ?? '00'}:${minute}:${second}Z`);
  if (Number.isNaN(wallClock)) throw new RangeError('Not an iCalendar date or time');
  return { wallClock, isDate: hour === undefined, zone: utc ? UTC : zone };
}

export function instantOf({ wallClock, zone }: Moment): number {
  return zone(wallClock);
}

export function midnightOf(wallClock: number): number {
  return Math.floor(wallClock / DAY) * DAY;
}

/** The day of an all-day series that a moment means. Exchange gives its local midnight in UTC. */
export function dayMeantBy({ wallClock, zone }: Moment): number {
  const mayBeMidnight = zone === UTC && wallClock % (15 * MINUTE) === 0;
  return midnightOf(mayBeMidnight ? wallClock + 12 * HOUR - 1 : wallClock);
}

export function durationOf(text: string): number {
  return ICAL.Duration.fromString(text.toUpperCase()).toSeconds() * SECOND;
}

export function timeBetween(start: Moment, end: Moment): number {
  return start.isDate ? end.wallClock - start.wallClock : instantOf(end) - instantOf(start);
}
