import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { readCalendar } from './read';

const period = { from: Date.parse('2027-03-15'), to: Date.parse('2027-04-06') };
const event = (...lines) => ['BEGIN:VEVENT', 'UID:a', ...lines, 'END:VEVENT'];
const file = (...lines) => ['BEGIN:VCALENDAR', ...lines.flat(), 'END:VCALENDAR'].join('\r\n');
const read = (content, zone = 'UTC') => readCalendar(Buffer.from(content), period, zone);
const startsOf = (content, zone?) =>
  read(content, zone)
    .occurrences.map(({ startAt }) => new Date(startAt).toISOString().slice(5, 16))
    .sort();
const mondays = ['DTSTART;TZID=Europe/Berlin:20200106T090000', 'RRULE:FREQ=WEEKLY'];

describe('zones', () => {
  const observance = (kind, month, from, to) => [
    `BEGIN:${kind}`,
    'DTSTART:16010101T020000',
    `TZOFFSETFROM:${from}`,
    `TZOFFSETTO:${to}`,
    `RRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=${month}`,
    `END:${kind}`,
  ];
  const customZone = [
    'BEGIN:VTIMEZONE',
    'TZID:Customized Time Zone',
    ...observance('STANDARD', 10, '+0200', '+0100'),
    ...observance('DAYLIGHT', 3, '+0100', '+0200'),
    'END:VTIMEZONE',
  ];

  test.each([
    'Europe/Berlin',
    'W. Europe Standard Time',
    '"Romance Standard Time"',
    '/mozilla.org/20050126_1/Europe/Berlin',
    '"(UTC+01:00) Amsterdam, Berlin, Bern, Rom, Stockholm, Wien"',
    '(UTC+01:00) Brussels, Copenhagen, Madrid, Paris',
    'Central European Summer Time',
    'Customized Time Zone',
  ])('09:00 in %s stays 09:00 when the clocks change', (zone) => {
    const series = event(`DTSTART;TZID=${zone}:20200106T090000`, 'RRULE:FREQ=WEEKLY');
    expect(startsOf(file(customZone, series))).toEqual([
      '03-15T08:00',
      '03-22T08:00',
      '03-29T07:00',
      '04-05T07:00',
    ]);
  });

  test.each([
    ['"(UTC-05:00) Eastern Time (US & Canada)"', '03-20T13:00'],
    ['Etc/GMT+10', '03-20T19:00'],
    ['GMT+1', '03-20T08:00'],
    ['Pacific Daylight Time', '03-20T16:00'],
    ['tzone://Microsoft/Utc', '03-20T09:00'],
  ])('%s needs no definition in the file', (zone, start) => {
    const content = file(event(`DTSTART;TZID=${zone}:20270320T090000`));
    expect(startsOf(content, 'Asia/Tokyo')).toEqual([start]);
  });

  test("a time without a zone is the user's", () => {
    expect(startsOf(file(event('DTSTART:20270320T090000')), 'Asia/Tokyo')).toEqual(['03-20T00:00']);
  });

  test.each(['Pacific/Auckland', 'America/Los_Angeles'])('a date stays the date in %s', (zone) => {
    const { occurrences } = read(file(event('DTSTART;VALUE=DATE:20270320')), zone);
    expect(occurrences).toMatchObject([{ allDayDate: '2027-03-20' }]);
  });
});

describe('series', () => {
  test('instances are moved, cancelled, excluded and added', () => {
    const content = file(
      event('RECURRENCE-ID:20270322T080000Z', 'DTSTART:20270323T140000Z'),
      event(...mondays, 'EXDATE;VALUE=DATE:20270405', 'RDATE;VALUE=PERIOD:20270401T100000Z/PT2H'),
      event('RECURRENCE-ID:20270329T070000Z', 'STATUS:CANCELLED'),
      event('RECURRENCE-ID:20270503T070000Z', 'DTSTART:20270402T120000Z'),
    );
    expect(startsOf(content)).toEqual(['03-15T08:00', '03-23T14:00', '04-01T10:00', '04-02T12:00']);
  });

  test('a series on the 31st is still on the 31st after a February', () => {
    const monthly = event('DTSTART:20261231T090000Z', 'RRULE:FREQ=MONTHLY;COUNT=9');
    expect(startsOf(file(monthly))).toEqual(['03-31T09:00']);
  });

  test.each([
    ['HOURLY', 0],
    ['MINUTELY', 3],
  ])('thousands of %s series are refused, not worked out', (unit, secondsEach) => {
    let seconds = 0;
    const clock = vi.spyOn(process, 'cpuUsage');
    onTestFinished(() => clock.mockRestore());
    clock.mockImplementation(() => ({ user: 1e6 * (seconds += secondsEach), system: 0 }));
    const series = Array.from({ length: 5_000 }, (_, index) =>
      event('DTSTART:20270101T090000Z', `RRULE:FREQ=${unit}`).with(1, `UID:${index}`),
    );
    expect(() => read(file(...series))).toThrow('calendar.errors.tooMany');
  });

  test('an all-day series takes no hour from its rule', () => {
    const series = event('DTSTART;VALUE=DATE:20270330', 'RRULE:FREQ=WEEKLY;BYHOUR=9');
    expect(startsOf(file(series))).toEqual(['03-30T00:00']);
  });

  test('a moved instance keeps its key', () => {
    const keys = (...events) =>
      read(file(...events))
        .occurrences.map(({ key }) => key)
        .sort();
    const moved = event('RECURRENCE-ID:20270322T080000Z', 'DTSTART:20270323T140000Z');
    expect(keys(event(...mondays), moved)).toEqual(keys(event(...mondays)));
  });

  test('a change to this and all later instances carries forward', () => {
    const later = event(
      'RECURRENCE-ID;RANGE=THISANDFUTURE:20270329T070000Z',
      'DTSTART:20270329T090000Z',
    );
    expect(startsOf(file(event(...mondays), later)).slice(1)).toEqual([
      '03-22T08:00',
      '03-29T09:00',
      '04-05T09:00',
    ]);
  });

  test.each([
    ['FREQ=WEEKLY;UNTIL=20270322T080000Z', ['03-15T08:00', '03-22T08:00']],
    ['FREQ=WEEKLY;UNTIL=20270322T075959Z', ['03-15T08:00']],
    ['FREQ=WEEKLY;UNTIL=20270322;COUNT=-1;', ['03-15T08:00', '03-22T08:00']],
    ['FREQ=DAILY;COUNT=2627', ['03-15T08:00', '03-16T08:00']],
    ['FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1', ['03-31T07:00']],
    ['FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,FR;WKST=SU', ['03-22T08:00', '03-26T08:00', '04-05T07:00']],
    ['FREQ=YEARLY;BYMONTH=3;BYDAY=3TH', ['03-18T08:00']],
    ['FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30', []],
  ])('%s', (rule, starts) => {
    expect(startsOf(file(event(mondays[0], `RRULE:${rule}`)))).toEqual(starts);
  });
});

describe('files as they come', () => {
  const clean = file(event('DTSTART:20270320T090000Z', 'SUMMARY;LANGUAGE=fr:Café\\, thé'));
  const withinLetter = Buffer.from(clean).indexOf('é') + 1;

  test.each([
    ['bare line feeds', Buffer.from(clean.replaceAll('\r', ''))],
    ['UTF-16', Buffer.from(`\ufeff${clean}`, 'utf16le')],
    [
      'a fold within a letter',
      Buffer.concat([
        Buffer.from(clean).subarray(0, withinLetter),
        Buffer.from('\r\n '),
        Buffer.from(clean).subarray(withinLetter),
      ]),
    ],
  ])('%s', (_, bytes) => {
    expect(read(bytes).occurrences).toMatchObject([{ title: 'Café, thé' }]);
  });

  test("lists people, but no rooms and no alarm's recipients", () => {
    const invitation = event(
      'DTSTART:20270320T090000Z',
      'ORGANIZER;CN="Weber, Jonas":MAILTO:Jonas@Example.org',
      'ATTENDEE;CUTYPE=ROOM:mailto:room@example.org',
      'ATTENDEE;EMAIL=tom@example.org;PARTSTAT=DECLINED:urn:uuid:1',
      'BEGIN:VALARM',
      'ATTENDEE:mailto:alarm@example.org',
      'END:VALARM',
    );
    expect(read(file(invitation)).occurrences[0].participants).toEqual([
      { name: 'Weber, Jonas', email: 'jonas@example.org', declined: false },
      { name: '', email: 'tom@example.org', declined: true },
    ]);
  });

  test.each(['ORGANIZER;CN=Car Hire', 'ATTENDEE;CN="Ann:mailto:ann@example.org', 'LOCATION;:Bern'])(
    'the broken line %s costs no meeting',
    (line) => {
      expect(startsOf(file(event('DTSTART:20270320T090000Z', line)))).toEqual(['03-20T09:00']);
    },
  );

  test('a series of every minute is counted as unreadable', () => {
    const flood = event('DTSTART:20270101T090000Z', 'RRULE:FREQ=MINUTELY');
    expect(read(file(flood))).toMatchObject({ unreadable: 1, occurrences: [] });
  });

  test('a damaged event is counted and costs no other', () => {
    const damaged = ['BEGIN:VEVENT', 'UID:b', 'DTSTART:soon', 'END:VEVENT'];
    const content = read(file(damaged, event('DTSTART:20270320T090000Z', 'a stray line')));
    expect(content).toMatchObject({ unreadable: 1, occurrences: [{ title: '' }] });
  });

  test('a web page and half a file are refused by name', () => {
    expect(() => read('<html>Sign in</html>')).toThrow('calendar.errors.notACalendar');
    expect(() => read(clean.slice(0, -20))).toThrow('calendar.errors.cutShort');
  });
});
