import { getApps, initializeApp, type App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import type { Server } from '@/backend/server';
import { readSettings } from '@/backend/settings';

import { DEV_PROJECT, type Ports } from '../addresses';
import { loopbackCertificate } from '../stack/certificate';
import { loopbackOnly } from './address-policy';

/** The backend in this process, on the emulators at `ports`: for sample data, tests and the benchmark. */
export function emulatedServer(
  ports: Ports,
  settings: Record<string, string>,
  database = DEV_PROJECT,
): Server {
  process.env.METADATA_SERVER_DETECTION = 'none';
  process.env.FIRESTORE_EMULATOR_HOST = `127.0.0.1:${ports.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `127.0.0.1:${ports.auth}`;
  return {
    settings: readSettings(settings),
    now: Date.now,
    addresses: loopbackOnly(loopbackCertificate().cert),
    db: getFirestore(appFor(database)),
    // The Auth emulator signs every client in to the project that it was started for.
    auth: getAuth(appFor(DEV_PROJECT)),
  };
}

function appFor(projectId: string): App {
  return (
    getApps().find(({ name }) => name === projectId) ?? initializeApp({ projectId }, projectId)
  );
}
