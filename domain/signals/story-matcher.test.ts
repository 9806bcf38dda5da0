import { expect, test } from 'vitest';

import { DAY } from '@/constants/time';

import { StoryMatcher } from './story-matcher';

function areOneStory(first, second) {
  const matcher = new StoryMatcher([]);
  const place = (id, item) =>
    matcher.place({ id, source: id, page: null, countries: [], at: 0, ...item });
  return place('a', first) === place('b', second);
}

test.each([
  ['Germany fast-tracks its energy grid bill', 'Energy grid bill: Germany fast-tracks vote', true],
  ['Norway Raises Gas Export Forecast', 'Norway raises forecast for gas exports', true],
  ['La BCE baisse ses taux directeurs', 'Taux directeurs : la BCE annonce une baisse', true],
  [
    'Bundestag beschließt neues Heizungsgesetz',
    'Heizungsgesetz: Bundestag beschließt Reform',
    true,
  ],
  ['Apple reports record quarterly profit', 'Tesla reports record quarterly profit', false],
  ['Oil prices rise after supply report', 'Oil prices fall after supply report', false],
  ['M 4.8 earthquake north of Crete', 'M 5.1 earthquake north of Crete', false],
  [
    'ECB cuts rates by a quarter point - Reuters',
    'ECB cuts rates by a quarter point | BBC News',
    true,
  ],
  ['Quake displaces 1,200 in Nepal', 'Quake displaces 1200 in Nepal', true],
  ['M 4.5 earthquake north of Crete', 'M 5.4 earthquake north of Crete', false],
  ['Fed will cut rates in March', 'Fed won’t cut rates in March', false],
  ['Spain sues France over pipeline', 'France sues Spain over pipeline', false],
  ['Weekly update', 'Weekly update', false],
])('"%s" and "%s": %s', (one, other, expected) => {
  expect(areOneStory({ title: one }, { title: other })).toBe(expected);
});

test('a shared link joins any headlines', () => {
  expect(areOneStory({ title: 'One', page: 'p' }, { title: 'Another', page: 'p' })).toBe(true);
});

test('the same headline is another story on another day, in another country or from one source', () => {
  const title = 'Central bank holds interest rates';
  expect(areOneStory({ title }, { title })).toBe(true);
  expect(areOneStory({ title }, { title, at: 30 * DAY })).toBe(false);
  expect(areOneStory({ title, countries: ['CH'] }, { title, countries: ['JP'] })).toBe(false);
  expect(areOneStory({ title }, { title, source: 'a' })).toBe(false);
});
