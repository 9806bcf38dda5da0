import type { Query } from 'firebase-admin/firestore';

import type { CollectionName } from '@/constants/collections';
import { chunk } from '@/domain/lists';
import type { RecordOf } from '@/types/records';

import type { RecordReader } from './read';

/** Firestore's limit for a query. Two lists in one query multiply. */
export const MOST_ALTERNATIVES = 30;

/** The records whose field matches one of any number of values. */
export async function listMatching<Name extends CollectionName>(
  reader: RecordReader,
  collection: Name,
  [field, operator, values]: [string, 'in' | 'array-contains-any', Iterable<string>],
): Promise<RecordOf<Name>[]> {
  const found = await Promise.all(
    chunk([...new Set(values)], MOST_ALTERNATIVES).map((some) =>
      reader.list(collection, (all) => all.where(field, operator, some)),
    ),
  );
  return found.flat();
}

export async function countOf(query: Query): Promise<number> {
  return (await query.count().get()).data().count;
}

/** Reads the first records of a query, and only counts the rest. */
export async function firstAndTotal<Name extends CollectionName>(
  reader: RecordReader,
  collection: Name,
  most: number,
  narrow: (query: Query) => Query,
): Promise<{ first: RecordOf<Name>[]; total: number }> {
  const first = await reader.list(collection, (all) => narrow(all).limit(most));
  const total =
    first.length < most ? first.length : await countOf(narrow(reader.collection(collection)));
  return { first, total };
}
