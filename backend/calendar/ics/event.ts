import { DAY } from '@/constants/time';

import { plainText, propertiesOf, type Properties } from './content-lines';
import { durationOf, readMoment, timeBetween, type Moment } from './moments';
import type { Zone } from './zones';

export interface Participant {
  name: string;
  email: string;
  declined: boolean;
}

export interface Span {
  start: Moment;
  /** Only where it differs from the event's. */
  length?: number;
}

/** One VEVENT: a single event, a series, or a changed instance of a series. */
export class CalendarEvent {
  readonly all: Properties;

  constructor(
    component: string,
    private readonly zoneOf: (id?: string) => Zone,
  ) {
    this.all = propertiesOf(component);
  }

  text(name: string): string {
    return plainText(this.all(name)[0]?.value);
  }

  spans(name: string): Span[] {
    return this.all(name).flatMap(({ parameters, value }) =>
      (value.match(/[^,]+/g) ?? []).map((period) => {
        const zone = this.zoneOf(parameters.tzid);
        const [from = '', to] = period.split('/');
        const start = readMoment(from, zone);
        if (!to) return { start };
        const isDuration = /p/i.test(to);
        return {
          start,
          length: isDuration ? durationOf(to) : timeBetween(start, readMoment(to, zone)),
        };
      }),
    );
  }

  get start(): Moment {
    const start = this.spans('DTSTART')[0]?.start ?? this.replaces;
    if (!start) throw new RangeError('An event has no start');
    const isFlagged = /^true$/i.test(this.text('X-MICROSOFT-CDO-ALLDAYEVENT'));
    return isFlagged && start.wallClock % DAY === 0 ? { ...start, isDate: true } : start;
  }

  get length(): number {
    const [end] = this.spans('DTEND');
    if (end) return timeBetween(this.start, end.start);
    return /\d/.test(this.text('DURATION')) ? durationOf(this.text('DURATION')) : 0;
  }

  /** The start of the instance that this event stands in for. */
  get replaces(): Moment | undefined {
    return this.spans('RECURRENCE-ID')[0]?.start;
  }

  get replacesLaterOnes(): boolean {
    return this.all('RECURRENCE-ID')[0]?.parameters.range?.toUpperCase() === 'THISANDFUTURE';
  }

  get sequence(): number {
    return Number(this.text('SEQUENCE')) || 0;
  }

  get isCancelled(): boolean {
    return /^cancell?ed$/i.test(this.text('STATUS'));
  }

  /** The people, without rooms, equipment and Google's shared calendars. */
  get participants(): Participant[] {
    const people = [...this.all('ORGANIZER'), ...this.all('ATTENDEE')]
      .filter(({ parameters }) => !/^(room|resource)$/i.test(parameters.cutype ?? ''))
      .map(({ parameters, value }) => ({
        name: plainText(parameters.cn),
        email: (parameters.email ?? value.replace(/^mailto:/i, '')).toLowerCase(),
        declined: /^declined$/i.test(parameters.partstat ?? ''),
      }))
      .filter(({ email }) => /^[^\s@]{1,64}@[^\s@]{1,189}$/.test(email))
      .filter(({ email }) => !email.endsWith('calendar.google.com'));
    return [...new Map(people.map((person) => [person.email, person])).values()];
  }
}
