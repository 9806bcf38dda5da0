import type { CollectionName } from '@/constants/collections';
import { limits } from '@/constants/limits';
import { DAY, SECOND } from '@/constants/time';
import { meets } from '@/types/define-collection';
import { collections, type AnyRecord } from '@/types/records';

import { DeviceCopy, type SyncPoint } from './device-copy';
import type { Disk } from './disk';
import type { Change, Cursor, Remote } from './remote';
import { RetryTimer } from './retry-timer';

/** A write can commit just after a later-stamped one, so a cursor is trusted only after this long. */
const SETTLE_SECONDS = 2;

/** What the server is known to hold of one collection: loaded from disk, then kept current. */
export class Replica {
  readonly records = new Map<string, AnyRecord>();
  readonly copy: DeviceCopy;
  isLoaded = false;
  private syncPoint: SyncPoint | null = null;
  private loading?: Promise<void>;
  /** Records fetched one by one, which stay although they are older than the device keeps. */
  private readonly pinned = new Set<string>();
  private readonly deletedAt = new Map<string, number>();

  constructor(
    private readonly collection: CollectionName,
    disk: Disk,
    private readonly now: () => number,
    private readonly onChange: () => void,
  ) {
    this.copy = new DeviceCopy(disk, collection);
  }

  get hasSynced(): boolean {
    return this.syncPoint !== null;
  }

  load(): Promise<void> {
    return (this.loading ??= this.copy.load().then((saved) => {
      for (const record of saved?.records ?? []) this.records.set(record.id, record);
      this.syncPoint = saved?.syncPoint ?? null;
      this.isLoaded = true;
      this.onChange();
    }));
  }

  /** Keeps up with the server until the returned function is called. */
  follow(remote: Remote, onCurrent: () => void): () => void {
    const retry = new RetryTimer();
    let stopped = false;
    let stopListening: (() => void) | undefined;
    let settling: ReturnType<typeof setTimeout> | undefined;

    const onChanges = (changes: Change[], cursor: Cursor | null): void => {
      retry.reset();
      if (!cursor) return void this.apply(changes);
      this.markSynced(changes.length > 0 ? rewound(cursor) : cursor);
      void this.apply(changes).then(onCurrent);
      clearTimeout(settling);
      settling = setTimeout(() => {
        this.markSynced(cursor);
        void this.save();
      }, SETTLE_SECONDS * SECOND);
    };
    const onError = (): void => retry.schedule(connect);
    const connect = (): void => {
      this.catchUp(remote).then(
        (cursor) => {
          if (!stopped)
            stopListening = remote.listen(this.collection, cursor, { onChanges, onError });
        },
        () => stopped || onError(),
      );
    };
    connect();

    return () => {
      stopped = true;
      retry.reset();
      clearTimeout(settling);
      stopListening?.();
    };
  }

  /** Takes changes in, except those older than what it holds. Resolves once they are on disk. */
  apply(changes: Change[]): Promise<void> {
    for (const { id, changedAt, record } of changes) {
      const held = this.records.get(id);
      const heldAt = held?.changedAt ?? this.deletedAt.get(id) ?? 0;
      if (changedAt !== null && changedAt < heldAt) continue;
      if (record) {
        // A version that is heard again keeps its object, so that nothing is drawn again.
        const isHeld = changedAt === heldAt && JSON.stringify(record) === JSON.stringify(held);
        if (!isHeld) this.records.set(id, record);
      } else {
        this.records.delete(id);
        this.deletedAt.set(id, changedAt ?? heldAt);
      }
    }
    if (changes.length > 0) {
      this.evictOldest();
      this.onChange();
    }
    return this.save();
  }

  pin(record: AnyRecord): Promise<void> {
    this.pinned.add(record.id);
    return this.apply([{ id: record.id, changedAt: record.changedAt, record }]);
  }

  /** Where to listen from. Starts over when tombstones may have expired since the last sync. */
  private async catchUp(remote: Remote): Promise<Cursor> {
    await this.load();
    if (
      this.syncPoint &&
      this.now() - this.syncPoint.checkedAt < (limits.tombstoneDays - 1) * DAY
    ) {
      return this.syncPoint.cursor;
    }
    const outdated = [...this.records.values()].filter(({ id }) => !this.pinned.has(id));
    const { records, cursor } = await remote.download(this.collection);
    for (const record of outdated)
      if (this.records.get(record.id) === record) this.records.delete(record.id);
    this.markSynced(rewound(cursor));
    void this.apply(
      records.map((record) => ({ id: record.id, changedAt: record.changedAt, record })),
    );
    if (records.length === 0) this.onChange();
    return cursor;
  }

  private markSynced(cursor: Cursor): void {
    this.syncPoint = { cursor, checkedAt: this.now() };
  }

  private async save(): Promise<void> {
    if (this.syncPoint) await this.copy.save(this.records, this.syncPoint);
  }

  private evictOldest(): void {
    const { onDevice } = collections[this.collection];
    if (!onDevice || this.records.size <= onDevice.newest) return;
    const newestFirst = [...this.records.values()].sort(
      (a, b) => Number(b[onDevice.by]) - Number(a[onDevice.by]),
    );
    for (const record of newestFirst.slice(onDevice.newest)) {
      const stays =
        this.pinned.has(record.id) || (onDevice.always && meets(record, onDevice.always));
      if (!stays) this.records.delete(record.id);
    }
  }
}

function rewound({ seconds, nanoseconds }: Cursor): Cursor {
  return { seconds: seconds - SETTLE_SECONDS, nanoseconds };
}
