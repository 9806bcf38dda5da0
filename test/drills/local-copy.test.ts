import { expect, test } from 'vitest';

import { createBackend } from '../support/backend';
import { createDevice } from '../support/device';

async function offlineDeviceWithContacts() {
  const backend = createBackend();
  const { user } = await backend.createUser();
  await user.writeEach([...Array(50).keys()], (transaction, n) =>
    transaction.put('contacts', `c${n}`, { name: `Contact ${n}`, notes: 'n'.repeat(9_000) }),
  );
  const device = await createDevice(backend, user.uid);
  await device.restart();
  return { user, device };
}

test.each([
  ['cut short', (text) => text.slice(0, text.length / 2)],
  ['emptied', () => ''],
  ['of another shape', () => '{"pages":"many"}'],
  ['full of holes', (text) => (text.startsWith('[') ? '[null,7]' : text)],
])('a copy whose rows are %s is downloaded again, and the queue is kept', async (_how, damage) => {
  const { user, device } = await offlineDeviceWithContacts();
  device.records.update('contacts', 'c1', { name: 'Edited offline' });
  await device.records.close();
  for (const [key, text] of device.storage.rows)
    if (key.includes('/copy/')) device.storage.rows.set(key, damage(text));

  await device.restart();
  expect(device.records.get('contacts', 'c1').name).toBe('Edited offline');
  await device.goOnline();
  expect(device.records.all('contacts')).toHaveLength(50);
  expect((await user.get('contacts', 'c1')).name).toBe('Edited offline');
});

test('on a full disk the copy gives way to the queue', async () => {
  const { user, device } = await offlineDeviceWithContacts();
  device.storage.capacity = [...device.storage.rows.values()].join('').length;
  device.records.update('contacts', 'c1', { name: 'Edited on a full disk' });
  await expect
    .poll(() => [...device.storage.rows.keys()].some((key) => key.includes('/queue/')))
    .toBe(true);

  await device.restart();
  await device.goOnline();
  expect(device.records.all('contacts')).toHaveLength(50);
  expect((await user.get('contacts', 'c1')).name).toBe('Edited on a full disk');
});

test('with no room at all the user is warned, and the edit is still sent', async () => {
  const { user, device } = await offlineDeviceWithContacts();
  device.storage.capacity = 0;
  device.records.update('contacts', 'c1', { name: 'Only in memory' });
  await expect.poll(() => device.records.store.getState().storageFull).toBe(true);
  await device.goOnline();
  expect((await user.get('contacts', 'c1')).name).toBe('Only in memory');
  expect(device.records.store.getState().storageFull).toBe(false);
});
