import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';

import type { CollectionName } from '@/constants/collections';
import { tombstoneFields, type Fields } from '@/domain/records/documents';
import { collections, type NewRecord, type RecordPatch } from '@/types/records';

import { RecordReader } from './read';

/** Reads, then writes, one user's records atomically. Every write moves the sync cursor. */
export class RecordTransaction extends RecordReader {
  constructor(
    db: Firestore,
    uid: string,
    /** For documents in private collections. */
    readonly firestore: Transaction,
    private readonly now: number,
  ) {
    super(db, uid, firestore);
  }

  /** Creates or replaces a record, after checking it against its schema. */
  put<Name extends CollectionName>(collection: Name, id: string, record: NewRecord<Name>): void {
    this.replace(collection, id, collections[collection].schema.parse(record));
  }

  /** Changes some fields. Read the record first: it may have been deleted. */
  update<Name extends CollectionName>(
    collection: Name,
    id: string,
    patch: RecordPatch<Name>,
  ): void {
    this.firestore.update(this.collection(collection).doc(id), {
      ...patch,
      changedAt: FieldValue.serverTimestamp(),
    });
  }

  remove(collection: CollectionName, id: string): void {
    this.replace(collection, id, tombstoneFields(this.now, this.now));
  }

  private replace(collection: CollectionName, id: string, fields: Fields): void {
    this.firestore.set(this.collection(collection).doc(id), {
      ...fields,
      id,
      userId: this.uid,
      changedAt: FieldValue.serverTimestamp(),
    });
  }
}
