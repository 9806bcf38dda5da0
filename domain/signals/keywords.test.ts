import { expect, test } from 'vitest';

import { feedAddress } from './feed-address';
import { keywordMatcher, splitKeywords } from './keywords';

test.each([
  ['energy', 'ENERGY prices', true],
  ['energy', 'Synergy talks', false],
  ['energie', "Le prix de l'Énergie", true],
  ['interest rates', 'Interest-rates stay', true],
  ['interest rates', 'Rates of interest', false],
  ['Straße', 'Die STRASSE', true],
  ['US sanctions', 'New U.S. sanctions', true],
  ['u.s.', 'US-China talks', true],
  ['C++', 'A guide to C', false],
  ['C++', 'A guide to C++.', true],
  ['能源', '中国能源政策', true],
  ['нефть', 'Нефть дорожает', true],
  ['.*', 'Anything', false],
])('"%s" in "%s" is %s', (keyword, text, expected) => {
  expect(keywordMatcher([keyword])(text)).toBe(expected);
});

test('typed keywords are split, tidied and kept once', () => {
  expect(splitKeywords(' energy,, "interest  rates"; Energy\n-')).toEqual([
    'energy',
    'interest rates',
  ]);
});

test.each([
  [' example.com/feed ', 'https://example.com/feed'],
  ['example.com:8080', 'https://example.com:8080'],
  ['feed://example.com/rss', 'https://example.com/rss'],
  ['feed:http://example.com/rss', 'http://example.com/rss'],
  ['ftp://example.com', 'ftp://example.com'],
])('the address "%s" is read as %s', (typed, address) => {
  expect(feedAddress(typed)).toBe(address);
});
