import { expect, test } from 'vitest';

import { asksForAnswer } from './requests';

test.each([
  ['Does Friday suit you?', true],
  ['Please send me the figures.', true],
  ['Let me\nknow by Friday.', true],
  ['Merci de me confirmer la date.', true],
  ['Bitte schicken Sie mir den Vertrag.', true],
  ['Please find the report attached. Let me know if you have any questions.', false],
  ['It is at https://example.org/report?year=2027', false],
  ['Signed.\n\n-- \nMust you print this?', false],
  ['Pourriez-vous me confirmer la date.', true],
  ['Veuillez me retourner le contrat signé.', true],
  ['Können Sie mir die Zahlen schicken.', true],
  ['How are you? Kindly confirm by Monday.', true],
  ['Hi, how are you? The deck is attached.', false],
  ['Veuillez trouver ci-joint le contrat.', false],
  ['Thanks!\n\nIf you are not the intended recipient, please contact the sender.', false],
  ['Si vous recevez ce message par erreur, merci de nous en avertir.', false],
  ['Falls Sie nicht der richtige Adressat sind, informieren Sie bitte den Absender.', false],
  ['Der Vertrag ist unterschrieben.', false],
])('%j asks for an answer: %s', (text, asks) => {
  expect(asksForAnswer({ subject: 'Re: Is it signed?', text })).toBe(asks);
});

test('a question may be in the subject alone', () => {
  expect(asksForAnswer({ subject: 'Lunch on Friday?', text: '' })).toBe(true);
});
