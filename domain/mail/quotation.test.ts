import { expect, test } from 'vitest';

import { withoutQuotation } from './quotation';

test.each([
  'On Mon, 4 Jan 2027 at 09:12, Jonas <jonas@example.org> wrote:\n> Old',
  'On Mon, 4 Jan 2027 at 09:12, Jonas Weber <\njonas@example.org> wrote:\n\nOld',
  'Le lun. 4 janv. 2027 à 09:12, Amira <amira@example.org> a\nécrit :\n\n> Ancien',
  'Am 04.01.2027 um 09:12 schrieb Jonas Weber:\n> Alt',
  'Jonas Weber <jonas@example.org> schrieb am Mo., 4.\nJan. 2027 um 09:12 Uhr:\n\n> Alt',
  '04.01.2027 09:12 пользователь Ivan <ivan@example.org> написал:\n> Old',
  '________________________________\nFrom: Jonas Weber\nSent: Monday\nTo: Claire\nSubject: Grid\n\nOld',
  'De : Amira\nEnvoyé : lundi 4 janvier\nÀ : Claire\nObjet : Budget\n\nAncien',
  'Jonas <jonas@example.org> hat am 04.01.2027 09:12 CET geschrieben:\n\nAlt',
  'Am Montag, 4. Januar 2027, 09:12:00 MEZ hat Jonas\n<jonas@example.org> Folgendes geschrieben:\n\nAlt',
  'Zitat von Jonas <jonas@example.org>:\n\n> Alt',
  'Jonas <jonas@example.org> writes:\n\n> Old',
  '>>> Jonas <jonas@example.org> 1/4/2027 9:12 AM >>>\nOld',
  'From: Jonas <jonas@example.org>\nDate: Monday\n\nOld',
  '-------- Original message --------From: Jonas Date: 1/4/27 Old',
  '‐‐‐‐‐‐‐ Original Message ‐‐‐‐‐‐‐\nOld',
  '-----Ursprüngliche Nachricht-----\nAlt',
  '---------- Forwarded message ---------\nOld',
])('leaves out %j', (quotation) => {
  const reply = 'The 2027 plan follows at 10:30.';
  expect(withoutQuotation(`${reply}\n\n${quotation}`)).toBe(reply);
  expect(withoutQuotation(`${reply}\n${quotation}`.replace(/\n/g, '\r\n'))).toBe(reply);
});

test('keeps answers between quoted lines', () => {
  expect(withoutQuotation('Jonas wrote:\n> When?\nMonday.\n\n> Where?\nBern.')).toBe(
    'Monday.\n\nBern.',
  );
});

test.each([
  'On Monday the board wrote:\nsell it.',
  'Your trip\nFrom: Geneva\nTo: Lisbon\n\nHave a good flight.',
  "Thanks.\n\nBest regards,\nMarc\n\nP.S. I'll call you on Friday.",
])('keeps all of %j', (text) => {
  expect(withoutQuotation(text)).toBe(text);
});
