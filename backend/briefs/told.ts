import type { DocumentReference, DocumentSnapshot } from 'firebase-admin/firestore';

import type { UserScope } from '../records/user-scope';

/** Months of briefs: far longer than any story stays in the feeds. */
const TELLINGS_KEPT = 150;

/** The stories and evidence that one brief told. */
export interface Telling {
  briefId: string;
  keys: string[];
}

export function tellingsDocument(user: UserScope): DocumentReference {
  return user.privateCollection('briefState').doc('told');
}

/** A brief that is being replaced unheard has told nothing. */
export function tellingsIn(snapshot: DocumentSnapshot, unheardId: string | null): Telling[] {
  const tellings = (snapshot.get('tellings') as Telling[] | undefined) ?? [];
  const unheard = tellings.findLast(({ briefId }) => briefId === unheardId);
  return tellings.filter((telling) => telling !== unheard).slice(-TELLINGS_KEPT);
}
