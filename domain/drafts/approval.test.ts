import { expect, test } from 'vitest';

import { isAddress, readAddresses } from './approval';

test.each([
  'ana@example.org, bo@example.org,',
  ' ana@example.org;bo@example.org\n',
  '"Silva, Ana" <ana@example.org>; Bo Berg <bo@example.org>',
  'ana@example.org Bo <bo@example.org>',
])('%j names two recipients', (typed) => {
  expect(readAddresses(typed)).toEqual(['ana@example.org', 'bo@example.org']);
});

test.each([
  ["o'neil+board@mail.example.org", true],
  ['jürgen@bücher.example', true],
  ['ana@example', false],
  ['ana..silva@example.org', false],
  ['ana@example.org,bo@example.org', false],
])('%s is an address: %s', (text, expected) => expect(isAddress(text)).toBe(expected));
