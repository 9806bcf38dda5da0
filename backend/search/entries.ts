import type { QueryDocumentSnapshot, Timestamp } from 'firebase-admin/firestore';

import { recordTermsOf, type RecordTerms } from '@/domain/search/rank';
import {
  searchableOf,
  searchedCollections,
  type SearchedCollection,
} from '@/domain/search/sources';
import { distinctTerms } from '@/domain/search/terms';

import { readChanges } from '../records/changes';
import { recordOf } from '../records/read';
import type { UserScope } from '../records/user-scope';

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
    searchedCollections.map((collection) =>
      readChanges(user.collection(collection), cursor.toMillis(), (changed) =>
        entries.push(...changed.map((document) => entryOf(collection, document))),
      ),
    ),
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
