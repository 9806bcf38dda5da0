import {
  createUserWithEmailAndPassword,
  onIdTokenChanged,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  type Auth,
  type AuthError,
} from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';

import { AppError } from '@/domain/app-error';
import type { TextKey } from '@/locales';

import type { Cloud } from '../services/cloud';
import { firestoreRemote } from './remote';

const authProblems: Record<string, TextKey> = {
  'auth/network-request-failed': 'errors.network',
  'auth/invalid-credential': 'signIn.errors.wrongPassword',
  'auth/wrong-password': 'signIn.errors.wrongPassword',
  'auth/user-not-found': 'signIn.errors.wrongPassword',
  'auth/invalid-email': 'signIn.errors.email',
  'auth/email-already-in-use': 'signIn.errors.emailTaken',
  'auth/weak-password': 'signIn.errors.shortPassword',
  'auth/too-many-requests': 'signIn.errors.throttled',
  'auth/user-disabled': 'signIn.errors.disabled',
  'auth/user-token-expired': 'errors.signedOut',
};

function explain(error: AuthError): never {
  throw new AppError(authProblems[error.code] ?? 'errors.unexpected');
}

async function attempt(request: Promise<unknown>): Promise<void> {
  await request.catch(explain);
}

export function firebaseCloud(auth: Auth, db: Firestore): Cloud {
  return {
    onIdentity(listener) {
      onIdTokenChanged(auth, (user) =>
        listener(user && { uid: user.uid, emailVerified: user.emailVerified }),
      );
    },
    async idToken() {
      await auth.authStateReady();
      return auth.currentUser?.getIdToken().catch(explain);
    },
    register: (email, password) => attempt(createUserWithEmailAndPassword(auth, email, password)),
    signInWithPassword: (email, password) =>
      attempt(signInWithEmailAndPassword(auth, email, password)),
    signInWithToken: (customToken) => attempt(signInWithCustomToken(auth, customToken)),
    signOut: () => auth.signOut(),
    remoteFor: (uid) => firestoreRemote(db, auth, uid),
  };
}
