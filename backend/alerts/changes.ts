import { FieldPath, type Timestamp } from 'firebase-admin/firestore';

import type { RecordOf } from '@/types/records';

import { recordOf } from '../records/read';
import type { UserScope } from '../records/user-scope';

const PAGE_SIZE = 1_000;

interface Cursor {
  changedAt: Timestamp;
  id: string;
}

/** Hands `check` the records that changed since it last finished, so that none is scanned twice. */
export async function checkChanges<Name extends 'contacts' | 'commitments'>(
  user: UserScope,
  collection: Name,
  check: (changed: RecordOf<Name>[]) => Promise<void>,
): Promise<void> {
  const stored = user.privateCollection('alertCursors').doc(collection);
  const inOrder = user
    .collection(collection)
    .orderBy('changedAt')
    .orderBy(FieldPath.documentId())
    .limit(PAGE_SIZE);
  let cursor = (await stored.get()).data() as Cursor | undefined;
  for (;;) {
    const page = cursor ? inOrder.startAfter(cursor.changedAt, cursor.id) : inOrder;
    const { docs } = await page.get();
    const last = docs.at(-1);
    if (!last) return;
    await check(docs.flatMap((document) => recordOf(collection, document) ?? []));
    const reached = { changedAt: last.get('changedAt') as Timestamp, id: last.id };
    await user.transact(({ firestore }) => void firestore.set(stored, reached));
    if (docs.length < PAGE_SIZE) return;
    cursor = reached;
  }
}
