import {
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
  type DocumentReference,
  type Query,
  type Unsubscribe,
} from 'firebase/firestore';

import type { CollectionName } from '@/constants/collections';

import type { Change, Cursor, Listener } from '../records/remote';
import { BEGINNING, changeOf, cursorOf, DOCUMENTS_PER_PAGE } from './snapshots';

const everyAnswer = { includeMetadataChanges: true };

export function listenToProfile(
  profile: DocumentReference,
  { onChanges, onError }: Listener,
): Unsubscribe {
  return onSnapshot(profile, everyAnswer, {
    next(snapshot) {
      if (!snapshot.metadata.fromCache) onChanges([changeOf('users', snapshot)], BEGINNING);
    },
    error: onError,
  });
}

export function listenToCollection(
  collection: CollectionName,
  all: Query,
  after: Cursor,
  { onChanges, onError }: Listener,
): Unsubscribe {
  const changed = query(
    all,
    where('changedAt', '>', new Timestamp(after.seconds, after.nanoseconds)),
    orderBy('changedAt'),
  );
  const unconfirmed: Change[] = [];

  function listenTo(page: Query): Unsubscribe {
    return onSnapshot(query(page, limit(DOCUMENTS_PER_PAGE)), everyAnswer, {
      next(snapshot) {
        for (const { type, doc } of snapshot.docChanges())
          if (type !== 'removed') unconfirmed.push(changeOf(collection, doc));
        // An answer from the SDK's cache may have gaps, which a cursor must not step over.
        if (snapshot.metadata.fromCache) return;
        const last = snapshot.docs.at(-1);
        if (snapshot.size < DOCUMENTS_PER_PAGE)
          return onChanges(unconfirmed.splice(0), last ? cursorOf(last) : after);
        stop();
        stop = listenTo(query(changed, startAfter(last)));
        onChanges(unconfirmed.splice(0), null);
      },
      error: onError,
    });
  }
  let stop = listenTo(changed);
  return () => stop();
}
