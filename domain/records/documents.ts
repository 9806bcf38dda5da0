import { z } from 'zod';

import type { CollectionName } from '@/constants/collections';
import { limits } from '@/constants/limits';
import { DAY } from '@/constants/time';
import { collections, type AnyRecord } from '@/types/records';

export type Fields = Record<string, unknown>;

export function collectionPath(uid: string, collection: CollectionName): string {
  return collection === 'users' ? 'users' : `users/${uid}/${collection}`;
}

const defaultsByCollection = new Map<CollectionName, Fields>();

/** What a record holds in the fields that its document lacks. */
export function defaultsOf(collection: CollectionName): Fields {
  let defaults = defaultsByCollection.get(collection);
  if (!defaults) {
    defaults = {};
    for (const [field, schema] of Object.entries(collections[collection].schema.shape)) {
      if (schema instanceof z.ZodDefault) defaults[field] = schema.def.defaultValue;
    }
    defaultsByCollection.set(collection, defaults);
  }
  return defaults;
}

/** Reads a Firestore document from either SDK. A tombstone or a missing document gives null. */
export function recordFromDocument(
  collection: CollectionName,
  document: Fields | undefined,
): AnyRecord | null {
  if (!document || document.deleted) return null;
  const { editedAt: _editedAt, ...fields } = document;
  return { ...defaultsOf(collection), ...fields, changedAt: changeTimeOf(document) } as AnyRecord;
}

export function changeTimeOf(document: Fields): number {
  return (document.changedAt as { toMillis(): number }).toMillis();
}

/** What stays of a deleted record, until Firestore's TTL policy removes it. */
export function tombstoneFields(deletedAt: number, now: number): Fields {
  return { deleted: true, deletedAt, expiresAt: new Date(now + limits.tombstoneDays * DAY) };
}
