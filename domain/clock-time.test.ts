import { expect, test } from 'vitest';

import { parseClockTime, shiftClockTime } from './clock-time';

test.each([
  ['7', '07:00'],
  ['730', '07:30'],
  ['0730', '07:30'],
  [' 7:30 ', '07:30'],
  ['18h', '18:00'],
  ['7 h 30', '07:30'],
  ['7.30 Uhr', '07:30'],
  ['7:30 pm', '19:30'],
  ['12am', '00:00'],
  ['12 p.m.', '12:00'],
  ['24:00', null],
  ['7:60', null],
  ['13pm', null],
  ['7:3', null],
  ['soon', null],
  ['', null],
])('reads %j as %j', (typed, time) => {
  expect(parseClockTime(typed)).toBe(time);
});

test('shifts across midnight', () => {
  expect(shiftClockTime('00:05', -15)).toBe('23:50');
  expect(shiftClockTime('23:50', 15)).toBe('00:05');
});
