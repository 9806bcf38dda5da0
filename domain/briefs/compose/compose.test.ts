import { describe, expect, test } from 'vitest';

import { DAY, HOUR } from '@/constants/time';
import { at, counted, factsWith, record } from '@/test/support/brief-facts';

import { composeBrief } from '.';
import { mentionFinder } from '../mentions';
import { rankStories } from '../rank-stories';
import { asInfinitive } from './infinitive';
import { speakable } from './speakable';

const amira = record('contacts', 'amira', { name: 'Amira Haddad' });
const jonas = record('contacts', 'jonas', {
  name: 'Jonas Weber',
  company: 'Nordvolt Netze GmbH',
  lastInteractionAt: at('07:00') - 48 * DAY,
});
const deck = record('commitments', 'deck', {
  contactId: 'amira',
  text: 'Send the deck.',
  dueAt: at('23:59', '2027-01-05'),
});
const meeting = (title, time, attendeeContactIds = [], date = undefined) =>
  record('meetings', title, {
    title,
    startAt: at(time, date),
    endAt: at(time, date) + HOUR,
    attendeeContactIds,
  });
const account = (kind, lastSyncAt) => record('accounts', kind, { kind, lastSyncAt });
const newsOf = (...titles) => ({
  feeds: [record('feeds', 'feed', { lastSyncAt: at('06:20') })],
  stories: rankStories(
    titles.map((title) => record('signals', title, { title })),
    mentionFinder([
      [jonas.id, jonas.name, jonas.company],
      ['other', 'Al', 'Shell'],
    ]),
  ),
  isPartial: false,
});

const sectionsOf = (facts) => composeBrief(factsWith(facts)).sections.map(({ text }) => text);
const textOf = (facts) => sectionsOf(facts).join('\n');

test.each([
  ['en', 'Send the deck.', /10:30.*\n.*Amira .*to send the deck\. .*on Tuesday\./],
  ['en', 'The deck', /10:30.*\n.*Amira .*: The deck\. .*on Tuesday\./],
  ['fr', 'Envoyer le deck', /10 heures 30.*\n.*Amira.* d’envoyer le deck\. .*mardi\./],
  ['de', 'Das Deck schicken', /10 Uhr 30.*\n.*Amira.*, das Deck zu schicken\. .*am Dienstag/],
])('in %s, it opens with the meeting at which %j is overdue', (locale, promised, opening) => {
  const text = textOf({
    locale,
    contacts: [amira],
    commitments: [{ ...deck, text: promised }],
    meetings: [meeting('Stand-up', '09:00'), meeting('Budget review', '10:30', ['amira'])],
  });
  expect(text.split('\n').slice(1, 3).join('\n')).toMatch(opening);
  expect(text.match(/deck|Budget review/gi)).toHaveLength(2);
});

test('it notices a clash and a quiet contact on the calendar, but not back-to-back meetings', () => {
  const text = textOf({
    contacts: [jonas],
    quietContacts: counted([jonas]),
    meetings: [
      meeting('Board', '14:00'),
      meeting('Grid call', '14:30', ['jonas']),
      meeting('Dentist', '15:30'),
    ],
  });
  expect(text.match(/.*(clash|double-booked).*/g)).toEqual([
    'That clashes with “Grid call” at 2:30 p.m., where you meet Jonas Weber.',
  ]);
  expect(text.match(/.*48 days.*/g)).toEqual([expect.stringContaining('a chance to catch up')]);
});

test("a story that names a contact's firm comes first, and is tied to that contact", () => {
  const { sections } = composeBrief(
    factsWith({
      contacts: [jonas],
      quietContacts: counted([jonas]),
      news: newsOf('A rare shell washes up', "Nordvolt Netze's grid plan approved"),
    }),
  );
  expect(sections[1].text.split('\n')[1]).toContain('grid plan approved');
  expect(sections[2].text).toMatch(/48 days.* Nordvolt Netze GmbH, where Jonas works/);
  expect(sections[2].cues.at(-1).sources.map(({ collection }) => collection)).toEqual([
    'contacts',
    'signals',
  ]);
});

test('new evidence is told once, and its story is not told again', () => {
  const title = 'Gas storage falls';
  const evidence = [
    { sign: 'Storage', signalId: title, storyId: title, title, link: null, foundAt: at('03:00') },
  ];
  const scenarios = [record('scenarios', 'gas', { premise: 'What if gas doubles?', evidence })];
  const { sections, tells } = composeBrief(factsWith({ scenarios, news: newsOf(title) }));
  expect(sections[1].text.split('\n').slice(1)).toEqual([
    'There is new evidence for your scenario “What if gas doubles?” The latest: Gas storage falls.',
  ]);
  expect(textOf({ type: 'evening', scenarios })).toContain('new evidence');
  expect(textOf({ type: 'evening', scenarios, told: new Set(tells) })).not.toContain('evidence');
});

describe('gaps', () => {
  test('mail and a calendar that are behind are never called empty', () => {
    const tuesday = at('09:00', '2027-01-05');
    const text = textOf({ accounts: [account('email', tuesday), account('calendar', tuesday)] });
    expect(text).toContain('Your mail last synced on Tuesday');
    expect(text).toContain('Your calendar last synced on Tuesday');
    expect(text).not.toMatch(/no meetings|calm|nothing urgent|not holding anything/);
  });

  test('a feed that fails is not called quiet', () => {
    const feeds = [
      record('feeds', 'feed', { error: 'errors.dial.timeout', lastSyncAt: at('06:00') }),
    ];
    expect(sectionsOf({ news: { ...newsOf(), feeds } })[1]).toBe(
      "I couldn't update the feed Energy Wire, so I may have missed some news.",
    );
  });
});

test.each(['en', 'fr', 'de'])(
  'a quiet day in %s is short, with words in every section',
  (locale) => {
    const accounts = [account('email', at('06:25')), account('calendar', at('06:25'))];
    const sections = sectionsOf({ locale, accounts, news: newsOf() });
    expect(sections.filter(Boolean)).toHaveLength(4);
    expect(sections.join('').length).toBeLessThan(350);
  },
);

test('the evening says what got done, what slipped, what wants a debrief and how tomorrow starts', () => {
  const [dayDone] = sectionsOf({
    type: 'evening',
    now: at('18:00'),
    contacts: [amira],
    commitments: [
      { ...deck, dueAt: at('23:59') },
      record('commitments', 'nda', { text: 'Sign the NDA', status: 'done', doneAt: at('11:00') }),
    ],
    meetings: [
      meeting('Budget review', '10:30', ['amira']),
      meeting('Run', '06:15', [], '2027-01-08'),
    ],
  });
  expect(dayDone).toMatch(/Amira Haddad.*to send the deck today/);
  expect(dayDone).toMatch(/(done today|off your list): Sign the NDA/);
  expect(dayDone).toContain('I have no notes yet from “Budget review”.');
  expect(dayDone).toContain('Tomorrow starts at 6:15 a.m. with “Run”.');
});

test.each([
  ['**Read** <b>this</b> 🎉 (https://example.org/a?b=1).', 'Read this'],
  ['Write to Amira <amira@example.org>\nsoon', 'Write to Amira soon'],
  ['Review [the deck](https://example.org/deck)', 'Review the deck'],
  ['Q3 | Budget: -5% & more?', 'Q3, Budget: -5% & more?'],
  ['A sentence that goes on for much too long to be read', 'A sentence that goes on for much too'],
])('%j is spoken as %j', (written, spoken) => {
  expect(speakable(written, 40)).toBe(spoken);
});

test.each([
  ['en', 'Review the terms', 'to review the terms'],
  ['en', 'Review of the terms', ''],
  ['en', 'Get you my notes', ''],
  ['fr', 'Réserver la salle', 'de réserver la salle'],
  ['fr', 'Dossier du conseil', ''],
  ['de', 'Priya den Prüfern vorstellen', 'Priya den Prüfern vorzustellen'],
  ['de', 'Vertrag prüfen und schicken', ''],
  ['de', 'Die neuen Zahlen', ''],
])('in %s, %j is woven in as %j', (locale, text, woven) => {
  expect(asInfinitive(text, locale)).toBe(woven);
});

test("names and titles from an office's mail are said as a person would", () => {
  const mail = { fromName: 'Roth, Eva (Sales)', subject: 'RE: [EXT] Figures', receivedAt: 0 };
  const text = textOf({
    contacts: [{ ...amira, name: 'Haddad, Amira' }],
    meetings: [meeting('FW: Helvane <> Nordvolt', '10:30', ['amira'])],
    waitingMail: counted([record('messages', 'mail', mail)]),
  });
  expect(text).toMatch(/Eva Roth [^(]*“Figures”.*Amira Haddad.*“Helvane & Nordvolt”/s);
});
