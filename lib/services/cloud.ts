import type { Remote } from '../records/remote';

export interface Identity {
  uid: string;
  emailVerified: boolean;
}

/** What the app needs of Firebase. Its failures are AppErrors. */
export interface Cloud {
  onIdentity: (listener: (identity: Identity | null) => void) => void;
  idToken: () => Promise<string | undefined>;
  register: (email: string, password: string) => Promise<void>;
  signInWithPassword: (email: string, password: string) => Promise<void>;
  signInWithToken: (customToken: string) => Promise<void>;
  signOut: () => Promise<void>;
  remoteFor: (uid: string) => Remote;
}
