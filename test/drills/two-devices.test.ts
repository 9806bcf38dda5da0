import fc from 'fast-check';
import { expect, test } from 'vitest';

import { HOUR } from '@/constants/time';

import { createBackend } from '../support/backend';
import { createDevice } from '../support/device';

const step = fc.record({
  device: fc.constantFrom(0, 1),
  action: fc.constantFrom(
    'edit',
    'edit',
    'edit',
    'edit',
    'edit',
    'create',
    'remove',
    'refused',
    'send',
    'offline',
    'online',
    'restart',
  ),
  id: fc.constantFrom('a', 'b', 'c'),
  field: fc.constantFrom('name', 'company', 'notes'),
});

const contentsOf = (contacts) =>
  Object.fromEntries(
    contacts.map(({ id, name, company, notes }) => [id, { name, company, notes }]),
  );

test.each([1, 2, 3, 4, 5, 6])(
  'random edits on two devices converge and lose nothing (seed %i)',
  async (seed) => {
    const backend = createBackend();
    const { user } = await backend.createUser();
    await user.writeEach(['a', 'b', 'c'], (transaction, id) =>
      transaction.put('contacts', id, { name: id }),
    );
    let time = Date.now() - HOUR;
    const now = () => (time += 10);
    const devices = [
      await createDevice(backend, user.uid, now),
      await createDevice(backend, user.uid, now),
    ];

    const expected = contentsOf(await user.list('contacts'));
    const created = [[], []];
    const refusals = [0, 0];
    for (const [index, { device: which, action, id, field }] of fc
      .sample(step, { seed, numRuns: 80 })
      .entries()) {
      const device = devices[which];
      const text = `step ${index}`;
      await {
        edit() {
          device.records.update('contacts', id, { [field]: text });
          expected[id][field] = text;
        },
        create() {
          const newId = device.records.create('contacts', { name: text });
          expected[newId] = { name: text, company: '', notes: '' };
          created[which].push(newId);
        },
        remove() {
          const oldId = created[which].shift();
          if (oldId) device.records.remove('contacts', oldId);
          delete expected[oldId];
        },
        refused() {
          device.records.create('contacts', { name: text, cadenceDays: 0 });
          refusals[which]++;
        },
        // Not awaited, so that the next steps happen while it is under way.
        send: () => void device.records.flush(),
        offline: device.goOffline,
        online: device.goOnline,
        restart: device.restart,
      }[action]();
    }

    for (const device of devices) await device.goOnline();
    expect(contentsOf(await user.list('contacts'))).toEqual(expected);
    for (const { records } of devices)
      await expect.poll(() => contentsOf(records.all('contacts'))).toEqual(expected);
    expect(devices.map(({ records }) => records.store.getState().refused.length)).toEqual(refusals);
  },
);
