import type { DocumentSnapshot, Timestamp } from 'firebase/firestore';

import type { CollectionName } from '@/constants/collections';
import { changeTimeOf, recordFromDocument } from '@/domain/records/documents';

import type { Change, Cursor } from '../records/remote';

export const BEGINNING: Cursor = { seconds: 0, nanoseconds: 0 };
/** The SDK holds and re-sorts all that one query has heard, so a large import comes in pages. */
export const DOCUMENTS_PER_PAGE = 1_000;

export function changeOf(collection: CollectionName, snapshot: DocumentSnapshot): Change {
  const document = snapshot.data();
  return {
    id: snapshot.id,
    changedAt: document ? changeTimeOf(document) : null,
    record: recordFromDocument(collection, document),
  };
}

export function cursorOf(snapshot: DocumentSnapshot): Cursor {
  const { seconds, nanoseconds } = snapshot.get('changedAt') as Timestamp;
  return { seconds, nanoseconds };
}
