import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { initializeApp } from 'firebase/app';
import {
  collection,
  collectionGroup,
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  setLogLevel,
  connectFirestoreEmulator,
  getFirestore,
  updateDoc,
} from 'firebase/firestore/lite';
import { describe, expect, test } from 'vitest';

import { collectionNames } from '@/constants/collections';
import { buildRules } from '@/dev/rules/build-rules';
import { collectionPath, tombstoneFields } from '@/domain/records/documents';
import { collections } from '@/types/records';

import { createBackend } from '../support/backend';
import { loadRules } from '../support/device';
import { emulatorPorts } from '../support/ports';
import { table } from './table';

setLogLevel('silent');

const UID = 'owner';
const { server, database } = createBackend();
await loadRules(database);

function clientOf(uid?: string) {
  const db = getFirestore(initializeApp({ projectId: database }, randomUUID()));
  connectFirestoreEmulator(db, '127.0.0.1', emulatorPorts.firestore, {
    mockUserToken: uid && { user_id: uid },
  });
  return db;
}
const owner = clientOf(UID);
const others = { stranger: clientOf('stranger'), 'signed out': clientOf() };

const isAllowed = (request) =>
  request.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );
const stamps = (path) => ({
  id: path.split('/').at(-1),
  userId: UID,
  changedAt: serverTimestamp(),
});
const newPath = (name) => `${collectionPath(UID, name)}/${name === 'users' ? UID : randomUUID()}`;
const maySet = (db, path, fields) =>
  isAllowed(setDoc(doc(db, path), { ...stamps(path), ...fields }));
const mayUpdate = (db, path, fields) =>
  isAllowed(updateDoc(doc(db, path), { ...stamps(path), ...fields }));
const mayRemove = (db, path) => maySet(db, path, tombstoneFields(Date.now(), Date.now()));

async function store(name, fields = {}) {
  const path = newPath(name);
  await server.db
    .doc(path)
    .set({ ...table[name].record, ...fields, ...stamps(path), changedAt: new Date() });
  return path;
}

async function mayCreate(db, name, fields = {}) {
  const path = newPath(name);
  await server.db.doc(path).delete();
  return maySet(db, path, { ...table[name].record, ...fields });
}

test('firestore.rules is what `npm run rules` makes of types/', () => {
  expect(readFileSync('firestore.rules', 'utf8')).toBe(buildRules());
});

describe.each(collectionNames)('%s', (name) => {
  const { edits, create = false, remove = false } = table[name];
  const serverFields = Object.keys(collections[name].schema.shape).filter(
    (field) => !(field in edits),
  );

  test('the owner reads, and creates or removes only where the table says so', async () => {
    const path = await store(name);
    expect({
      read: await isAllowed(getDoc(doc(owner, path))),
      list: await isAllowed(getDocs(collection(owner, collectionPath(UID, name)))),
      erase: await isAllowed(deleteDoc(doc(owner, path))),
      remove: await mayRemove(owner, path),
      create: await mayCreate(owner, name),
    }).toEqual({ read: true, list: name !== 'users', erase: false, remove, create });
  });

  test.each(Object.entries(others))('someone who is %s can do nothing', async (_who, db) => {
    const path = await store(name);
    const outcomes = [
      await isAllowed(getDoc(doc(db, path))),
      await isAllowed(getDocs(collection(db, collectionPath(UID, name)))),
      await isAllowed(getDocs(collectionGroup(db, name))),
      await mayUpdate(db, path, edits),
      await mayUpdate(db, path, { ...edits, userId: 'stranger' }),
      await isAllowed(deleteDoc(doc(db, path))),
      await mayRemove(db, path),
      await mayCreate(db, name),
    ];
    expect(outcomes).not.toContain(true);
  });

  for (const [field, value] of Object.entries(edits)) {
    test(`the owner writes ${field}, in its type and size only`, async () => {
      const path = await store(name);
      const oversized = Array.isArray(value) ? Array(1_000).fill(value[0]) : 'x'.repeat(400_000);
      expect(await mayUpdate(owner, path, { [field]: { other: 'type' } })).toBe(false);
      expect(await mayUpdate(owner, path, { [field]: oversized })).toBe(false);
      expect(await mayUpdate(owner, path, { [field]: value })).toBe(true);
    });
  }

  test.each([...serverFields, 'usage'])('only the server writes %s', async (field) => {
    const path = await store(name, { [field]: table[name].record[field] ?? 'set by the server' });
    expect(await mayUpdate(owner, path, { [field]: 'changed' })).toBe(false);
    expect(await mayUpdate(owner, path, { [field]: deleteField() })).toBe(false);
    expect(await mayCreate(owner, name, { [field]: null })).toBe(false);
    expect(collections[name].owner?.fields ?? []).not.toContain(field);
  });
});

test.each([
  ['users', { plan: 'pro' }],
  ['users', { morningTime: '25:00' }],
  ['drafts', { status: 'approved' }],
  ['contacts', { userId: 'stranger' }],
  ['contacts', { changedAt: new Date(0) }],
  ['contacts', { cadenceDays: 0 }],
  ['contacts', { emails: ['x'.repeat(6_000)] }],
  ['contacts', { deleted: true }],
])('the owner cannot give %s %j', async (name, fields) => {
  expect(await mayUpdate(owner, await store(name), fields)).toBe(false);
});

test.each(['approved', 'sending', 'sent', 'rejected'])(
  'a draft that is %s is read-only',
  async (status) => {
    expect(await mayUpdate(owner, await store('drafts', { status }), { body: 'Changed' })).toBe(
      false,
    );
  },
);

test.each([
  `users/${UID}/secrets/a`,
  `users/${UID}/usage/a`,
  `users/${UID}/searchIndex/a`,
  `users/${UID}/briefs/a/briefAudio/0`,
  `users/${UID}/searchPages/a`,
  `users/${UID}/claims/other`,
  `jobs/${UID}_feeds`,
  'jobBatches/a',
  'signInCodes/a',
  `deletions/${UID}-elsewhere`,
])('no client reads or writes %s', async (path) => {
  await server.db.doc(path).set({ userId: UID });
  for (const db of [owner, ...Object.values(others)]) {
    expect(await isAllowed(getDoc(doc(db, path)))).toBe(false);
    expect(await maySet(db, path, {})).toBe(false);
  }
});

test('a token that outlives its user writes nothing', async ({ onTestFinished }) => {
  const marker = server.db.doc(`deletions/${UID}`);
  await marker.set({});
  onTestFinished(() => marker.delete());
  expect(await mayCreate(owner, 'notes')).toBe(false);
  expect(await isAllowed(deleteDoc(doc(owner, marker.path)))).toBe(false);
});
