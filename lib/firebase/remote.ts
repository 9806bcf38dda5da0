import type { Auth } from 'firebase/auth';
import {
  collection as collectionAt,
  doc,
  getDocFromServer,
  runTransaction,
  serverTimestamp,
  Timestamp,
  type CollectionReference,
  type Firestore,
  type FirestoreError,
} from 'firebase/firestore';

import type { CollectionName } from '@/constants/collections';
import { collectionPath, recordFromDocument } from '@/domain/records/documents';
import type { Edit } from '@/domain/records/edits';
import { mergeEdit } from '@/domain/records/merge-edit';
import { collections } from '@/types/records';

import type { Change, Remote } from '../records/remote';
import { downloadCollection } from './download';
import { listenToCollection, listenToProfile } from './listen';
import { BEGINNING, changeOf } from './snapshots';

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
      if (collection !== 'users') return downloadCollection(collection, at(collection));
      const profile = await fetch(collection, uid);
      return { records: profile ? [profile] : [], cursor: BEGINNING };
    },

    listen: (collection, after, listener) =>
      collection === 'users'
        ? listenToProfile(doc(at(collection), uid), listener)
        : listenToCollection(collection, at(collection), after, listener),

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
