import { initializeApp } from 'firebase/app';
import { browserLocalPersistence, connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';

import { firebaseCloud } from '@/lib/firebase/cloud';
import type { Cloud } from '@/lib/services/cloud';

import { DEV_PROJECT, type Ports } from '../addresses';

export function emulatedCloud(ports: Ports): Cloud {
  const app = initializeApp({ projectId: DEV_PROJECT, apiKey: 'emulator' });
  const auth = initializeAuth(app, { persistence: browserLocalPersistence });
  const db = getFirestore(app);
  connectAuthEmulator(auth, `http://127.0.0.1:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(db, '127.0.0.1', ports.firestore);
  return firebaseCloud(auth, db);
}
