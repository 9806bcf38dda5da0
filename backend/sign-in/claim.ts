import type { DecodedIdToken } from 'firebase-admin/auth';
import type { DocumentReference } from 'firebase-admin/firestore';

import type { Server } from '../server';

/** Exists once an address's owner has claimed its unverified account. The rules check it too. */
export function claimMarker(server: Server, uid: string): DocumentReference {
  return server.db.doc(`users/${uid}/claims/address`);
}

/** A revoked session's last token stays valid for an hour. It is told apart by being unverified. */
export async function predatesClaim(server: Server, token: DecodedIdToken): Promise<boolean> {
  return !token.email_verified && (await claimMarker(server, token.uid).get()).exists;
}
