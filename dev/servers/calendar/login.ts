import type { CalendarLogin } from '@/types/calendar-login';

import { testLogin } from '../../test-login';

export const LINK_PATH = '/team.ics';

/** The dev calendar's CalDAV account. */
export function calendarLogin({ calendar }: { calendar: number }): CalendarLogin {
  const url = `https://localhost:${calendar}`;
  return { kind: 'caldav', url, username: testLogin.email, password: 'calendar-dev' };
}

/** A second calendar, published as a link. */
export function calendarLink({ calendar }: { calendar: number }): string {
  return `webcal://localhost:${calendar}${LINK_PATH}`;
}
