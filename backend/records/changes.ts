import { Timestamp, type Query, type QueryDocumentSnapshot } from 'firebase-admin/firestore';

import type { CollectionName } from '@/constants/collections';
import { SECOND } from '@/constants/time';
import type { RecordOf } from '@/types/records';

import { recordsOf } from './read';
import type { UserScope } from './user-scope';

const PAGE_SIZE = 1_000;
/** A write can commit just after a later-stamped one, so the last moments are read again. */
export const SETTLE_MS = 2 * SECOND;

/**
 * Hands on, page by page, the records and tombstones written after the server time `cursor`.
 * Returns the cursor for next time, or null when there were none.
 */
export async function readChanges(
  records: Query,
  cursor: number,
  take: (changed: QueryDocumentSnapshot[]) => unknown,
): Promise<number | null> {
  const changed = records
    .where('changedAt', '>', Timestamp.fromMillis(cursor))
    .orderBy('changedAt')
    .limit(PAGE_SIZE);
  const first = await changed.get();
  if (first.empty) return null;
  // What is written meanwhile, by `take` too, is left for next time.
  const rest = changed.where('changedAt', '<=', first.readTime);
  for (let page = first.docs; page.length > 0;) {
    await take(page);
    page = page.length < PAGE_SIZE ? [] : (await rest.startAfter(page.at(-1)).get()).docs;
  }
  return first.readTime.toMillis() - SETTLE_MS;
}

/** Hands `check` the records that changed since it last finished under this name, at least once. */
export async function checkChanges<Name extends CollectionName>(
  user: UserScope,
  collection: Name,
  cursorName: string,
  check: (changed: RecordOf<Name>[], changedOrRemovedIds: Set<string>) => unknown,
): Promise<void> {
  const stored = user.privateCollection('cursors').doc(cursorName);
  const before = ((await stored.get()).get('cursor') as number | undefined) ?? 0;
  const cursor = await readChanges(user.collection(collection), before, (changed) =>
    check(recordsOf(collection, changed), new Set(changed.map(({ id }) => id))),
  );
  if (cursor !== null)
    await user.transact(({ firestore }) => void firestore.set(stored, { cursor }));
}
