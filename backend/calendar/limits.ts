import { MEGABYTE } from '@/constants/limits';

export const calendarLimits = {
  accounts: 10,
  /** Per CalDAV account. */
  calendars: 50,
  bytes: 25 * MEGABYTE,
  daysBack: 30,
  daysAhead: 45,
  meetings: 10_000,
  attendees: 50,
  processorMs: 10_000,
} as const;
