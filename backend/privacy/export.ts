import { FieldPath } from 'firebase-admin/firestore';

import type { CollectionName } from '@/constants/collections';

import { recordOf } from '../records/read';
import type { UserScope } from '../records/user-scope';

/** Few, because one record may be a megabyte. */
const RECORDS_PER_READ = 100;
/** Well inside a function's 32 MB reply, even at three bytes a character. */
const PAGE_CHARACTERS = 4_000_000;

/** The records after an id, and the id to go on from if more may follow. */
export async function exportPage(
  user: UserScope,
  collection: CollectionName,
  after: string | null,
): Promise<{ records: object[]; next: string | null }> {
  if (collection === 'users') return { records: [user.profile], next: null };
  const ordered = user
    .collection(collection)
    .orderBy(FieldPath.documentId())
    .limit(RECORDS_PER_READ);
  const records: object[] = [];
  let characters = 0;
  let next = after;
  for (;;) {
    const { docs } = await (next ? ordered.startAfter(next) : ordered).get();
    for (const document of docs) {
      const record = recordOf(collection, document);
      if (record) records.push(record);
      characters += JSON.stringify(record ?? document.data()).length;
      next = document.id;
      if (characters > PAGE_CHARACTERS) return { records, next };
    }
    if (docs.length < RECORDS_PER_READ) return { records, next: null };
  }
}
