import { expect, test } from 'vitest';

import { countQuietContacts, quietContacts } from '@/backend/contacts/lookup';
import { DAY, HOUR, MINUTE } from '@/constants/time';

import { createBackend } from '../support/backend';

async function setUp(profile = {}) {
  const backend = createBackend();
  const { user, api } = await backend.createUser(profile);
  const { clock } = backend;
  return {
    ...backend,
    user,
    api,
    addContact: (id, days, more = {}) =>
      user.put('contacts', id, { name: id, lastInteractionAt: clock.now - days * DAY, ...more }),
    addPromise: (id, dueIn, more = {}) =>
      user.put('commitments', id, {
        direction: 'owe',
        text: id,
        dueAt: clock.now + dueIn,
        createdAt: clock.now,
        ...more,
      }),
    async alertedAfter(elapsed = 0) {
      clock.now += elapsed;
      await Promise.all([backend.runJob(user, 'alerts'), backend.runJob(user, 'alerts')]);
      return (await user.list('alerts')).map(({ subject }) => subject.id).sort();
    },
  };
}

test('drift alerts once on crossing 0.5, and again only after it fell back', async () => {
  const { user, clock, addContact, alertedAfter } = await setUp();
  await addContact('jonas', 44);
  await addContact('muted', 50, { muted: true });
  expect(await alertedAfter()).toEqual([]);
  expect(await alertedAfter(DAY)).toEqual(['jonas']);
  expect(await alertedAfter(3 * DAY)).toEqual(['jonas']);
  expect((await user.get('contacts', 'jonas')).driftScore).toBe(0.6);

  await user.update('contacts', 'jonas', { cadenceDays: 20 });
  expect(await alertedAfter()).toEqual(['jonas']);
  await user.update('contacts', 'jonas', { lastInteractionAt: clock.now });
  expect(await alertedAfter(HOUR)).toEqual(['jonas']);
  expect(await alertedAfter(30 * DAY)).toEqual(['jonas', 'jonas']);
});

test("only the user's own open promises alert, once each and not while snoozed", async () => {
  const { user, clock, addPromise, alertedAfter } = await setUp();
  await addPromise('late', -DAY);
  await addPromise('later', DAY);
  await addPromise('theirs', -DAY, { direction: 'owed' });
  await addPromise('kept', -DAY, { status: 'done' });
  await addPromise('snoozed', -DAY, { snoozedUntil: clock.now + 3 * DAY });
  expect(await alertedAfter()).toEqual(['late']);
  await user.update('commitments', 'late', { text: 'Reworded' });
  expect(await alertedAfter(2 * DAY)).toEqual(['late', 'later']);
  expect(await alertedAfter(2 * DAY)).toEqual(['late', 'later', 'snoozed']);
});

test('a check asked for by the app plans the next one for a due time that is near', async () => {
  const { api, user, clock, addPromise, runDueJobs } = await setUp();
  await addPromise('soon', 10 * MINUTE);
  await api.alerts.check();
  clock.now += 11 * MINUTE;
  await runDueJobs();
  expect(await user.list('alerts', (all) => all.where('kind', '==', 'action'))).toMatchObject([
    { body: 'soon' },
  ]);
});

test('each alert obeys its switch', async () => {
  const { addContact, addPromise, alertedAfter } = await setUp({
    alerts: { action: false, drift: false, signal: true },
  });
  await addContact('jonas', 48);
  await addPromise('late', -DAY);
  expect(await alertedAfter()).toEqual([]);
});

test('the quietest contacts are current without waiting for the job', async () => {
  const { user, addContact } = await setUp();
  await Promise.all([
    addContact('a', 33),
    addContact('b', 90),
    addContact('c', 48),
    addContact('d', 3),
    addContact('e', 90, { muted: true }),
  ]);
  expect((await quietContacts(user, 2)).map(({ id }) => id)).toEqual(['b', 'c']);
  expect(await countQuietContacts(user)).toBe(3);
});

test('an alert goes after 90 days, and does not come back', async () => {
  const { addContact, alertedAfter } = await setUp();
  await addContact('jonas', 50);
  expect(await alertedAfter()).toEqual(['jonas']);
  expect(await alertedAfter(89 * DAY)).toEqual(['jonas']);
  expect(await alertedAfter(2 * DAY)).toEqual([]);
});
