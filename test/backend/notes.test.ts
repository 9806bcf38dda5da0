import { expect, test } from 'vitest';

import { MEGABYTE } from '@/constants/limits';
import { NoteWriter } from '@/lib/notes/note-writer';
import { noteLimits } from '@/types/note';

import { createBackend } from '../support/backend';
import { createDevice } from '../support/device';

async function withNote(kind) {
  const backend = createBackend();
  const { user } = await backend.createUser();
  await user.put('notes', 'plan', { kind, body: 'Original', updatedAt: 1 });
  const open = async (device) => {
    const writer = new NoteWriter(device.records, 'plan', kind);
    await writer.load();
    return writer;
  };
  return {
    open,
    addDevice: () => createDevice(backend, user.uid),
    stored: () => user.get('notes', 'plan'),
  };
}

async function largestRow({ storage }) {
  const rows = await storage.multiGet(await storage.getAllKeys());
  return Math.max(...rows.map(([, text]) => Buffer.byteLength(text)));
}

test.each([
  ['scribe', 'earlier', ['Earlier edit', 'Original']],
  ['scribe', 'later', ['Earlier edit', 'Original']],
  ['memo', 'earlier', ['Earlier edit']],
  ['memo', 'later', ['Earlier edit']],
])(
  'a %s edited on two devices keeps the losing text when the %s edit syncs first',
  async (kind, first, history) => {
    const { open, addDevice, stored } = await withNote(kind);
    const [earlier, later] = [await addDevice(), await addDevice()];
    earlier.goOffline();
    later.goOffline();
    (await open(earlier)).setBody('Earlier edit');
    await new Promise((resolve) => setTimeout(resolve, 5));
    (await open(later)).setBody('Later edit');
    for (const device of first === 'earlier' ? [earlier, later] : [later, earlier])
      await device.goOnline();

    const { body, versions } = await stored();
    expect(body).toBe('Later edit');
    expect(versions.map((version) => version.body)).toEqual(history);
    expect(versions[0].fromConflict).toBe(true);
    await expect.poll(() => earlier.records.get('notes', 'plan')).toMatchObject({ body, versions });
  },
);

test('typing on while earlier keystrokes are being sent is no conflict', async () => {
  const { open, addDevice, stored } = await withNote('memo');
  const device = await addDevice();
  const writer = await open(device);
  for (let key = 0; key < 30; key++) {
    writer.setBody(`Draft ${key}.`);
    void device.records.flush();
    await new Promise((resolve) => setTimeout(resolve, 15));
  }
  await device.records.flush();
  expect(await stored()).toMatchObject({ body: 'Draft 29.', versions: [] });
});

test('the largest document and its history fit a Firestore document and a device row', async () => {
  const { open, addDevice, stored } = await withNote('scribe');
  const device = await addDevice();
  for (const letter of '一二三四五六七八') {
    device.goOffline();
    (await open(device)).setBody(letter.repeat(noteLimits.bodyCharacters));
    await device.restart();
    expect(await largestRow(device)).toBeLessThan(1_000_000);
    await device.goOnline();
  }
  const { body, versions } = await stored();
  expect([body, ...versions.map((version) => version.body)].map((text) => text[0])).toEqual([
    ...'八七六O',
  ]);
});

test('text past the limit survives a restart, and syncs once it is shortened', async () => {
  const { open, addDevice, stored } = await withNote('memo');
  const device = await addDevice();
  const pasted = '長'.repeat(MEGABYTE);
  (await open(device)).setBody(pasted);
  await device.restart();
  await device.goOnline();
  expect(await largestRow(device)).toBeLessThan(1_000_000);
  expect((await stored()).body).toBe('Original');

  const writer = await open(device);
  expect(writer.store.getState().overlong === pasted).toBe(true);
  writer.setBody('Shorter');
  await device.records.flush();
  expect((await stored()).body).toBe('Shorter');
  expect((await open(device)).store.getState().overlong).toBeNull();
});
