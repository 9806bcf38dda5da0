import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, beforeAll, expect, test, vi } from 'vitest';

import { dial } from '@/backend/dialler/dial';
import { calendarFile } from '@/dev/servers/calendar/events';
import { listen } from '@/dev/servers/listen';
import { loopbackCertificate } from '@/dev/stack/certificate';
import { startProgram } from '@/dev/stack/program';

import { createBackend } from '../support/backend';
import { agendaOf, eventOf, secondWeekMoved, weeklySeries } from '../support/calendar';

const backend = createBackend({ now: '2027-03-18T12:00Z' });
const folder = mkdtempSync(path.join(tmpdir(), 'dayward-radicale-'));
const login = { kind: 'caldav', url: '', username: 'alex', password: 'pässword' } as const;
let radicale, url;

function fileWith(name, content) {
  writeFileSync(path.join(folder, name), content);
  return path.join(folder, name);
}

async function send(method, resource, lines?) {
  const credentials = Buffer.from(`${login.username}:${login.password}`).toString('base64');
  const { status } = await dial(backend.server.addresses, {
    url: `${url}/alex/${resource}`,
    method,
    headers: { authorization: `Basic ${credentials}`, 'content-type': 'text/calendar' },
    body: lines && calendarFile(...lines),
    maxBytes: 100_000,
  });
  if (status >= 300) throw new Error(`Radicale answered ${method} with ${status}`);
}

beforeAll(async () => {
  const free = await listen(() => undefined);
  await free.stop();
  url = free.url.replace('http', 'https');
  const { cert, key } = loopbackCertificate();
  const config = `
[server]
hosts = ${new URL(url).host}
ssl = True
certificate = ${fileWith('cert.pem', cert)}
key = ${fileWith('key.pem', key)}
[auth]
type = htpasswd
htpasswd_filename = ${fileWith('users', `${login.username}:${login.password}`)}
htpasswd_encryption = plain
delay = 0
[storage]
filesystem_folder = ${folder}/collections`;
  radicale = startProgram('radicale', ['radicale', '--config', fileWith('config', config)], {});
  await vi.waitFor(() => send('MKCALENDAR', 'work/'), { timeout: 60_000, interval: 200 });
  await send('MKCALENDAR', 'home/');
  await send('MKCALENDAR', 'empty/');
  await send('PUT', 'work/weekly.ics', weeklySeries);
  await send('PUT', 'home/dinner.ics', eventOf('Dîner & <film>', 'DTSTART:20270319T180000Z'));
});

afterAll(async () => {
  await radicale?.stop();
  rmSync(folder, { recursive: true });
});

test.each([
  ['the server', '', 4],
  ['its web page', '/.web/', 4],
  ['the user', '/alex/', 4],
  ['one calendar', '/alex/home', 1],
])('finds the calendars from the address of %s', async (_, resource, meetings) => {
  const { user, api } = await backend.createUser();
  await api.calendar.connect({ login: { ...login, url: url + resource } });
  expect(await agendaOf(user)).toHaveLength(meetings);
  expect(await agendaOf(user)).toContain('03-19T18:00 Dîner & <film>');
});

test('explains a wrong password', async () => {
  const { api } = await backend.createUser();
  const attempt = api.calendar.connect({ login: { ...login, url, password: 'wrong' } });
  await expect(attempt).rejects.toThrow('calendar.errors.login');
});

test('follows a moved instance and a deleted event', async () => {
  const { user, api } = await backend.createUser();
  await api.calendar.connect({ login: { ...login, url } });
  await send('PUT', 'work/weekly.ics', [...weeklySeries, ...secondWeekMoved]);
  await send('DELETE', 'home/dinner.ics');
  await api.calendar.sync();
  expect(await agendaOf(user)).toEqual([
    '03-15T08:00 Weekly',
    '03-23T14:00 Weekly',
    '03-29T07:00 Weekly',
  ]);
});
