import { expect, test } from 'vitest';

import { DAY, HOUR } from '@/constants/time';

import { driftAlertTime, driftOf } from './drift';

test.each([
  [-3, 0],
  [30, 0],
  [45, 0.5],
  [48, 0.6],
  [60, 1],
  [400, 1],
])('%d days on a cadence of 30 is %d all day', (days, drift) => {
  const contact = { cadenceDays: 30, lastInteractionAt: 0 };
  expect([driftOf(contact, days * DAY), driftOf(contact, days * DAY + 23 * HOUR)]).toEqual([
    drift,
    drift,
  ]);
});

test('someone never in touch has no drift', () => {
  expect(driftOf({ cadenceDays: 30, lastInteractionAt: null }, 900 * DAY)).toBe(0);
});

test.each([1, 7, 30, 365])(
  'on a cadence of %d the alert comes as drift reaches 0.5',
  (cadenceDays) => {
    const contact = { cadenceDays, lastInteractionAt: 5, muted: false };
    expect(driftOf(contact, driftAlertTime(contact) - 1)).toBeLessThan(0.5);
    expect(driftOf(contact, driftAlertTime(contact))).toBeGreaterThanOrEqual(0.5);
  },
);
