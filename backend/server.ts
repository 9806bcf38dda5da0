import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { AddressPolicy } from './dialler/address-policy';
import type { Settings } from './settings';

/** What an entry point decides. */
export interface Environment {
  settings: Settings;
  now: () => number;
  addresses: AddressPolicy;
}

export interface Server extends Environment {
  db: Firestore;
  auth: Auth;
}
