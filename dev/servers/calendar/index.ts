import { once } from 'node:events';
import { createServer } from 'node:https';
import type { AddressInfo } from 'node:net';

import { IMAPServer } from 'imapkit';

import type { CalendarLogin } from '@/types/calendar-login';

import { loopbackCertificate } from '../../stack/certificate';
import type { Running } from '../../stack/program';
import type { LoopbackServer } from '../loopback-server';
import { calendarFile, eventLines, ownEvents, teamEvents, uidOf } from './events';
import { calendarLink, calendarLogin, LINK_PATH } from './login';

export interface CalendarHost extends Running {
  login: CalendarLogin;
  link: string;
  /** What the link answers. */
  published: { status: number; body: string };
  /** Writes an object to the CalDAV account, or deletes it when given no lines. */
  put: (name: string, lines?: string[]) => Promise<void>;
}

/** An empty CalDAV account and a calendar link, both over TLS on one port. */
export async function startCalendarHost(port = 0): Promise<CalendarHost> {
  const { username, password } = calendarLogin({ calendar: port });
  const kit = new IMAPServer({ users: { [username]: { password } }, dav: { host: '127.0.0.1' } });
  await kit.start(0, '127.0.0.1');
  const published = { status: 200, body: calendarFile() };
  const front = createServer(loopbackCertificate(), (request, response) => {
    if (request.url !== LINK_PATH) kit.davServer?.emit('request', request, response);
    else
      response.writeHead(published.status, { 'content-type': 'text/calendar' }).end(published.body);
  }).listen(port, '127.0.0.1');
  await once(front, 'listening');
  const ports = { calendar: (front.address() as AddressInfo).port };

  async function send(method: string, resource: string, lines?: string[]): Promise<void> {
    const response = await fetch(`${kit.davUrl}/dav/calendars/${username}/work/${resource}`, {
      method,
      headers: {
        authorization: `Basic ${btoa(`${username}:${password}`)}`,
        'content-type': 'text/calendar',
      },
      body: lines && calendarFile(...lines),
    });
    if (!response.ok)
      throw new Error(`The dev calendar answered ${method} with ${response.status}`);
  }

  await send('MKCALENDAR', '');
  return {
    login: calendarLogin(ports),
    link: calendarLink(ports),
    published,
    put: (name, lines) => send(lines ? 'PUT' : 'DELETE', `${name}.ics`, lines),
    async stop() {
      front.close().closeAllConnections();
      await kit.stop();
    },
  };
}

export const calendarServer: LoopbackServer = {
  settings: () => ({}),
  async start(ports) {
    const host = await startCalendarHost(ports.calendar);
    host.published.body = calendarFile('X-WR-CALNAME:Team', ...teamEvents.flatMap(eventLines));
    for (const event of ownEvents) await host.put(uidOf(event), eventLines(event));
    return host;
  },
};
