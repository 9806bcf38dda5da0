import { expect, test } from 'vitest';

import { plainWording, spotPromises } from './spot';

test.each([
  ["I'll send the deck Friday", 'Friday'],
  ['I’ll get you the revised terms by Monday.', 'Monday'],
  ['We will definitely reply next week.', 'next week'],
  ["I can't today, but I will call you tomorrow.", 'tomorrow'],
  ["As we said on Monday, I'll call you on Thursday.", 'Thursday'],
  ["I'll send it tomorrow, does that work?", 'tomorrow'],
  ['Je vous enverrai le devis, bon week-end.', null],
  ['Ich kann Ihnen die Zahlen bis Dienstag liefern.', 'Dienstag'],
  ['Will send it tonight.', 'tonight'],
  ['Happy to send it over tomorrow.', 'tomorrow'],
  ['Sending the contract tomorrow.', 'tomorrow'],
  ['I still owe you the report.', null],
  ['The report will be with you by Tuesday.', 'Tuesday'],
  ['My team will send you the invoice on Monday.', 'Monday'],
  ['Pas de souci je vous l’envoie demain.', 'demain'],
  ['Je vous confirme ça demain.', 'demain'],
  ['Je reviens vers vous.', null],
  ['Ich melde mich in KW 4.', 'KW 4'],
  ['Wir sehen uns das morgen an.', 'morgen'],
  ['Wird erledigt.', null],
  ['Let me check with legal.', null],
  ['I can translate the annex by Tuesday.', 'Tuesday'],
  ["You'll have the figures by 15 January.", '15 January'],
  ["I'll ask Dr. Meier on Tuesday.", 'Tuesday'],
  ['Je vous enverrai le budget signé d’ici vendredi.', 'vendredi'],
  ['Je te l’envoie demain.', 'demain'],
  ['Nous allons vérifier les chiffres.', null],
  ['Pas de souci, je m’en occupe.', null],
  ['Je ne manquerai pas de vous prévenir.', null],
  ['Je reviens vers vous lundi.', 'lundi'],
  ['Ich schicke Ihnen den Vertrag bis 15.1. zu.', '15.1.'],
  ['Den Bericht liefern wir bis zum 15. Januar.', '15. Januar'],
  ['Ich werde das Angebot prüfen.', null],
  ['Guten Morgen, ich kümmere mich darum.', null],
  ['Kein Problem, ich melde mich nächste Woche.', 'nächste Woche'],
  ['Sie erhalten die Unterlagen morgen.', 'morgen'],
])('"%s" is a promise', (sentence, duePhrase) => {
  expect(spotPromises(sentence)).toEqual([{ sentence, duePhrase }]);
});

test.each([
  "I won't send the deck Friday.",
  'I will definitely not sign this.',
  "I don't think I'll finish by Friday.",
  "Do you think I'll get it on Friday?",
  'I sent the deck on Friday.',
  "I'll be out of the office next week.",
  "We'll need the figures by Monday.",
  'Let me know by Friday.',
  'I can certainly understand that.',
  'Tell me if I can help.',
  'The ticket is on Jira since Monday.',
  'Will you send it on Friday',
  'He said "I will pay on Monday".',
  "> I'll send the deck Friday.",
  'Je ne pourrai pas vous l’envoyer demain.',
  'Je vous ai envoyé le budget lundi.',
  'Est-ce que je vous l’enverrai demain ?',
  'Je serai absente vendredi.',
  'Nous espérons vous voir demain.',
  'Je reviens vers vous au sujet du budget.',
  'Je vous envoie ci-joint le programme pour demain.',
  'Je vais bien.',
  "I'm going to Paris on Monday.",
  'We are going to the conference next week.',
  "I'll be working from home tomorrow.",
  'I will have limited access to email.',
  'Je vous rappelle que la réunion a lieu demain.',
  'Nous rencontrons un problème.',
  'Wir sehen uns am Montag.',
  'Ich mache nächste Woche Urlaub.',
  'Ich schreibe Ihnen wegen des Termins am Montag.',
  'Ich frage mich, ob Montag passt.',
  'Ich werde den Vertrag nicht unterschreiben.',
  'Ich habe den Vertrag am Montag geschickt.',
  'Soll ich den Vertrag morgen schicken?',
  'Anbei sende ich die Agenda für morgen.',
  'Ich werde morgen im Urlaub sein.',
  'Wir werden oft danach gefragt.',
])('"%s" is no promise', (sentence) => {
  expect(spotPromises(sentence)).toEqual([]);
});

test('a wrapped mail gives whole sentences, without its greeting', () => {
  const mail = [
    'Hi Marc,',
    "Thanks for your time yesterday, it was a useful call. I'll get you the",
    'revised terms by Monday. Can you check the annex?',
    '',
    '- We will book the room',
    '- Lunch is at noon',
    'Claire',
  ].join('\r\n');
  expect(spotPromises(mail).map(({ sentence }) => plainWording(sentence))).toEqual([
    'Get you the revised terms by Monday',
    'Book the room',
  ]);
});
