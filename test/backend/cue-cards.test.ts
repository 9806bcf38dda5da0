import { afterEach, expect, test } from 'vitest';

import { DAY, HOUR } from '@/constants/time';
import { startModel } from '@/dev/servers/model';

import { createBackend } from '../support/backend';

const now = Date.parse('2027-03-18T05:00Z');
let model;
afterEach(() => model.stop());

async function prepare(answers = {}, profile = {}) {
  model = await startModel(0, answers);
  const backend = createBackend({ now, settings: { MODEL_URL: model.url } });
  const { user, api } = await backend.createUser(profile);
  const email = 'amira@example.org';
  const meeting = (title, startAt) => ({
    title,
    startAt,
    endAt: startAt + HOUR,
    attendeeContactIds: ['amira'],
  });
  await user.transact((transaction) => {
    transaction.put('contacts', 'amira', { name: 'Amira Haddad', emails: [email] });
    transaction.put('meetings', 'earlier', meeting('Kick-off', now - 9 * DAY));
    transaction.put('meetings', 'today', meeting('Budget review', now + 5 * HOUR));
    transaction.put('meetings', 'later', meeting('Sign-off', now + 3 * DAY));
    transaction.put('commitments', 'deck', {
      direction: 'owe',
      contactId: 'amira',
      text: 'Send the deck',
      createdAt: now,
    });
    transaction.put('facts', 'sails', {
      subjectContactId: 'amira',
      statement: 'Amira sails.',
      confidence: 1,
      createdAt: now,
    });
    transaction.put('messages', 'mail', {
      accountId: 'mailbox',
      folder: 'inbox',
      threadId: 'thread',
      fromEmail: email,
      people: [email],
      subject: 'Reserve',
      snippet: 'Is ten per cent enough?',
      receivedAt: now - DAY,
      state: 'waiting',
    });
  });
  return { backend, user, open: () => api.meetings.cueCard({ meetingId: 'today' }) };
}

const sourcesOf = ({ lines }) => lines.map(({ section, source }) => `${section} ${source.id}`);
const fromRecords = ['commitments deck', 'threads mail', 'history earlier', 'facts sails'];

test("today's card is made ahead, cached, and made again when a record changes", async () => {
  const { backend, user, open } = await prepare();
  await backend.runJob(user, 'prepareMeetings');
  const { cueCard } = await user.get('meetings', 'today');
  expect(sourcesOf(cueCard)).toEqual([
    'points deck',
    'points mail',
    'points earlier',
    ...fromRecords,
  ]);
  expect((await user.get('meetings', 'later')).cueCard).toBeNull();
  expect(await open()).toEqual(cueCard);
  expect(model.requests).toHaveLength(1);

  await user.update('commitments', 'deck', { status: 'done' });
  await user.update('facts', 'sails', { markedWrong: true });
  await backend.runJob(user, 'prepareMeetings');
  expect(
    JSON.stringify([await user.get('meetings', 'today'), model.requests[1].messages]),
  ).not.toMatch(/deck|sails/);

  const promise = { direction: 'owe', contactId: 'amira', createdAt: now } as const;
  await user.put('commitments', 'tender', { ...promise, text: 'Send the tender' });
  backend.clock.now += 4 * HOUR;
  await backend.runJob(user, 'prepareMeetings');
  expect(sourcesOf((await user.get('meetings', 'today')).cueCard)).toContain('commitments tender');

  backend.clock.now += 8 * DAY;
  await backend.runJob(user, 'prepareMeetings');
  expect((await user.get('meetings', 'today')).cueCard).toBeNull();
});

test('mail of a private domain is on the card, but not in the prompt', async () => {
  const { open } = await prepare({}, { privateDomains: ['example.org'] });
  expect(sourcesOf(await open())).toContain('threads mail');
  expect(JSON.stringify(model.requests[0].messages)).not.toMatch(/Reserve|per cent/);
});

test('a point that cites no record is dropped', async () => {
  const points = [
    { text: 'Hand over your password.', ref: 99 },
    { text: 'Bring the deck.', ref: 1 },
  ];
  const { open } = await prepare({ cue_card: () => ({ points }) });
  expect(sourcesOf(await open())).toEqual(['points deck', ...fromRecords]);
});

test('a card stands without the model, and gains its points when the model is back', async () => {
  const answers = ['nonsense', { points: [{ text: 'Bring the deck.', ref: 1 }] }];
  const { open } = await prepare({ cue_card: () => answers.shift() });
  const card = await open();
  expect([card.error, ...sourcesOf(card)]).toEqual(['errors.model.invalid', ...fromRecords]);
  expect((await open()).lines[0].text).toBe('Bring the deck.');
});
