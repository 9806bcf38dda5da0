import { connectAuthEmulator, type Auth } from 'firebase/auth';
import { connectFirestoreEmulator, type Firestore } from 'firebase/firestore';

import { firebaseCloud } from '@/lib/firebase/cloud';
import type { Cloud } from '@/lib/services/cloud';

import { DEV_PROJECT, type Ports } from './addresses';

export const emulatorOptions = { projectId: DEV_PROJECT, apiKey: 'emulator' };

export function connectEmulators(ports: Ports, auth: Auth, db: Firestore): Cloud {
  connectAuthEmulator(auth, `http://127.0.0.1:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(db, '127.0.0.1', ports.firestore);
  return firebaseCloud(auth, db);
}
