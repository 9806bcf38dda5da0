import pLimit from 'p-limit';
import { calendarQuery, propfind, type DAVResponse } from 'tsdav';

import { AppError } from '@/domain/app-error';
import type { CalendarLogin } from '@/types/calendar-login';

import { LoginRefused } from '../accounts/status';
import type { AddressPolicy } from '../dialler/address-policy';
import { dial, type DialResponse } from '../dialler/dial';
import type { Period } from './ics/series';
import { calendarLimits } from './limits';

type Props = NonNullable<DAVResponse['props']>;

const CALENDARS_AT_ONCE = 4;
const DISCOVERY = {
  'd:resourcetype': {},
  'd:current-user-principal': {},
  'c:calendar-home-set': {},
  'c:supported-calendar-component-set': {},
};

function textOf(element: unknown): string | undefined {
  const [first] = [element].flat();
  return typeof first === 'string' ? first : (first as { _cdata?: string } | undefined)?._cdata;
}

function holdsEvents({ resourcetype, supportedCalendarComponentSet: kinds }: Props): boolean {
  const isCalendar = 'calendar' in Object(resourcetype);
  return isCalendar && (!kinds?.comp || JSON.stringify(kinds.comp).includes('VEVENT'));
}

/** Reads a CalDAV account, with every request going through the guarded dialler. */
export class CalDav {
  /** One budget for all its calendars, since other users' work shares the memory. */
  private bytesLeft: number = calendarLimits.bytes;

  constructor(
    private readonly policy: AddressPolicy,
    private readonly login: CalendarLogin,
  ) {}

  /** The iCalendar objects that touch a period. Series come whole, since some servers ignore `expand`. */
  async objectsIn({ from, to }: Period): Promise<string[]> {
    const [start, end] = [from, to].map((at) =>
      new Date(at).toISOString().replace(/[-:]|\.\d+/g, ''),
    );
    const events = {
      _attributes: { name: 'VEVENT' },
      'time-range': { _attributes: { start, end } },
    };
    const filters = {
      'comp-filter': { _attributes: { name: 'VCALENDAR' }, 'comp-filter': events },
    };
    const props = { 'c:calendar-data': {} };
    const limit = pLimit(CALENDARS_AT_ONCE);
    const answers = await Promise.all(
      (await this.calendars()).map((url) =>
        limit(calendarQuery, { url, props, filters, depth: '1', fetch: this.fetch }).catch(
          (error) => {
            throw error instanceof AppError ? error : new AppError('calendar.errors.server');
          },
        ),
      ),
    );
    return answers.flat().flatMap((answer) => textOf(answer.props?.calendarData) ?? []);
  }

  /** The address may be that of the server, of the user on it, or of one calendar. */
  private async calendars(): Promise<string[]> {
    const { url } = this.login;
    const props = await this.propsOf(url);
    if (holdsEvents(props)) return [url];
    const home =
      (await this.homeOf(url, props)) ??
      (await this.wellKnownHome()) ??
      (await this.homeOf(new URL('/', url).href));
    if (!home) throw new AppError('calendar.errors.notCalDav');
    const members = await propfind({ url: home, props: DISCOVERY, depth: '1', fetch: this.fetch });
    const calendars = members.filter((member) => holdsEvents(member.props ?? {}));
    if (calendars.length === 0) throw new AppError('calendar.errors.noCalendars');
    if (calendars.length > calendarLimits.calendars) throw new AppError('calendar.errors.tooMany');
    return calendars.map(({ href = '' }) => new URL(href, home).href);
  }

  private async wellKnownHome(): Promise<string | undefined> {
    const wellKnown = new URL('/.well-known/caldav', this.login.url).href;
    const probe = { method: 'PROPFIND', headers: { depth: '0' } };
    // First without the password, which the dialler would drop at a redirect to another host.
    const { url } = await this.send(wellKnown, probe);
    return this.homeOf((await this.sendSignedIn(url, probe)).url);
  }

  private async homeOf(url: string, known?: Props): Promise<string | undefined> {
    const principal = textOf((known ?? (await this.propsOf(url))).currentUserPrincipal?.href);
    if (!principal) return undefined;
    const principalUrl = new URL(principal, url).href;
    const home = textOf((await this.propsOf(principalUrl)).calendarHomeSet?.href);
    return home && new URL(home, principalUrl).href;
  }

  private async propsOf(url: string): Promise<Props> {
    const [answer] = await propfind({ url, props: DISCOVERY, depth: '0', fetch: this.fetch });
    return answer?.props ?? {};
  }

  private readonly fetch: typeof fetch = async (url, request = {}) => {
    const { status, headers, body } = await this.sendSignedIn(String(url), request);
    return new Response(body.length > 0 ? new Uint8Array(body) : null, {
      status,
      headers: { 'content-type': headers['content-type'] ?? '' },
    });
  };

  private async sendSignedIn(url: string, request: RequestInit): Promise<DialResponse> {
    if (!/^https:/i.test(url)) throw new AppError('calendar.errors.unencrypted');
    const { username, password } = this.login;
    const headers = new Headers(request.headers);
    headers.set(
      'authorization',
      `Basic ${Buffer.from(`${username}:${password}`).toString('base64')}`,
    );
    const response = await this.send(url, { ...request, headers });
    if (response.status === 401) throw new LoginRefused('calendar.errors.login');
    if (response.status >= 500) throw new AppError('calendar.errors.server');
    return response;
  }

  private async send(url: string, { method, headers, body }: RequestInit): Promise<DialResponse> {
    const response = await dial(this.policy, {
      url,
      method,
      headers: Object.fromEntries(new Headers(headers)),
      body: body as string | undefined,
      maxBytes: Math.max(this.bytesLeft, 1),
    });
    this.bytesLeft -= response.body.length;
    return response;
  }
}
