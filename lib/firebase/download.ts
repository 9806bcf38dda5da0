import {
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';

import type { CollectionName } from '@/constants/collections';
import { collections } from '@/types/records';

import type { Remote } from '../records/remote';
import { BEGINNING, changeOf, cursorOf, DOCUMENTS_PER_PAGE } from './snapshots';

export async function downloadCollection(
  collection: CollectionName,
  all: Query,
): ReturnType<Remote['download']> {
  // The cursor comes first, so that whatever changes during the download is heard afterwards.
  const [latest] = await documentsOf(query(all, orderBy('changedAt', 'desc'), limit(1)));
  if (!latest) return { records: [], cursor: BEGINNING };

  const { onDevice } = collections[collection];
  const parts = await Promise.all([
    onDevice
      ? documentsOf(query(all, orderBy(onDevice.by, 'desc'), limit(onDevice.newest)))
      : everyPageOf(all),
    onDevice?.always
      ? everyPageOf(query(all, where(onDevice.always.field, 'in', onDevice.always.values)))
      : [],
  ]);
  return {
    records: parts.flat().flatMap((document) => changeOf(collection, document).record ?? []),
    cursor: cursorOf(latest),
  };
}

async function documentsOf(wanted: Query): Promise<QueryDocumentSnapshot[]> {
  return (await getDocsFromServer(wanted)).docs;
}

async function everyPageOf(
  wanted: Query,
  after?: QueryDocumentSnapshot,
): Promise<QueryDocumentSnapshot[]> {
  const page = await documentsOf(
    query(wanted, ...(after ? [startAfter(after)] : []), limit(DOCUMENTS_PER_PAGE)),
  );
  return page.length < DOCUMENTS_PER_PAGE
    ? page
    : page.concat(await everyPageOf(wanted, page.at(-1)));
}
