import { expect, test } from 'vitest';

import { MINUTE } from '@/constants/time';

import { locksAfterAbsence } from './lock';

test.each([
  ['five minutes away', 5, 5, false],
  ['six minutes away', 6, 6, true],
  ['an hour asleep', 60, 1, true],
  ['a short sleep', 3, 1, false],
  ['an hour away, with the clock set back to hide it', 1, 60, true],
  ['any absence in which the clock was set back', -30, 1, true],
])('%s', (_name, wall, steady, locks) => {
  expect(
    locksAfterAbsence({ wall: 0, steady: 0 }, { wall: wall * MINUTE, steady: steady * MINUTE }),
  ).toBe(locks);
});
