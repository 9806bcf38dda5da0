import type { CollectionName } from '@/constants/collections';
import type { SourceRef } from '@/types/common';
import type { RecordOf } from '@/types/records';

import type { UserScope } from './user-scope';

/** A record of any collection, told apart by `collection`. */
export type Found = {
  [Name in CollectionName]: { collection: Name; record: RecordOf<Name> };
}[CollectionName];

export function foundIn<Name extends CollectionName>(
  collection: Name,
  records: RecordOf<Name>[],
): Found[] {
  return records.map((record) => ({ collection, record }) as Found);
}

/** In the order given, without those that are gone. */
export async function findAll(user: UserScope, sources: readonly SourceRef[]): Promise<Found[]> {
  const found = await Promise.all(
    sources.map(async ({ collection, id }) =>
      foundIn(collection, await user.getMany(collection, [id])),
    ),
  );
  return found.flat();
}
