import { AppError } from '@/domain/app-error';
import { addLocalDays, startOfLocalDay } from '@/domain/local-time';
import type { CalendarLogin } from '@/types/calendar-login';

import { putSecret, readSecret } from '../accounts/secrets';
import { accountsOfKind, markFailed, markSynced } from '../accounts/status';
import { derivedId, sign } from '../keys';
import type { UserScope } from '../records/user-scope';
import { downloadCalendar } from './download';
import type { Occurrence } from './ics/read';
import type { Period } from './ics/series';
import { calendarLimits } from './limits';
import { meetingsFrom, storeMeetings } from './store';

function syncedPeriod(user: UserScope): Period {
  const dayStart = (days: number): number =>
    startOfLocalDay(addLocalDays(user.today(), days), user.profile.timezone);
  return { from: dayStart(-calendarLimits.daysBack), to: dayStart(calendarLimits.daysAhead + 1) };
}

async function takeIn(
  user: UserScope,
  accountId: string,
  { username }: CalendarLogin,
  occurrences: Occurrence[],
  period: Period,
): Promise<void> {
  const accounts = await accountsOfKind(user, 'email');
  const ownAddresses = [user.profile.email, username, ...accounts.map(({ address }) => address)];
  const meetings = meetingsFrom(
    occurrences,
    accountId,
    ownAddresses.flatMap((address) => address?.toLowerCase() ?? []),
  );
  await storeMeetings(user, accountId, meetings, period);
  await markSynced(user, accountId);
}

/** Tries the login, and only then stores it. `accountId` names an account to reconnect. */
export async function connectCalendar(
  user: UserScope,
  login: CalendarLogin,
  accountId?: string,
): Promise<{ accountId: string; meetings: number; unreadable: number }> {
  const period = syncedPeriod(user);
  const { name, occurrences, unreadable } = await downloadCalendar(user, login, period);
  const identity = sign(user.server.settings, 'calendar', `${login.url} ${login.username}`);
  const id = accountId ?? derivedId(identity);
  await user.transact(async (transaction) => {
    const calendars = await transaction.list('accounts', (all) =>
      all.where('kind', '==', 'calendar'),
    );
    const isNew = !calendars.some((calendar) => calendar.id === id);
    if (isNew && accountId) throw new AppError('errors.notFound');
    if (isNew && calendars.length >= calendarLimits.accounts)
      throw new AppError('calendar.errors.tooManyAccounts', { most: calendarLimits.accounts });
    const label = name.slice(0, 200);
    transaction.put('accounts', id, { kind: 'calendar', label, status: 'connected' });
    putSecret(user, transaction, id, login);
  });
  await takeIn(user, id, login, occurrences, period);
  return { accountId: id, meetings: occurrences.length, unreadable };
}

/** Syncs every calendar that does not wait for a reconnect. False when there is none. */
export async function syncCalendars(user: UserScope): Promise<boolean> {
  const calendars = await accountsOfKind(user, 'calendar');
  const active = calendars.filter(({ status }) => status !== 'expired');
  const period = syncedPeriod(user);
  for (const { id } of active) {
    try {
      const login = await readSecret<CalendarLogin>(user, id);
      const { occurrences } = await downloadCalendar(user, login, period);
      await takeIn(user, id, login, occurrences, period);
    } catch (error) {
      await markFailed(user, id, error);
    }
  }
  return active.length > 0;
}
