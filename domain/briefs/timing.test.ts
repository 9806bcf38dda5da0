import { describe, expect, test } from 'vitest';

import { clampSpeed, nextSpeed } from './speed';
import { deliveryOn, firstDelivery, movedDelivery, nextDelivery } from './timing';

const zurich = { timezone: 'Europe/Zurich', morningTime: '07:00', eveningTime: '18:00' };
const iso = ({ date, at }) => [date, new Date(at).toISOString().slice(0, 16)];

test('the next delivery is today until its time has passed', () => {
  const at = (time) => nextDelivery(zurich, 'morning', Date.parse(`2027-01-07T${time}+01:00`)).date;
  expect([at('06:59'), at('07:01')]).toEqual(['2027-01-07', '2027-01-08']);
});

test('a first delivery needs its 30 minutes', () => {
  const at = (time) =>
    firstDelivery(zurich, 'morning', Date.parse(`2027-01-07T${time}+01:00`)).date;
  expect([at('06:30'), at('06:31')]).toEqual(['2027-01-07', '2027-01-08']);
});

describe('a change at 06:00 in Zurich', () => {
  const moved = (change, planned = '2027-01-07', servedDate = '2027-01-06') =>
    iso(
      movedDelivery('morning', {
        before: zurich,
        after: { ...zurich, ...change },
        planned: deliveryOn(zurich, 'morning', planned),
        servedDate,
        now: Date.parse('2027-01-07T05:00Z'),
      }),
    );

  test.each([
    ['30 minutes away applies today', { morningTime: '06:30' }, '2027-01-07T05:30'],
    ['29 minutes away leaves today as it was', { morningTime: '06:29' }, '2027-01-07T06:00'],
    ['that has passed leaves today as it was', { morningTime: '05:00' }, '2027-01-07T06:00'],
    [
      'to a zone where it is afternoon briefs at once',
      { timezone: 'Asia/Singapore' },
      '2027-01-07T05:00',
    ],
    [
      'to a zone where it is still yesterday waits',
      { timezone: 'America/Los_Angeles' },
      '2027-01-07T15:00',
    ],
  ])('%s', (_name, change, at) => {
    expect(moved(change)).toEqual(['2027-01-07', at]);
  });

  test('never gives a day a second brief', () => {
    expect(moved({ morningTime: '09:00' }, '2027-01-08', '2027-01-07')).toEqual([
      '2027-01-08',
      '2027-01-08T08:00',
    ]);
  });

  test("brings a new user's first brief forward to today", () => {
    expect(moved({ morningTime: '09:00' }, '2027-01-08', null)).toEqual([
      '2027-01-07',
      '2027-01-07T08:00',
    ]);
  });
});

test('speed cycles and stays within its limits', () => {
  expect([1, 1.25, 1.5, 2, 0.75].map(nextSpeed)).toEqual([1.25, 1.5, 2, 0.75, 1]);
  expect([0.1, 1.5, 16].map(clampSpeed)).toEqual([0.75, 1.5, 2]);
});
