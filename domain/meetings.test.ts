import { expect, test } from 'vitest';

import { DAY, HOUR } from '@/constants/time';
import { meetingSchema } from '@/types/meeting';

import { meetingsByDate, meetingsOn, wantsDebrief } from './meetings';

function meeting(title, start, more = {}) {
  const startAt = Date.parse(start);
  return meetingSchema.parse({ title, startAt, endAt: startAt + HOUR, ...more });
}

const meetings = [
  meeting('Dinner', '2027-01-08T01:00Z'),
  meeting('Breakfast', '2027-01-07T13:00Z'),
  meeting('Review', '2027-01-08T15:00Z'),
  meeting('Kick-off', '2027-01-04T15:00Z'),
  meeting('Call', '2027-01-05T15:00Z'),
  meeting('Fair', '2027-01-05T23:00Z', {
    allDayDate: '2027-01-06',
    endAt: Date.parse('2027-01-07T23:00Z'),
  }),
];
const titles = (list) => list.map(({ title }) => title);

test('a day holds the all-day events that cover it and the meetings that start on it locally', () => {
  expect(titles(meetingsOn(meetings, '2027-01-07', 'America/New_York'))).toEqual([
    'Fair',
    'Breakfast',
    'Dinner',
  ]);
  expect(titles(meetingsOn(meetings, '2027-01-08', 'America/New_York'))).toEqual(['Review']);
});

test('lists run from today on and from yesterday back', () => {
  const listed = (side) =>
    meetingsByDate(meetings, side, '2027-01-07', 'America/New_York').map(
      ([date, own]) => `${date} ${titles(own)}`,
    );
  expect(listed('upcoming')).toEqual(['2027-01-07 Fair,Breakfast,Dinner', '2027-01-08 Review']);
  expect(listed('past')).toEqual(['2027-01-05 Call', '2027-01-04 Kick-off']);
});

test('a debrief is offered for three days after a meeting with others', () => {
  const call = meeting('Call', '2027-01-05T15:00Z');
  const offered = [-1, 0, 3 * DAY].map((after) => wantsDebrief(call, call.endAt + after));
  expect(offered).toEqual([false, true, false]);
  for (const change of [{ debriefId: 'd' }, { debriefSkipped: true }, { accountId: 'calendar' }])
    expect(wantsDebrief({ ...call, ...change }, call.endAt)).toBe(false);
});
