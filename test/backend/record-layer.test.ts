import { describe, expect, test, vi } from 'vitest';

import { DAY, HOUR } from '@/constants/time';
import { describeRefusal } from '@/domain/records/refusal';

import { createBackend } from '../support/backend';
import { createDevice } from '../support/device';

async function setUp() {
  const backend = createBackend();
  const { user } = await backend.createUser();
  await user.put('contacts', 'ada', { name: 'Ada' });
  return { user, newDevice: (now?: () => number) => createDevice(backend, user.uid, now) };
}

/** Two phones, offline, whose edits are a known step apart. */
async function twoOfflineDevices() {
  const { user, newDevice } = await setUp();
  let time = Date.now() - HOUR;
  const devices = [await newDevice(() => (time += 10)), await newDevice(() => (time += 10))];
  devices.forEach((device) => device.goOffline());
  return { user, devices };
}

describe.each([[[0, 1]], [[1, 0]]])('two devices that reconnect in the order %j', (order) => {
  async function converge(devices, expected) {
    for (const index of order) await devices[index].goOnline();
    for (const { records } of devices)
      await expect.poll(() => records.get('contacts', 'ada')).toEqual(expected);
  }

  test('keep the later edit of each field', async () => {
    const { devices } = await twoOfflineDevices();
    devices[0].records.update('contacts', 'ada', { name: 'Early', notes: 'Only here' });
    devices[1].records.update('contacts', 'ada', { name: 'Late', company: 'Early Ltd' });
    devices[0].records.update('contacts', 'ada', { company: 'Late Ltd' });
    await converge(
      devices,
      expect.objectContaining({ name: 'Late', notes: 'Only here', company: 'Late Ltd' }),
    );
  });

  test('keep a record that was edited after its deletion', async () => {
    const { devices } = await twoOfflineDevices();
    devices[0].records.remove('contacts', 'ada');
    devices[1].records.update('contacts', 'ada', { notes: 'Still wanted' });
    await converge(devices, expect.objectContaining({ name: 'Ada', notes: 'Still wanted' }));
  });

  test('drop a record that was deleted after its edit, and leave no content', async () => {
    const { user, devices } = await twoOfflineDevices();
    devices[0].records.update('contacts', 'ada', { notes: 'Too early' });
    devices[1].records.remove('contacts', 'ada');
    await converge(devices, undefined);
    const tombstone = (await user.collection('contacts').doc('ada').get()).data();
    expect(Object.keys(tombstone).sort()).toEqual([
      'changedAt',
      'deleted',
      'deletedAt',
      'expiresAt',
      'id',
      'userId',
    ]);
  });
});

test('a clock set in the future does not win for ever', async () => {
  const { user, newDevice } = await setUp();
  const [fast, right] = [await newDevice(() => Date.now() + 30 * DAY), await newDevice()];
  right.goOffline();
  fast.records.update('contacts', 'ada', { name: 'From the future' });
  await fast.records.flush();
  right.records.update('contacts', 'ada', { name: 'Really later' });
  await right.goOnline();
  expect((await user.get('contacts', 'ada')).name).toBe('Really later');
});

test('an offline edit shows at once, survives a restart and is sent afterwards', async () => {
  const { user, newDevice } = await setUp();
  const device = await newDevice();
  device.goOffline();
  const id = device.records.create('commitments', {
    direction: 'owe',
    text: 'Send the deck',
    createdAt: 1,
  });
  expect(device.records.get('commitments', id)).toMatchObject({
    text: 'Send the deck',
    status: 'open',
  });

  await device.restart();
  expect(device.records.get('contacts', 'ada').name).toBe('Ada');
  expect([...device.records.store.getState().unsent]).toEqual([`commitments/${id}`]);
  await device.goOnline();
  expect(await user.get('commitments', id)).toMatchObject({ text: 'Send the deck' });
});

test('a deletion that is undone before it was sent changes nothing', async () => {
  const { user, newDevice } = await setUp();
  const { records } = await newDevice();
  const ada = records.get('contacts', 'ada');
  records.remove('contacts', 'ada');
  records.create('contacts', ada, 'ada');
  await records.flush();
  expect(records.store.getState().refused).toEqual([]);
  expect(await user.get('contacts', 'ada')).toEqual({ ...ada, changedAt: expect.any(Number) });
});

test('an import larger than a page reaches an open device and a new one', async () => {
  const { user, newDevice } = await setUp();
  const open = await newDevice();
  await user.writeEach([...Array(1_100).keys()], (transaction, n) =>
    transaction.put('facts', `f${n}`, { statement: 'Rows', confidence: 1, createdAt: n }),
  );
  await expect.poll(() => open.records.all('facts').length).toBe(1_100);
  expect((await newDevice()).records.all('facts')).toHaveLength(1_100);
});

test('a refused edit rolls back, and its text is kept until the user has seen it', async () => {
  const { user, newDevice } = await setUp();
  await user.put('drafts', 'd', {
    toEmail: 'a@example.com',
    subject: 'Hi',
    body: 'As sent',
    reason: 'reply',
    createdAt: 1,
  });
  const device = await newDevice();
  device.goOffline();
  device.records.update('drafts', 'd', { body: 'Typed too late' });
  await user.update('drafts', 'd', { status: 'sent' });
  await device.goOnline();
  await device.restart();

  expect(device.records.get('drafts', 'd').body).toBe('As sent');
  const { refused } = device.records.store.getState();
  expect(refused.map(describeRefusal)).toEqual([
    { reason: 'readOnly', typedText: 'Typed too late' },
  ]);
  device.records.dismissRefused(refused[0]);
  await device.restart();
  expect(device.records.store.getState().refused).toEqual([]);
});

test('reopening downloads nothing, and hears only of what changed', async () => {
  const { user, newDevice } = await setUp();
  const device = await newDevice();
  await device.restart();
  await user.transact((transaction) => {
    transaction.remove('contacts', 'ada');
    transaction.put('contacts', 'bo', { name: 'Bo' });
  });
  const download = vi.spyOn(device.remote, 'download');
  await device.goOnline();
  await expect.poll(() => device.records.all('contacts').map(({ name }) => name)).toEqual(['Bo']);
  expect(download).not.toHaveBeenCalled();
});

test('a device that was away longer than tombstones last starts over', async () => {
  const { user, newDevice } = await setUp();
  let away = 0;
  const device = await newDevice(() => Date.now() + away);
  await device.restart();
  await user.collection('contacts').doc('ada').delete();
  away = 90 * DAY;
  await device.goOnline();
  await expect.poll(() => device.records.all('contacts')).toEqual([]);
});

test('the device keeps recent and waiting mail, in rows under 1 MB, and fetches older mail on request', async () => {
  const { user, newDevice } = await setUp();
  const numbers = Array.from({ length: 520 }, (_, index) => index);
  await user.writeEach(numbers, (transaction, n) =>
    transaction.put('messages', `m${n}`, {
      accountId: 'a',
      folder: 'inbox',
      threadId: 't',
      fromEmail: 'a@example.com',
      subject: 'Hi',
      text: '語'.repeat(1_000),
      receivedAt: n,
      state: n === 0 ? 'waiting' : 'arrived',
    }),
  );
  const device = await newDevice();
  expect(device.records.all('messages')).toHaveLength(501);
  expect(device.records.get('messages', 'm0').state).toBe('waiting');
  expect(device.records.get('messages', 'm1')).toBeUndefined();
  await device.records.fetch('messages', 'm1');
  expect(device.records.get('messages', 'm1').receivedAt).toBe(1);
  await device.restart();
  expect(
    Math.max(...[...device.storage.rows.values()].map((row) => Buffer.byteLength(row))),
  ).toBeLessThan(1_000_000);
});
