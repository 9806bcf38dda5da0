import { afterEach, beforeEach, expect, test } from 'vitest';

import { calendarFile } from '@/dev/servers/calendar/events';
import { startCalendarHost } from '@/dev/servers/calendar';

import { createBackend } from '../support/backend';
import { agendaOf, eventOf, secondWeekMoved, weeklySeries } from '../support/calendar';

let host, backend, user, api;
const linkTo = (url) => ({ kind: 'link', url, username: '', password: '' });
const sync = () => backend.runJob(user, 'syncCalendars');
const threeMondays = ['03-15T08:00 Weekly', '03-22T08:00 Weekly', '03-29T07:00 Weekly'];

beforeEach(async () => {
  host = await startCalendarHost();
  host.published.body = calendarFile('X-WR-CALNAME:Team', ...weeklySeries);
  backend = createBackend({ now: '2027-03-18T12:00Z' });
  ({ user, api } = await backend.createUser());
  await user.put('contacts', 'amira', { name: 'Amira Haddad', emails: ['amira@example.org'] });
});
afterEach(() => host.stop());

test('a CalDAV account becomes meetings, which follow moves and deletions', async () => {
  await host.put('weekly', weeklySeries);
  await host.put('lunch', eventOf('Lunch', 'DTSTART:20270319T110000Z'));
  const { accountId } = await api.calendar.connect({ login: host.login });
  const before = await user.list('meetings', (all) => all.orderBy('startAt'));
  expect(before.map(({ attendeeContactIds }) => attendeeContactIds.join())).toEqual([
    'amira',
    '',
    'amira',
    'amira',
  ]);
  const secret = await user.privateCollection('secrets').doc(accountId).get();
  expect(JSON.stringify([secret.data(), await user.list('accounts')])).not.toContain(
    host.login.password,
  );

  await host.put('weekly', [...weeklySeries, ...secondWeekMoved]);
  await host.put('lunch');
  await Promise.all([sync(), sync()]);
  expect(await agendaOf(user)).toEqual(threeMondays.with(1, '03-23T14:00 Weekly'));
  expect((await user.get('meetings', before[2].id)).startAt).toBe(Date.parse('2027-03-23T14:00Z'));

  await api.accounts.disconnect({ accountId });
  expect(await sync()).toBeNull();
  expect(await agendaOf(user)).toEqual([]);
});

test('a webcal link connects once, and a sync with nothing new writes no meeting', async () => {
  await api.calendar.connect({ login: linkTo(` ${host.link} `) });
  const before = await user.list('meetings');
  await api.calendar.connect({ login: linkTo(host.link.replace('webcal', 'https')) });
  backend.clock.now += 1_000;
  await sync();
  expect(await agendaOf(user)).toEqual(threeMondays);
  expect(await user.list('meetings')).toEqual(before);
  expect(await user.list('accounts')).toMatchObject([
    { label: 'Team', lastSyncAt: backend.clock.now },
  ]);
});

test('past meetings count as contact, also for a contact added later, but not declined ones', async () => {
  const withTom = 'ATTENDEE:mailto:tom@example.org';
  const declined = `ATTENDEE;PARTSTAT=DECLINED:mailto:${user.profile.email}`;
  host.published.body = calendarFile(
    ...weeklySeries,
    ...eventOf('Coffee', 'DTSTART:20270310T100000Z', withTom),
    ...eventOf('Declined', 'DTSTART:20270317T100000Z', withTom, declined),
  );
  const lastContact = async (id) => {
    await backend.runJob(user, 'prepareMeetings');
    return (await user.get('contacts', id)).lastInteractionAt;
  };
  await api.calendar.connect({ login: linkTo(host.link) });
  expect(await lastContact('amira')).toBe(Date.parse('2027-03-15T08:00Z'));

  await user.put('contacts', 'tom', { name: 'Tom', emails: ['tom@example.org'] });
  await sync();
  expect(await lastContact('tom')).toBe(Date.parse('2027-03-10T10:00Z'));

  backend.clock.now = Date.parse('2027-03-22T09:00Z');
  expect(await lastContact('amira')).toBe(Date.parse('2027-03-22T08:00Z'));
});

test('only the meetings of an address that a contact loses are written again', async () => {
  const lunch = eventOf('Lunch', 'DTSTART:20270319T110000Z');
  host.published.body = calendarFile(...weeklySeries, ...lunch);
  await api.calendar.connect({ login: linkTo(host.link) });
  const titled = (title) => user.list('meetings', (all) => all.where('title', '==', title));
  const before = await titled('Lunch');

  await user.update('contacts', 'amira', { emails: [] });
  await sync();
  expect((await titled('Weekly')).map((one) => one.attendeeContactIds)).toEqual([[], [], []]);
  expect(await titled('Lunch')).toEqual(before);

  backend.clock.now = Date.parse('2027-06-01T12:00Z');
  await sync();
  expect(await agendaOf(user)).toHaveLength(4);
});

test('a refusal is explained, and stores nothing', async () => {
  const refusal = (login) => api.calendar.connect({ login }).catch(({ message }) => message);
  expect(await refusal({ ...host.login, password: 'wrong' })).toBe('calendar.errors.login');
  expect(await refusal(linkTo(`${host.login.url}/dav/`))).toBe('calendar.errors.linkNeedsLogin');
  backend.server.addresses.certificateAuthorities = undefined;
  expect(await refusal(host.login)).toBe('errors.dial.certificate');
  backend.server.addresses.allows = () => false;
  expect(await refusal(host.login)).toBe('errors.dial.privateAddress');
  expect(await refusal(linkTo(host.link))).toBe('errors.dial.privateAddress');
  expect(await user.list('accounts')).toEqual([]);
});

test.each([
  [{ status: 503 }, 'error', 'server'],
  [{ body: '<html>Sign in</html>' }, 'error', 'notACalendar'],
  [{ body: 'BEGIN:VCALENDAR\r\nBEGIN:VEV' }, 'error', 'cutShort'],
  [{ status: 401 }, 'expired', 'linkNeedsLogin'],
])('the answer %o loses no meeting', async (fault, status, error) => {
  const { accountId } = await api.calendar.connect({ login: linkTo(host.link) });
  const healthy = { ...host.published };
  Object.assign(host.published, fault);
  await sync();
  expect(await user.list('accounts')).toMatchObject([
    { status, error: `calendar.errors.${error}` },
  ]);
  expect(await agendaOf(user)).toEqual(threeMondays);

  Object.assign(host.published, healthy);
  await (status === 'expired'
    ? api.calendar.connect({ login: linkTo(host.link), accountId })
    : sync());
  expect(await user.list('accounts')).toMatchObject([{ status: 'connected', error: null }]);
});
