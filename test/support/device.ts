import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { Agent } from 'node:http';

import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore';
import { expect, onTestFinished } from 'vitest';
import XMLHttpRequest from 'xhr2';

import { firestoreRemote } from '@/lib/firebase/remote';
import { Records } from '@/lib/records/records';

import { createMemoryStorage } from './memory-storage';
import { emulatorPorts } from './ports';

// The emulator closes connections unannounced, and a reused one costs a long retry.
XMLHttpRequest.nodejsSet({ httpAgent: new Agent({ keepAlive: false }) });
globalThis.XMLHttpRequest = class extends XMLHttpRequest {
  // xhr2 warns of the empty body that the SDK gives each GET.
  send = (body) => super.send(body || undefined);
};
// The SDK logs every refusal, and these tests cause them on purpose.
setLogLevel('silent');

export async function loadRules(database: string) {
  const response = await fetch(
    `http://127.0.0.1:${emulatorPorts.firestore}/emulator/v1/projects/${database}:securityRules`,
    {
      method: 'PUT',
      body: JSON.stringify({
        rules: { files: [{ content: readFileSync('firestore.rules', 'utf8') }] },
      }),
    },
  );
  if (!response.ok) throw new Error(await response.text());
}

/** The app's real record layer as one phone of a user, under the real rules. It starts in sync. */
export async function createDevice(
  { database }: { database: string },
  uid: string,
  now = Date.now,
) {
  await loadRules(database);
  const db = getFirestore(initializeApp({ projectId: database }, randomUUID()));
  connectFirestoreEmulator(db, '127.0.0.1', emulatorPorts.firestore, {
    mockUserToken: { user_id: uid },
  });
  const storage = createMemoryStorage();

  const device = {
    db,
    storage,
    remote: firestoreRemote(db, { currentUser: { uid } as never }, uid, now),
    records: await Records.open(uid, storage, now),

    goOffline: () => device.records.connect(null),

    /** Resolves once the queue is sent. What others changed may still be on its way. */
    async goOnline() {
      device.records.connect(device.remote);
      const state = () => device.records.store.getState();
      await expect
        .poll(
          () =>
            state().unsent.size === 0 &&
            Object.values(state().tables).every((table) => table.hasSynced),
        )
        .toBe(true);
    },

    /** Closes the app and opens it again, offline. */
    async restart() {
      await device.records.close();
      device.records = await Records.open(uid, storage, now);
      await device.records.load(
        ...(Object.keys(device.records.store.getState().tables) as never[]),
      );
    },
  };
  onTestFinished(async () => {
    await device.records.close();
    await deleteApp(db.app);
  });
  await device.goOnline();
  return device;
}
