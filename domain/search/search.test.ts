import { expect, test } from 'vitest';

import { localeCodes } from '@/constants/locales';

import { parseQuery, queryLimits } from './query';
import { scoreOf } from './rank';
import { excerpt, locate, splitAtMatches } from './snippet';
import { termsOf } from './terms';

const score = (query, body, title = '', locale = 'en') =>
  scoreOf(parseQuery(query, locale), { title: termsOf(title), body: termsOf(body) });

test.each([
  ['lis', 'Lisbon offsite'],
  ['Zurich', 'Büro Zürich'],
  ['Zürich', 'the Zurich office'],
  ['Mueller', 'Frau Müller'],
  ['Muller', 'Frau Müller'],
  ['Müller', 'Mr Mueller'],
  ['Mueller', 'Frau Müller'.normalize('NFD')],
  ['energie', "le prix de l'énergie"],
  ['l’énergie', "L'Énergie"],
  ["l'énergie", 'une énergie propre'],
  ["Amira's budget", 'the budget from Amira'],
  ['meetings', 'One meeting.'],
  ['companies', 'a company'],
  ['Sitzungen', 'die Sitzung'],
  ['réunions', 'la réunion'],
  ['strasse', 'Lange Straße'],
  ['coeur', 'au cœur'],
  ['amira@example.org', '<Amira@Example.org>'],
  ['offsite LISBON', 'Lisbon\noffsite'],
  ['q3 2027', 'Q3/2027'],
  ['моск', 'Москва'],
])('"%s" finds "%s" in every language', (query, text) => {
  for (const locale of localeCodes) expect(score(query, text, '', locale)).toBeGreaterThan(0);
});

test.each([
  ['bon', 'Lisbon'],
  ['lisbon porto', 'Lisbon offsite'],
  ['notes', 'not today'],
  ['poet', 'pot'],
  ['.*', 'anything'],
  ['', 'anything'],
])('"%s" does not find "%s"', (query, text) => {
  expect(score(query, text)).toBe(0);
});

test('a title outranks a body, a whole word a beginning, and a beginning another form', () => {
  const scores = [
    score('plans', '', 'Plans'),
    score('plans', 'plans'),
    score('plans', 'planspiel'),
    score('plans', 'planning'),
    0,
  ];
  expect([...new Set(scores)].sort((a, b) => b - a)).toEqual(scores);
});

test('a very long query is cut, and says so', () => {
  const query = parseQuery(Array.from({ length: 50_000 }, (_, n) => `w${n}`).join(' '), 'en');
  expect(query.words).toHaveLength(queryLimits.words);
  expect(query.isCut).toBe(true);
});

test('a snippet shows the match, as it was written, from deep in a long text', () => {
  const text = `${'Filler words here. '.repeat(500)}Ask Frau Müller first. ${'More. '.repeat(99)}`;
  const query = parseQuery('mueller', 'en');
  const { part, start } = locate(query, ['elsewhere', text]);
  const [before, match, after] = splitAtMatches(query, excerpt(text, start));
  expect([part, match]).toEqual([1, 'Müller']);
  expect(before).toMatch(/^….* Ask Frau $/);
  expect(after).toMatch(/^ first\. .*More\.…$/);
});
