import type { QueryDocumentSnapshot, Timestamp } from 'firebase-admin/firestore';

import { recordTermsOf, type RecordTerms } from '@/domain/search/rank';
import {
  searchableOf,
  searchedCollections,
  type SearchedCollection,
} from '@/domain/search/sources';
import { distinctTerms } from '@/domain/search/terms';

import { recordOf } from '../records/read';
import type { UserScope } from '../records/user-scope';

const RECORDS_PER_READ = 2_000;

export interface Listing {
  collection: SearchedCollection;
  id: string;
  at: number | null;
}

/** What the index knows of one record. */
export interface Entry extends Listing {
  /** Null once the record is deleted. */
  terms: RecordTerms | null;
}

export function keyOf({ collection, id }: Listing): string {
  return `${collection}/${id}`;
}

/** An entry for every record and tombstone written after `cursor`. */
export async function entriesSince(user: UserScope, cursor: Timestamp): Promise<Entry[]> {
  const entries: Entry[] = [];
  await Promise.all(
    searchedCollections.map(async (collection) => {
      const changed = user
        .collection(collection)
        .where('changedAt', '>', cursor)
        .orderBy('changedAt')
        .limit(RECORDS_PER_READ);
      let last: QueryDocumentSnapshot | undefined;
      do {
        const { docs } = await (last ? changed.startAfter(last) : changed).get();
        entries.push(...docs.map((document) => entryOf(collection, document)));
        last = docs[RECORDS_PER_READ - 1];
      } while (last);
    }),
  );
  return entries;
}

function entryOf(collection: SearchedCollection, document: QueryDocumentSnapshot): Entry {
  const record = recordOf(collection, document);
  if (!record) return { collection, id: document.id, at: null, terms: null };
  const searchable = searchableOf(collection, record);
  const { title, body } = recordTermsOf(searchable);
  const terms = { title: withoutRepeats(title), body: withoutRepeats(body) };
  return { collection, id: document.id, at: searchable.at, terms };
}

function withoutRepeats(terms: string): string {
  return ` ${distinctTerms(terms).join(' ')} `;
}
