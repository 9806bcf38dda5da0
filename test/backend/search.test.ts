import { setTimeout as pause } from 'node:timers/promises';

import { Firestore, Query, Transaction } from 'firebase-admin/firestore';
import { afterEach, expect, test, vi } from 'vitest';

import { SETTLE_MS } from '@/backend/records/changes';
import { catchUp } from '@/backend/search/catch-up';
import { searchMemory } from '@/backend/search/search';
import { DAY } from '@/constants/time';
import { parseQuery } from '@/domain/search/query';
import { byRank } from '@/domain/search/rank';
import { resultTypes } from '@/domain/search/sources';
import { searchDevice } from '@/lib/search/device-search';

import { createBackend } from '../support/backend';
import { createDevice } from '../support/device';

afterEach(() => vi.restoreAllMocks());

async function setUp() {
  const backend = createBackend();
  const { user, api } = await backend.createUser();
  const ids = async (text) => (await api.search.find({ text })).map(({ id }) => id);
  return { backend, user, api, ids };
}

const memo = (body, updatedAt = 1) => ({ kind: 'memo' as const, title: 'Memo', body, updatedAt });
const mail = (text, receivedAt = 1) => ({
  accountId: 'account',
  folder: 'inbox' as const,
  threadId: 'thread',
  fromEmail: 'amira@example.org',
  subject: 'Hello',
  state: 'arrived' as const,
  text,
  receivedAt,
});

/** Half say "budget" and half "review", but none says both. The other words cover the alphabet. */
function addFiller(user, from, to) {
  const numbers = Array.from({ length: to - from }, (_, n) => from + n);
  return user.writeEach(numbers, (transaction, n) => {
    const words = Array.from(
      { length: 26 },
      (_, letter) => `${(letter + 10).toString(36)}${(n * (letter + 7)) % 997}`,
    );
    const text = `${n % 2 ? 'budget' : 'review'} ${words.join(' ')}`;
    const at = Date.now() - n * 60_000;
    if (n % 3) transaction.put('messages', `filler-${n}`, mail(text, at));
    else transaction.put('notes', `filler-${n}`, memo(text, at));
  });
}

/** Documents read as Firestore bills them: a query that finds nothing costs one. */
async function costOf(work) {
  const queries = vi.spyOn(Query.prototype, 'get');
  const lookups = vi.spyOn(Firestore.prototype, 'getAll');
  const guarded = vi.spyOn(Transaction.prototype, 'get');
  const writes = vi.spyOn(Transaction.prototype, 'set');
  await work();
  const sum = (spy, count) =>
    spy.mock.settledResults.reduce((all, { value }) => all + count(value), 0);
  const cost = {
    reads:
      sum(queries, ({ size }) => size || 1) +
      sum(lookups, ({ length }) => length) +
      sum(guarded, () => 1),
    writes: writes.mock.calls.length,
  };
  vi.restoreAllMocks();
  return cost;
}

test('one query finds every type of record, and says where it matched', async () => {
  const { user, api } = await setUp();
  const chat = { pillar: 'keeper', role: 'user', createdAt: 1 } as const;
  const section = (index, text) => ({ index, title: 'Section', text, startMs: 0 });
  await user.transact((to) => {
    to.put('notes', 'memo', memo('Lisbon offsite'));
    to.put('notes', 'scribe', { ...memo('<p>Go to <b>Lis</b>bon</p>'), kind: 'scribe' });
    to.put('contacts', 'contact', { name: 'Sofia', notes: 'Lives in Lisbon' });
    to.put('commitments', 'commitment', { direction: 'owe', text: 'Book Lisbon', createdAt: 1 });
    to.put('messages', 'mail', mail('See you in Lisbon'));
    to.put('meetings', 'meeting', { title: 'Offsite', location: 'Lisbon', startAt: 1, endAt: 2 });
    to.put('chatMessages', 'conversation', { ...chat, text: 'When is Lisbon?' });
    to.put('chatMessages', 'attachment', {
      ...chat,
      text: 'Read this',
      attachmentName: 'venue.pdf',
      attachmentText: 'Rooms in Lisbon',
    });
    to.put('briefs', 'brief', {
      type: 'morning',
      date: '2026-01-05',
      status: 'ready',
      sections: [section(1, 'A free day.'), section(2, 'Rain in Lisbon.')],
      createdAt: 1,
    });
    to.put('facts', 'fact', { statement: 'Likes Lisbon', confidence: 1, createdAt: 1 });
    to.put('facts', 'wrong', {
      statement: 'Born in Lisbon',
      markedWrong: true,
      confidence: 1,
      createdAt: 1,
    });
    to.put('scenarios', 'scenario', {
      premise: 'A strike',
      horizon: 'week',
      factors: ['Lisbon'],
      outcomes: [],
      createdAt: 1,
    });
  });

  const hits = await api.search.find({ text: 'lisb' });
  expect(hits.map(({ id }) => id).sort()).toEqual(Object.keys(resultTypes).sort());
  for (const { id, type, title, snippet } of hits) {
    expect(type).toBe(id);
    expect(title + snippet).toContain('Lisbon');
  }
  expect(hits.find(({ id }) => id === 'brief').part).toBe(1);
  expect((await searchMemory(user, 'lisbon', ['contacts'])).map(({ id }) => id)).toEqual([
    'contact',
  ]);
});

test('a change is found at once and a deleted record never, before and after archiving', async () => {
  const { user, ids } = await setUp();
  await user.put('notes', 'moved', memo('Lisbon offsite'));
  await user.put('notes', 'gone', memo('Lisbon hotel'));
  await addFiller(user, 0, 1_500);
  expect((await ids('lisbon')).sort()).toEqual(['gone', 'moved']);

  await pause(SETTLE_MS);
  const { archive } = await catchUp(user);
  await user.update('notes', 'moved', { body: 'Porto offsite' });
  await user.transact((transaction) => transaction.remove('notes', 'gone'));
  await user.put('notes', 'new', memo('Lisbon flights'));
  expect([await ids('lisbon'), await ids('offsite')]).toEqual([['new'], ['moved']]);

  await addFiller(user, 1_500, 3_000);
  expect((await catchUp(user)).archive.generation).toBeGreaterThan(archive.generation);
  expect([await ids('lisbon'), await ids('offsite')]).toEqual([['new'], ['moved']]);
});

test('a query reads under 100 documents at 2,000 and at 20,000 records', async () => {
  const { backend, user, ids } = await setUp();
  await user.put('notes', 'old', memo('The budget review', Date.now() - 3 * 365 * DAY));
  for (const [from, to] of [
    [0, 2_000],
    [2_000, 20_000],
  ]) {
    await addFiller(user, from, to);
    await pause(SETTLE_MS);
    await backend.runJob(user, 'searchIndex');

    expect(await ids('budget review')).toEqual(['old']);
    for (const text of ['budget review', 'budget', 'b', 'a c e g i k m o q s u w', 'nowhere']) {
      const cost = await costOf(() => ids(text));
      expect(cost.reads).toBeGreaterThan(10);
      expect(cost.reads).toBeLessThan(100);
      expect(cost.writes).toBe(0);
    }
  }

  await user.writeEach([1, 2, 3], (to, n) => to.put('messages', `new-${n}`, mail('News')));
  const upkeep = await costOf(() => backend.runJob(user, 'searchIndex'));
  expect(upkeep.writes).toBe(1);
  expect(upkeep.reads).toBeLessThan(20);
}, 300_000);

test('the device and the server rank alike', async () => {
  const { backend, user, ids } = await setUp();
  const bodies = ['plans', 'planning', 'planspiel', 'plans again', 'no match'];
  await user.writeEach([...bodies.entries()], (to, [n, body]) => {
    to.put('notes', `body-${n}`, memo(body, n));
    to.put('notes', `title-${n}`, { ...memo('text', n), title: body });
  });
  const { records } = await createDevice(backend, user.uid);
  const onDevice = await new Promise<never[]>((resolve) =>
    searchDevice(
      records.store.getState().tables,
      parseQuery('plans', 'en'),
      (matches, isComplete) => isComplete && resolve(matches),
    ),
  );
  const order = onDevice.sort(byRank).map(({ record }) => record.id);
  expect(order).toHaveLength(8);
  expect(await ids('plans')).toEqual(order);

  await records.close();
  await addFiller(user, 0, 1_500);
  expect(await ids('plans')).toEqual(order);
});

test('indexing survives being stopped after any write, and clears old pages away', async () => {
  const { backend, user, ids } = await setUp();
  await user.put('notes', 'sought', memo('Lisbon'));
  await addFiller(user, 0, 1_500);
  const transact = user.transact.bind(user);
  for (let allowed = 0, isDone = false; !isDone; allowed++) {
    let left = allowed;
    vi.spyOn(user, 'transact').mockImplementation((work) =>
      left-- > 0 ? transact(work) : Promise.reject(new Error('stopped')),
    );
    isDone = await catchUp(user).then(Boolean, () => false);
    vi.restoreAllMocks();
  }
  expect(await ids('lisbon')).toEqual(['sought']);

  await addFiller(user, 1_500, 3_000);
  await pause(SETTLE_MS);
  await Promise.all([backend.runJob(user, 'searchIndex'), backend.runJob(user, 'searchIndex')]);
  backend.clock.now += DAY;
  await backend.runJob(user, 'searchIndex');
  const { archive } = await catchUp(user);
  const pages = await user.privateCollection('searchPages').listDocuments();
  expect(pages.filter(({ id }) => !id.startsWith(archive.id))).toEqual([]);
  expect(await ids('lisbon')).toEqual(['sought']);
});

test("empty, punctuation-only and very long queries get an answer, and never another user's", async () => {
  const { backend, user, ids } = await setUp();
  await user.put('notes', 'mine', memo('Lisbon'));
  for (const text of ['', '  ', '?!… (*)', 'x'.repeat(100_000)])
    expect(await ids(text)).toEqual([]);
  expect(await ids('Lisbon '.repeat(20_000))).toEqual(['mine']);
  expect(await (await backend.createUser()).api.search.find({ text: 'Lisbon' })).toEqual([]);
});
