import { MINUTE } from '@/constants/time';
import type { BriefType } from '@/types/brief';
import type { User } from '@/types/user';

import { addLocalDays, instantAt, localDateOf } from '../local-time';

export const HEAD_START_MS = 30 * MINUTE;
export const RETRY_GAP_MS = 10 * MINUTE;
export const MOST_ATTEMPTS = 3;

export type BriefTimes = Pick<User, 'timezone' | 'morningTime' | 'eveningTime'>;

export interface Delivery {
  date: string;
  at: number;
}

/** There is one id for each type and local day, so there can be only one such brief. */
export function briefId(type: BriefType, date: string): string {
  return `${date}-${type}`;
}

export function deliveryOn(times: BriefTimes, type: BriefType, date: string): Delivery {
  return { date, at: instantAt(date, times[`${type}Time`], times.timezone) };
}

export function nextDelivery(times: BriefTimes, type: BriefType, now: number): Delivery {
  const today = deliveryOn(times, type, localDateOf(now, times.timezone));
  return today.at >= now ? today : deliveryOn(times, type, addLocalDays(today.date, 1));
}

/** The first delivery for which the whole head start is left. */
export function firstDelivery(times: BriefTimes, type: BriefType, now: number): Delivery {
  return nextDelivery(times, type, now + HEAD_START_MS);
}

interface Change {
  before: BriefTimes;
  after: BriefTimes;
  /** The delivery that was planned, on which no work has begun. */
  planned: Delivery;
  /** The last local day that has had its brief of this type. */
  servedDate: string | null;
  now: number;
}

/** Where a planned delivery goes when the user changes its time or their time zone. */
export function movedDelivery(
  type: BriefType,
  { before, after, planned, servedDate, now }: Change,
): Delivery {
  let first = firstDelivery(after, type, now);
  if (servedDate !== null && first.date <= servedDate)
    first = deliveryOn(after, type, addLocalDays(servedDate, 1));
  if (first.date <= planned.date) return first;
  // The new time is too near or has passed, so it applies from the next day.
  if (before.timezone === after.timezone) return planned;
  // A traveller who lands after the chosen time still gets that day's brief.
  const today = localDateOf(now, after.timezone);
  const { date, at } = deliveryOn(after, type, planned.date > today ? planned.date : today);
  return { date, at: Math.max(at, now) };
}
