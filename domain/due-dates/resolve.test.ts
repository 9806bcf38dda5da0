import { expect, test } from 'vitest';

import { localDateOf, localTimeOf } from '../local-time';
import { findDuePhrase, resolveDueDate } from './resolve';

const FRIDAY_AFTERNOON = Date.parse('2027-01-08T15:00:00+01:00');

function resolved(phrase, writtenAt = FRIDAY_AFTERNOON, zone = 'Europe/Zurich') {
  const at = resolveDueDate(phrase, writtenAt, zone);
  return at && `${localDateOf(at, zone)} ${localTimeOf(at, zone)}`.replace(' 23:59', '');
}

const phrases = {
  '2027-01-05': ['5 Jan', '5.1.'],
  '2027-01-07': ['yesterday', 'gestern'],
  '2027-01-08': [
    'Friday',
    'vendredi',
    'bis Freitag',
    'EOD',
    'aujourd’hui',
    'heute Abend',
    'by the end of the week',
    'Ende der Woche',
    'd’ici la fin de la semaine',
    'ce matin',
    'bis Fr.',
  ],
  '2027-01-08 16:00': ['in an hour', 'in 60 Minuten'],
  '2027-01-10 03:00': ['within 36 hours', 'sous 36h'],
  '2027-01-13 14:00': ['bis Mi, 14 Uhr'],
  '2027-01-16': ['sous huitaine'],
  '2027-01-18': ['a week from Monday', 'a week on Monday', 'lundi en huit'],
  '2027-02-15': ['mid-February', 'mi-février', 'Mitte Februar'],
  '2027-03-02': ['le 02/03', 'le 02/03/2027'],
  '2027-01-08 17:00': ['by 5pm', 'heute 17 Uhr'],
  '2027-01-09': ['tomorrow', 'demain', 'morgen früh', ' Sat '],
  '2027-01-09 09:30': ['9:30', 'demain à 9h30', 'morgen um 9.30 Uhr'],
  '2027-01-10': ['après-demain', 'Übermorgen', 'the day after tomorrow', 'this weekend'],
  '2027-01-11': ['by Monday', 'next Monday', 'lundi prochain', 'Montagmorgen', 'dans 3 jours'],
  '2027-01-11 12:00': ['Monday noon', 'lundi midi'],
  '2027-01-12': ['early next week', 'Anfang nächster Woche', 'mardi après-midi'],
  '2027-01-15': [
    'bis 15.1.',
    '15.01.2027',
    '15.1.27',
    '15/1',
    '1/15',
    '2027-01-15',
    'January 15th',
    '15 janvier',
    'bis zum 15. Januar',
    'by the 15th',
    'le 15',
    'next Friday',
    'next week',
    'la semaine prochaine',
    'nächste Woche',
    'in a week',
    'a week from today',
    'bis spätestens 15.01.',
  ],
  '2027-01-22': [
    'in two weeks',
    'two weeks from now',
    'in a fortnight',
    'the week after next',
    'übernächste Woche',
    'bis Ende KW 3',
    'dans deux semaines',
    'in zwei Wochen',
    'Friday 22 January',
    'Freitag, 22.1.',
    'vendredi 22 janvier',
    'Friday the 22nd',
    'Friday 22nd',
    'vendredi 22',
    'Freitag, den 22.',
    'd’ici deux semaines',
    'sous 14 jours',
    'innerhalb von 14 Tagen',
    'within 10 business days',
  ],
  '2027-01-31': ['end of the month', 'fin du mois', 'Monatsende'],
  '2027-02-01': ['1/2', '1er février'],
  '2027-03-31': [
    'end of March',
    'fin mars',
    'Ende März',
    'end of the quarter',
    'end of Q1',
    'by March',
  ],
  '2027-03-29 09:00': ['29 March at 9am'],
  '2027-09-15': ['15 September'],
};

test.each(Object.entries(phrases).flatMap(([date, all]) => all.map((phrase) => [phrase, date])))(
  '"%s", written on Friday 8 January at 15:00, is %s',
  (phrase, date) => expect(resolved(phrase)).toBe(date),
);

test.each([
  '',
  'soon',
  'Guten Morgen',
  'I sat down',
  '31.2.',
  'I may',
  'last Friday',
  'for two weeks',
  'two days ago',
  'version 2.1',
  'Ende Marketing',
])('"%s" names no due date', (phrase) => expect(resolved(phrase)).toBeNull());

test('a French or German writer puts the day first', () => {
  const dueAt = resolveDueDate('02/03', FRIDAY_AFTERNOON, 'UTC', 'fr');
  expect(localDateOf(dueAt, 'UTC')).toBe('2027-03-02');
});

test("days count from the writer's own date", () => {
  const at = Date.parse('2027-01-08T03:00:00Z');
  expect(resolved('tomorrow', at, 'America/Los_Angeles')).toBe('2027-01-08');
  expect(resolved('tomorrow', at, 'Pacific/Auckland')).toBe('2027-01-09');
  expect(resolved('5 January', Date.parse('2026-12-20'))).toBe('2027-01-05');
});

test.each([
  ['Guten Morgen, ich grüße Sie und schicke es übermorgen.', 'übermorgen'],
  ["I'll send Monday's notes tomorrow at 3pm.", 'tomorrow at 3pm'],
  ["I'll send the slides for the 20 January meeting by Tuesday.", 'Tuesday'],
  ["I'll pay the invoice dated 3 December next week.", 'next week'],
  ["I'll send the slides for the March 3 meeting on Tuesday.", 'Tuesday'],
  ['Je règle la facture du 3 décembre demain.', 'demain'],
  ['Je vous répondrai le 02/03.', 'le 02/03'],
  ["I'll work on 2.5 of the contract.", null],
  ["I'll have it checked by Jan.", null],
  ["I'll sit where I sat.", null],
])('the due phrase of "%s" is %s', (sentence, phrase) => {
  expect(findDuePhrase(sentence)).toBe(phrase);
});
