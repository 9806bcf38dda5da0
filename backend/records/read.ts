import type { DocumentSnapshot, Firestore, Query, Transaction } from 'firebase-admin/firestore';

import type { CollectionName } from '@/constants/collections';
import { AppError } from '@/domain/app-error';
import { collectionPath, recordFromDocument } from '@/domain/records/documents';
import type { RecordOf } from '@/types/records';

export function recordOf<Name extends CollectionName>(
  collection: Name,
  snapshot: DocumentSnapshot,
): RecordOf<Name> | null {
  return recordFromDocument(collection, snapshot.data()) as RecordOf<Name> | null;
}

export function recordsOf<Name extends CollectionName>(
  collection: Name,
  snapshots: DocumentSnapshot[],
): RecordOf<Name>[] {
  return snapshots
    .map((snapshot) => recordOf(collection, snapshot))
    .filter((record) => record !== null);
}

/** Reads one user's records, in a transaction or outside one. Tombstones are left out. */
export class RecordReader {
  constructor(
    protected readonly db: Firestore,
    readonly uid: string,
    private readonly transaction?: Transaction,
  ) {}

  /** The Firestore collection itself, for counts, projections and cursors. */
  collection(collection: CollectionName): FirebaseFirestore.CollectionReference {
    return this.db.collection(collectionPath(this.uid, collection));
  }

  /** A collection under the user that no client can read, such as secrets or sync state. */
  privateCollection(name: string): FirebaseFirestore.CollectionReference {
    return this.db.collection(`users/${this.uid}/${name}`);
  }

  async get<Name extends CollectionName>(
    collection: Name,
    id: string,
  ): Promise<RecordOf<Name> | null> {
    const [record] = await this.getMany(collection, [id]);
    return record ?? null;
  }

  async require<Name extends CollectionName>(
    collection: Name,
    id: string,
  ): Promise<RecordOf<Name>> {
    const record = await this.get(collection, id);
    if (!record) throw new AppError('errors.notFound');
    return record;
  }

  async getMany<Name extends CollectionName>(
    collection: Name,
    ids: Iterable<string>,
  ): Promise<RecordOf<Name>[]> {
    const documents = [...new Set(ids)].map((id) => this.collection(collection).doc(id));
    if (documents.length === 0) return [];
    return recordsOf(
      collection,
      await (this.transaction
        ? this.transaction.getAll(...documents)
        : this.db.getAll(...documents)),
    );
  }

  async list<Name extends CollectionName>(
    collection: Name,
    narrow: (query: Query) => Query = (all) => all,
  ): Promise<RecordOf<Name>[]> {
    const query = narrow(this.collection(collection));
    const { docs } = await (this.transaction ? this.transaction.get(query) : query.get());
    return recordsOf(collection, docs);
  }
}
