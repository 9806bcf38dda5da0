import type { Auth } from 'firebase/auth';
import {
  collection as collectionAt,
  doc,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  Timestamp,
  where,
  type CollectionReference,
  type DocumentSnapshot,
  type Firestore,
  type FirestoreError,
} from 'firebase/firestore';

import type { CollectionName } from '@/constants/collections';
import { changeTimeOf, collectionPath, recordFromDocument } from '@/domain/records/documents';
import type { Edit } from '@/domain/records/edits';
import { mergeEdit } from '@/domain/records/merge-edit';
import { collections } from '@/types/records';

import type { Change, Cursor, Remote } from '../records/remote';

const BEGINNING: Cursor = { seconds: 0, nanoseconds: 0 };
const REFUSALS = ['permission-denied', 'invalid-argument'];
/** The server's time of our write is not known yet, only that it follows the version we read. */
const JUST_AFTER_MS = 0.01;

export function firestoreRemote(
  db: Firestore,
  auth: Pick<Auth, 'currentUser'>,
  uid: string,
  now: () => number = Date.now,
): Remote {
  const at = (collection: CollectionName): CollectionReference =>
    collectionAt(db, collectionPath(uid, collection));

  async function fetch(collection: CollectionName, id: string): ReturnType<Remote['fetch']> {
    return recordFromDocument(collection, (await getDocFromServer(doc(at(collection), id))).data());
  }

  function commit(edit: Edit): Promise<Change | 'refused'> {
    const { collection, id } = edit;
    return runTransaction(
      db,
      async (transaction) => {
        const snapshot = await transaction.get(doc(at(collection), id));
        const current = changeOf(collection, snapshot);
        const isGoneForGood =
          !current.record && edit.removedAt === null && !collections[collection].owner?.create;
        if (isGoneForGood) return 'refused';
        const merged = mergeEdit(snapshot.data(), edit, now());
        if (!merged) return current;
        const document = { ...merged, id, userId: uid };
        transaction.set(snapshot.ref, { ...document, changedAt: serverTimestamp() });
        const changedAt = (current.changedAt ?? 0) + JUST_AFTER_MS;
        return {
          id,
          changedAt,
          record: recordFromDocument(collection, {
            ...document,
            changedAt: Timestamp.fromMillis(changedAt),
          }),
        };
      },
      { maxAttempts: 3 },
    );
  }

  return {
    fetch,

    async download(collection) {
      if (collection === 'users') {
        const profile = await fetch(collection, uid);
        return { records: profile ? [profile] : [], cursor: BEGINNING };
      }
      // The cursor comes first, so that whatever changes during the download is heard afterwards.
      const [latest] = (
        await getDocsFromServer(query(at(collection), orderBy('changedAt', 'desc'), limit(1)))
      ).docs;
      if (!latest) return { records: [], cursor: BEGINNING };
      const { onDevice } = collections[collection];
      const parts = [
        onDevice
          ? query(at(collection), orderBy(onDevice.by, 'desc'), limit(onDevice.newest))
          : at(collection),
      ];
      if (onDevice?.always)
        parts.push(
          query(at(collection), where(onDevice.always.field, 'in', onDevice.always.values)),
        );
      const documents = (await Promise.all(parts.map((part) => getDocsFromServer(part)))).flatMap(
        ({ docs }) => docs,
      );
      return {
        records: documents.flatMap(
          (document) => recordFromDocument(collection, document.data()) ?? [],
        ),
        cursor: cursorOf(latest),
      };
    },

    listen(collection, after, onChanges, onError) {
      const everyAnswer = { includeMetadataChanges: true };
      if (collection === 'users') {
        return onSnapshot(
          doc(at(collection), uid),
          everyAnswer,
          (snapshot) => {
            if (!snapshot.metadata.fromCache) onChanges([changeOf(collection, snapshot)], after);
          },
          onError,
        );
      }
      const changed = query(
        at(collection),
        where('changedAt', '>', new Timestamp(after.seconds, after.nanoseconds)),
        orderBy('changedAt'),
      );
      let unconfirmed: Change[] = [];
      return onSnapshot(
        changed,
        everyAnswer,
        (snapshot) => {
          const changes = snapshot.docChanges().filter(({ type }) => type !== 'removed');
          unconfirmed = unconfirmed.concat(
            changes.map((change) => changeOf(collection, change.doc)),
          );
          // An answer from the SDK's cache may have gaps, which a cursor must not step over.
          if (snapshot.metadata.fromCache) return;
          const last = snapshot.docs.at(-1);
          onChanges(unconfirmed.splice(0), last ? cursorOf(last) : after);
        },
        onError,
      );
    },

    async send(edit) {
      try {
        return await commit(edit);
      } catch (error) {
        // Without a session everything is denied, which says nothing about the edit.
        if (auth.currentUser?.uid === uid && REFUSALS.includes((error as FirestoreError).code))
          return 'refused';
        throw error;
      }
    },
  };
}

function changeOf(collection: CollectionName, snapshot: DocumentSnapshot): Change {
  const document = snapshot.data();
  return {
    id: snapshot.id,
    changedAt: document ? changeTimeOf(document) : null,
    record: recordFromDocument(collection, document),
  };
}

function cursorOf(snapshot: DocumentSnapshot): Cursor {
  const { seconds, nanoseconds } = snapshot.get('changedAt') as Timestamp;
  return { seconds, nanoseconds };
}
