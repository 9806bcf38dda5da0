import { addLocalDays, localDateOf } from '@/domain/local-time';

import { people } from '../../sample/people';
import { testLogin } from '../../test-login';

interface SampleEvent {
  title: string;
  /** Days from today. */
  day: number;
  /** All day without it. */
  time?: string;
  minutes?: number;
  location?: string;
  rule?: string;
  guests?: { name: string; email: string }[];
}

const { amira, jonas, priya, marc, tom } = people;
const auditor = { name: 'Lena Hartmann', email: 'lena.hartmann@example.net' };

export const ownEvents: SampleEvent[] = [
  { title: 'Audit scoping', day: -17, time: '11:00', guests: [priya] },
  { title: 'Offsite planning', day: -2, time: '15:00', guests: [amira] },
  { title: 'Term sheet call', day: -1, time: '16:00', minutes: 30, guests: [marc] },
  {
    title: 'Weekly check-in',
    day: -21,
    time: '09:00',
    minutes: 30,
    rule: 'FREQ=WEEKLY',
    guests: [tom],
  },
  { title: 'Budget review', day: 0, time: '10:30', location: 'Boardroom', guests: [amira, tom] },
  { title: 'Contract walk-through', day: 0, time: '14:00', location: 'Video call', guests: [marc] },
  { title: 'Board pack', day: 0, time: '16:30', minutes: 90 },
  { title: 'Auditor introduction', day: 1, time: '11:00', guests: [priya, auditor] },
  { title: 'Budget sign-off', day: 1, time: '15:00', location: 'Helvane Capital', guests: [amira] },
  {
    title: 'Lunch on the grid bill',
    day: 4,
    time: '12:30',
    location: 'Café Nord',
    guests: [jonas],
  },
  { title: 'Lisbon offsite', day: 12, location: 'Lisbon', guests: [amira, priya, tom] },
];

export const teamEvents: SampleEvent[] = [
  { title: 'All hands', day: 2, time: '17:00', rule: 'FREQ=WEEKLY;INTERVAL=2' },
  { title: 'Office closed', day: 8 },
];

export function calendarFile(...lines: string[]): string {
  const head = ['BEGIN:VCALENDAR', 'VERSION:2.0', 'PRODID:-//Dayward//Development//EN'];
  return [...head, ...lines, 'END:VCALENDAR', ''].join('\r\n');
}

export function uidOf({ title }: SampleEvent): string {
  return title.toLowerCase().replaceAll(' ', '-');
}

/** Dated from today, in this computer's zone. */
export function eventLines(event: SampleEvent): string[] {
  const { title, day, time, minutes = 60, location, rule, guests = [] } = event;
  const zone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  const date = addLocalDays(localDateOf(Date.now(), zone), day).replaceAll('-', '');
  const attendees = guests.length > 0 ? [testLogin, ...guests] : [];
  return [
    'BEGIN:VEVENT',
    `UID:${uidOf(event)}`,
    `DTSTAMP:${date}T000000Z`,
    `SUMMARY:${title}`,
    time ? `DTSTART;TZID=${zone}:${date}T${time.replace(':', '')}00` : `DTSTART;VALUE=DATE:${date}`,
    time ? `DURATION:PT${minutes}M` : 'DURATION:P1D',
    location ? `LOCATION:${location}` : [],
    rule ? `RRULE:${rule}` : [],
    attendees.map(({ name, email }) => `ATTENDEE;CN=${name}:mailto:${email}`),
    'END:VEVENT',
  ].flat();
}
