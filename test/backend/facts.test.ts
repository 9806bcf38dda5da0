import { beforeEach, expect, test } from 'vitest';

import { mergeContacts } from '@/backend/contacts/merge';
import { factsForPrompt } from '@/backend/facts/for-prompt';
import { learnFacts } from '@/backend/facts/learn';

import { createBackend } from '../support/backend';

let user;
const source = { collection: 'messages', id: 'mail' } as const;
const learn = (statement, topic = 'other', subjectContactId = 'amira') =>
  learnFacts(user, [{ subjectContactId, topic, statement, confidence: 80 }], source);
const told = async () =>
  (await factsForPrompt(user, ['amira'])).map(({ statement }) => statement).sort();

beforeEach(async () => {
  ({ user } = await createBackend().createUser());
  await user.put('contacts', 'amira', { name: 'Amira Haddad' });
});

test('a fact is stored once, with its source, and a newer one on its topic replaces it', async () => {
  await Promise.all([
    learn('Amira lives in Paris.', 'home'),
    learn('Amira lives in Paris.', 'home'),
  ]);
  await learn('Amira has moved to Geneva.', 'home');
  await learn('Lives on the moon.', 'home', 'no/such/contact');
  await learn('Lives on the moon.', 'home', 'stranger');
  expect(await user.list('facts')).toMatchObject([
    { statement: 'Amira has moved to Geneva.', confidence: 0.8, source },
  ]);
});

test('different facts stand side by side', async () => {
  const statements = ['Amira enjoys sailing.', 'Amira enjoys tennis.', 'Amira has two daughters.'];
  for (const statement of statements) await learn(statement);
  await learn('You prefer mornings.', 'other', null);
  expect(await told()).toEqual([...statements, 'You prefer mornings.']);
});

test.each([
  [
    'an edit',
    (id) => user.update('facts', id, { statement: 'Mine.', userCorrected: true }),
    ['Mine.', 'Mine.'],
  ],
  ['a "mark wrong"', (id) => user.update('facts', id, { markedWrong: true }), []],
  ['a deletion whose tombstone has expired', (id) => user.collection('facts').doc(id).delete(), []],
])('%s holds against the same fact in other words', async (_, correct, expected) => {
  await learn('Amira works at Helvane.', 'employer');
  await learn('Amira enjoys sailing.');
  for (const { id } of await user.list('facts')) await correct(id);

  await learn('Amira works at Helvane.');
  await learn('Elle est employée par une banque.', 'employer');
  await learn('She loves sailing at weekends.');
  expect(await told()).toEqual(expected);
  const traces = await user.privateCollection('factTraces').doc('amira').get();
  expect(JSON.stringify(traces.data())).not.toMatch(/helva|sail/i);
});

test('a deletion still holds once the contact is merged into another', async () => {
  await user.put('contacts', 'twin', { name: 'Amira H.' });
  await learn('Amira enjoys sailing.', 'other', 'twin');
  const [{ id }] = await user.list('facts');
  await user.transact((transaction) => transaction.remove('facts', id));
  await mergeContacts(user, 'amira', 'twin');
  await learn('Amira enjoys sailing.');
  expect(await told()).toEqual([]);
});
