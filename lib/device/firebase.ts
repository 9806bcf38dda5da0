import { initializeApp, type FirebaseOptions } from 'firebase/app';
import {
  getReactNativePersistence,
  initializeAuth,
  type Auth,
  type Persistence,
  type ReactNativeAsyncStorage,
} from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';

import { secureStorage } from './secure-storage';

declare module 'firebase/auth' {
  /** The React Native build exports it, but the package's types leave it out. */
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

export function openFirebase(options: FirebaseOptions): [Auth, Firestore] {
  const app = initializeApp(options);
  return [
    initializeAuth(app, { persistence: getReactNativePersistence(secureStorage) }),
    getFirestore(app),
  ];
}
