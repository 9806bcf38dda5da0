import { collectionNames, type CollectionName } from '@/constants/collections';

import type { ApiClient } from './api';
import type { OutgoingFile } from './services/files';

/** Every record on the server, also those too old for the device, as one JSON file. */
export async function exportEverything(api: ApiClient): Promise<OutgoingFile> {
  const collections = await Promise.all(
    collectionNames.map(async (name) => [name, await allRecords(api, name)] as const),
  );
  const contents = { exportedAt: new Date().toISOString(), ...Object.fromEntries(collections) };
  return {
    name: 'dayward-export.json',
    mimeType: 'application/json',
    text: JSON.stringify(contents, null, 1),
  };
}

async function allRecords(
  api: ApiClient,
  collection: CollectionName,
  after: string | null = null,
): Promise<object[]> {
  const { records, next } = await api.privacy.exportPage.query({ collection, after });
  return next ? [...records, ...(await allRecords(api, collection, next))] : records;
}
