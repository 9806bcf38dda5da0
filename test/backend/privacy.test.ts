import { expect, test } from 'vitest';

import { jobs } from '@/backend/jobs/registry';
import { LEASE_MS } from '@/backend/jobs/store';
import { beginDeletion } from '@/backend/privacy/deletion';
import { DAY } from '@/constants/time';

import { createBackend } from '../support/backend';
import { createLivedInBackend } from '../support/lived-in';
import { allDocuments } from '../support/whole-database';

const confirmation = 'DELETE';

test('deleting leaves only an expiring marker, and neither a token nor a running job writes back', async () => {
  const { server, clock, user, api, apiFor, createUser } = await createLivedInBackend();
  await api.search.find({ text: 'Lisbon' });
  const { user: other } = await createUser();
  const requestCode = ({ profile }) =>
    apiFor().signIn.requestCode({ email: profile.email, locale: 'en', purpose: 'signIn' });
  await requestCode(other);
  const before = Object.keys(await allDocuments(server.db));
  await requestCode(user);
  for (const kind of ['secrets', 'audio', 'search', 'jobs'])
    expect(before.join()).toMatch(new RegExp(kind, 'i'));

  clock.now += DAY;
  const runEveryJob = () =>
    Promise.allSettled(Object.values(jobs).map((job) => job.run(user, clock.now)));
  await Promise.all([runEveryJob(), api.privacy.deleteAll({ confirmation })]);
  await runEveryJob();
  await expect(api.profile.open({ locale: 'en', timezone: 'UTC' })).rejects.toThrow();

  const marker = `deletions/${user.uid}`;
  const after = await allDocuments(server.db);
  expect(Object.keys(after).sort()).toEqual(
    [marker, ...before.filter((path) => !path.includes(user.uid))].sort(),
  );
  expect(Object.keys(after[marker])).toEqual(['expiresAt']);
  await expect(server.auth.getUser(user.uid)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
});

test('a deletion that was interrupted refuses every call, and finishes by itself', async () => {
  const { server, clock, createUser, runDueJobs } = createBackend();
  const { user, api } = await createUser();
  await user.put('notes', 'n', { kind: 'memo', body: 'Private', updatedAt: 1 });
  await beginDeletion(server, user.uid);
  await expect(api.privacy.exportPage({ collection: 'notes', after: null })).rejects.toThrow(
    'accountDeleted',
  );
  await expect(api.profile.open({ locale: 'en', timezone: 'UTC' })).rejects.toThrow(
    'accountDeleted',
  );

  clock.now += LEASE_MS;
  await runDueJobs();
  expect(Object.keys(await allDocuments(server.db))).toEqual([`deletions/${user.uid}`]);
});

test('the export pages through large records, and leaves deleted ones out', async () => {
  const { user, api } = await createBackend().createUser();
  const ids = Array.from({ length: 100 }, (_, index) => `n${index}`);
  const notes = ids.map((id) => ({ id, kind: 'memo', body: 'x'.repeat(45_000), updatedAt: 1 }));
  await user.writeEach(notes, (transaction, note) => transaction.put('notes', note.id, note));
  await user.transact((transaction) => transaction.remove('notes', 'n0'));

  const first = await api.privacy.exportPage({ collection: 'notes', after: null });
  const second = await api.privacy.exportPage({ collection: 'notes', after: first.next });
  expect(second.next).toBeNull();
  expect([...first.records, ...second.records].map(({ id }) => id)).toEqual(ids.slice(1).sort());
});
