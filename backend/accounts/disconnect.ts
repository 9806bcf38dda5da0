import { unfiledMailOf } from '../mailbox/sent-folder';
import { cursorDocument } from '../mailbox/sync/cursor';
import { jobDocument, LEASE_MS, plannedJob } from '../jobs/store';
import type { UserScope } from '../records/user-scope';
import { secretDocument } from './secrets';

export const CLEAR_JOB = 'clearDisconnected';
const SYNCED = ['messages', 'meetings', 'suggestions'] as const;
const RECORDS_PER_ROUND = 400;

function disconnected(user: UserScope): FirebaseFirestore.CollectionReference {
  return user.privateCollection('disconnectedAccounts');
}

async function removeSynced(
  user: UserScope,
  collection: (typeof SYNCED)[number],
  accountId: string,
): Promise<void> {
  const all = user.collection(collection).where('accountId', '==', accountId);
  // A decided suggestion stays, or it would come back when the mailbox is linked again.
  const synced = collection === 'suggestions' ? all.where('status', '==', 'open') : all;
  for (;;) {
    const { docs } = await synced.select().limit(RECORDS_PER_ROUND).get();
    if (docs.length === 0) return;
    const isLinkedAgain = await user.transact(async (transaction) => {
      if (await transaction.get('accounts', accountId)) return true;
      for (const { id } of docs) transaction.remove(collection, id);
      return false;
    });
    if (isLinkedAgain) return;
  }
}

/** Removes what was synced from every account that has been disconnected. */
export async function clearDisconnected(user: UserScope): Promise<void> {
  for (const { id, ref } of (await disconnected(user).get()).docs) {
    await Promise.all(SYNCED.map((collection) => removeSynced(user, collection, id)));
    await user.transact(({ firestore }) => void firestore.delete(ref));
  }
}

/** The account and its secret go at once, which also stops a sync that is under way. */
export async function disconnectAccount(user: UserScope, accountId: string): Promise<void> {
  const { server, uid } = user;
  await user.transact(async (transaction) => {
    const { firestore } = transaction;
    if (!(await transaction.get('accounts', accountId))) return;
    const unfiled = await firestore.get(unfiledMailOf(user, accountId).select());
    for (const { ref } of unfiled.docs) firestore.delete(ref);
    firestore.delete(secretDocument(user, accountId)).delete(cursorDocument(user, accountId));
    transaction.remove('accounts', accountId);
    firestore.set(disconnected(user).doc(accountId), {});
    // In case this request does not live to finish.
    firestore.set(
      jobDocument(server, uid, CLEAR_JOB),
      plannedJob(uid, CLEAR_JOB, server.now() + LEASE_MS),
    );
  });
  await clearDisconnected(user);
}
