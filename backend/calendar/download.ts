import { AppError } from '@/domain/app-error';
import type { CalendarLogin } from '@/types/calendar-login';

import { LoginRefused } from '../accounts/status';
import { dial } from '../dialler/dial';
import type { UserScope } from '../records/user-scope';
import { limitedEffort } from './ics/effort';
import type { CalendarContent } from './ics/read';
import type { Period } from './ics/series';
import { calendarLimits } from './limits';

async function downloadLink(user: UserScope, url: string): Promise<Buffer> {
  const { status, body } = await dial(user.server.addresses, {
    url,
    headers: { accept: 'text/calendar, */*;q=0.5' },
    maxBytes: calendarLimits.bytes,
  });
  if (status === 401) throw new LoginRefused('calendar.errors.linkNeedsLogin');
  if ([403, 404, 410].includes(status)) throw new AppError('calendar.errors.linkGone');
  if (status !== 200) throw new AppError('calendar.errors.server');
  return body;
}

async function downloadFiles(
  user: UserScope,
  login: CalendarLogin,
  period: Period,
): Promise<(Buffer | string)[]> {
  if (login.kind === 'link') return [await downloadLink(user, login.url)];
  const { CalDav } = await import('./caldav');
  return new CalDav(user.server.addresses, login).objectsIn(period);
}

export async function downloadCalendar(
  user: UserScope,
  login: CalendarLogin,
  period: Period,
): Promise<CalendarContent> {
  const [files, { readCalendar }] = await Promise.all([
    downloadFiles(user, login, period).catch((error: AppError) => {
      // An account's status holds a text key without parameters.
      throw error.code === 'errors.dial.tooLarge' ? new AppError('calendar.errors.tooMany') : error;
    }),
    import('./ics/read'),
  ]);
  const spend = limitedEffort();
  const contents = files.map((file) => readCalendar(file, period, user.profile.timezone, spend));
  const occurrences = contents.flatMap((content) => content.occurrences);
  const { hostname } = new URL(login.url);
  return {
    name: login.kind === 'link' ? contents[0]?.name || hostname : `${login.username} · ${hostname}`,
    occurrences,
    unreadable: contents.reduce((sum, { unreadable }) => sum + unreadable, 0),
  };
}
