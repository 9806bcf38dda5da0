import type { DocumentReference } from 'firebase-admin/firestore';
import pLimit from 'p-limit';

import type { CollectionName } from '@/constants/collections';
import { AppError } from '@/domain/app-error';
import { chunk, chunkByLength } from '@/domain/lists';
import { localDateOf } from '@/domain/local-time';
import { translatorFor, type Translate } from '@/locales';
import type { NewRecord, RecordPatch } from '@/types/records';
import type { User } from '@/types/user';

import type { Server } from '../server';
import { recordOf, RecordReader } from './read';
import { RecordTransaction } from './transaction';

const WRITES_PER_BATCH = 400;
/** Well inside a commit's 10 MiB, even at three bytes a character. */
const CHARACTERS_PER_BATCH = 1_000_000;
const BATCHES_AT_ONCE = 4;

export function deletionMarker(server: Server, uid: string): DocumentReference {
  return server.db.collection('deletions').doc(uid);
}

/** Everything that a request or job may touch: one user's records, and the server's means. */
export class UserScope extends RecordReader {
  /** Translates into the user's language. */
  readonly t: Translate;

  constructor(
    readonly server: Server,
    readonly profile: User,
  ) {
    super(server.db, profile.id);
    this.t = translatorFor(profile.locale);
  }

  /** The user's local date. */
  today(): string {
    return localDateOf(this.server.now(), this.profile.timezone);
  }

  transact<Result>(work: Work<Result>): Promise<Result> {
    return transactFor(this.server, this.uid, work);
  }

  put<Name extends CollectionName>(
    collection: Name,
    id: string,
    record: NewRecord<Name>,
  ): Promise<void> {
    return this.transact((transaction) => transaction.put(collection, id, record));
  }

  /** Changes some fields, unless the record is gone. */
  update<Name extends CollectionName>(
    collection: Name,
    id: string,
    patch: RecordPatch<Name>,
  ): Promise<void> {
    return this.transact(async (transaction) => {
      if (await transaction.get(collection, id)) transaction.update(collection, id, patch);
    });
  }

  /** Private documents need no tombstones, since no device has them. */
  deletePrivate(documents: readonly { ref: DocumentReference }[]): Promise<void> {
    const paths = documents.map(({ ref }) => ref.path);
    return this.writeEach(paths, ({ firestore }, path) => firestore.delete(this.db.doc(path)));
  }

  /** Writes for any number of items, in concurrent batches that are each atomic. */
  async writeEach<Item>(
    items: readonly Item[],
    write: (transaction: RecordTransaction, item: Item) => void,
  ): Promise<void> {
    const limit = pLimit(BATCHES_AT_ONCE);
    const batches = chunk(items, WRITES_PER_BATCH).flatMap((batch) =>
      chunkByLength(batch, CHARACTERS_PER_BATCH),
    );
    await Promise.all(
      batches.map((batch) =>
        limit(() =>
          this.transact((transaction) => batch.forEach((item) => write(transaction, item))),
        ),
      ),
    );
  }
}

type Work<Result> = (transaction: RecordTransaction) => Result | Promise<Result>;

/** The one way to write for a user. It fails once their deletion has begun, so nothing comes back. */
export function transactFor<Result>(
  server: Server,
  uid: string,
  work: Work<Result>,
): Promise<Result> {
  return server.db.runTransaction(
    async (transaction) => {
      const marker = await transaction.get(deletionMarker(server, uid));
      if (marker.exists) throw new AppError('errors.accountDeleted');
      return work(new RecordTransaction(server.db, uid, transaction, server.now()));
    },
    { maxAttempts: 10 },
  );
}

/** Null when the user has no profile or is being deleted. */
export async function openUser(server: Server, uid: string): Promise<UserScope | null> {
  const [document, marker] = await server.db.getAll(
    server.db.collection('users').doc(uid),
    deletionMarker(server, uid),
  );
  const profile = document && !marker?.exists ? recordOf('users', document) : null;
  return profile && new UserScope(server, profile);
}
