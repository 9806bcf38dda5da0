import { initializeApp } from 'firebase/app';
import { browserLocalPersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';

import type { Cloud } from '@/lib/services/cloud';

import type { Ports } from '../addresses';
import { connectEmulators, emulatorOptions } from '../connect-emulators';

export function emulatedCloud(ports: Ports): Cloud {
  const app = initializeApp(emulatorOptions);
  return connectEmulators(
    ports,
    initializeAuth(app, { persistence: browserLocalPersistence }),
    getFirestore(app),
  );
}
