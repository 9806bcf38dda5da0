import { nanoid } from 'nanoid/non-secure';
import { createStore } from 'zustand/vanilla';

import { collectionNames, type CollectionName } from '@/constants/collections';
import { defaultsOf, type Fields } from '@/domain/records/documents';
import { applyEdit, withFields, type Edit } from '@/domain/records/edits';
import type { AnyRecord, NewRecord, RecordOf, RecordPatch } from '@/types/records';

import type { KeyValueStore } from '../services/storage';
import { COPY_FOLDER } from './device-copy';
import { Disk } from './disk';
import { EditQueue, recordKey } from './edit-queue';
import type { Remote } from './remote';
import { Replica } from './replica';
import { Sender } from './sender';
import { emptyState, type RecordsState } from './state';

/** One user's records: the server's copy with this device's unsent edits on top. */
export class Records {
  readonly store = createStore<RecordsState>(emptyState);
  /** Also for what belongs to this user on this device alone. It is wiped at sign-out. */
  readonly disk: Disk;
  private readonly replicas: Record<CollectionName, Replica>;
  private readonly queue: EditQueue;
  private readonly sender: Sender;
  private readonly shown = new WeakMap<Edit, { under?: AnyRecord; record?: AnyRecord }>();
  private remote: Remote | null = null;
  private unfollow: (() => void)[] = [];
  private lastEditAt = 0;

  private constructor(
    readonly uid: string,
    storage: KeyValueStore,
    private readonly now: () => number,
  ) {
    this.disk = new Disk(storage, uid);
    this.replicas = Object.fromEntries(
      collectionNames.map((name) => [
        name,
        new Replica(name, this.disk, now, () => this.publish(name)),
      ]),
    ) as Record<CollectionName, Replica>;
    this.queue = new EditQueue(this.disk, {
      makeRoom: () => this.dropDeviceCopy(),
      giveUp: () => this.store.setState({ storageFull: true }),
    });
    this.sender = new Sender(uid, this.queue, {
      confirm: ({ collection }, change) =>
        this.load(collection).then(() => this.replicas[collection].apply([change])),
      onSettled: ({ collection }) => this.publish(collection),
    });
  }

  /** Reads only the queue and the profile. Other collections load when they are first needed. */
  static async open(
    uid: string,
    storage: KeyValueStore,
    now: () => number = Date.now,
  ): Promise<Records> {
    const records = new Records(uid, storage, now);
    await records.queue.load();
    await records.load('users');
    return records;
  }

  async load(...collections: CollectionName[]): Promise<void> {
    await Promise.all(collections.map((name) => this.replicas[name].load()));
  }

  /** Syncs through `remote`, or stops syncing when it is null. */
  connect(remote: Remote | null, onCurrent?: () => void): void {
    this.unfollow.forEach((stop) => stop());
    this.remote = remote;
    const behind = new Set(collectionNames);
    const caughtUp = (name: CollectionName): void => {
      if (behind.delete(name) && behind.size === 0) onCurrent?.();
    };
    this.unfollow = remote
      ? collectionNames.map((name) => this.replicas[name].follow(remote, () => caughtUp(name)))
      : [];
    this.sender.connect(remote);
    this.store.setState({ connected: remote !== null });
  }

  async close(): Promise<void> {
    this.connect(null);
    await this.disk.close();
  }

  get profile(): RecordOf<'users'> | undefined {
    return this.get('users', this.uid);
  }

  get<Name extends CollectionName>(collection: Name, id: string): RecordOf<Name> | undefined {
    return this.store.getState().tables[collection].byId.get(id);
  }

  all<Name extends CollectionName>(collection: Name): readonly RecordOf<Name>[] {
    return this.store.getState().tables[collection].all;
  }

  /** Returns the id. Pass a removed record and its id to undo the removal. */
  create<Name extends CollectionName>(
    collection: Name,
    record: NewRecord<Name>,
    id: string = nanoid(),
  ): string {
    this.editFields(collection, id, { ...defaultsOf(collection), ...withoutUndefined(record) });
    return id;
  }

  /** Fields that keep their value are left out, so they do not outrank edits made elsewhere. */
  update<Name extends CollectionName>(
    collection: Name,
    id: string,
    patch: RecordPatch<Name>,
  ): void {
    const current: Fields | undefined = this.get(collection, id);
    const changed = Object.entries(withoutUndefined(patch)).filter(
      ([field, value]) => JSON.stringify(value) !== JSON.stringify(current?.[field]),
    );
    if (changed.length > 0) this.editFields(collection, id, Object.fromEntries(changed));
  }

  remove(collection: CollectionName, id: string): void {
    this.enqueue({ ...this.editOf(collection, id), removedAt: this.nextEditTime() });
  }

  /** Brings in a record that the device does not hold. False when the server has none either. */
  async fetch(collection: CollectionName, id: string): Promise<boolean> {
    await this.load(collection);
    const record = await this.remote?.fetch(collection, id);
    if (record) this.receive(collection, record);
    return Boolean(record);
  }

  /** Takes in a record that the API returned, without waiting for the listener to bring it. */
  receive(collection: CollectionName, record: AnyRecord): void {
    void this.replicas[collection].pin(record);
  }

  /** Sends the queue now. Resolves when it is empty or cannot be sent. */
  flush(): Promise<void> {
    return this.sender.flush();
  }

  dismissRefused(edit: Edit): void {
    this.queue.dismissRefused(edit);
    this.publish(edit.collection);
  }

  private editOf(collection: CollectionName, id: string): Edit {
    const base = this.replicas[collection].records.get(id) ?? null;
    return (
      this.queue.find(collection, id) ?? {
        collection,
        id,
        base,
        fields: {},
        times: {},
        removedAt: null,
      }
    );
  }

  private editFields(collection: CollectionName, id: string, fields: Fields): void {
    this.enqueue(withFields(this.editOf(collection, id), fields, this.nextEditTime()));
  }

  private nextEditTime(): number {
    return (this.lastEditAt = Math.max(this.now(), this.lastEditAt + 1));
  }

  private enqueue(edit: Edit): void {
    this.queue.put(edit);
    this.publish(edit.collection);
    this.sender.sendSoon();
  }

  private publish(collection: CollectionName): void {
    const { records, isLoaded, hasSynced } = this.replicas[collection];
    const { edits, refusedEdits } = this.queue;
    const byId = new Map(records);
    for (const edit of edits) {
      if (edit.collection !== collection) continue;
      const record = this.withEdit(records.get(edit.id), edit);
      if (record) byId.set(edit.id, record);
      else byId.delete(edit.id);
    }
    this.store.setState(({ tables, storageFull }) => ({
      tables: { ...tables, [collection]: { byId, all: [...byId.values()], isLoaded, hasSynced } },
      unsent: new Set(edits.map((edit) => recordKey(edit.collection, edit.id))),
      refused: refusedEdits,
      storageFull: storageFull && edits.length > 0,
    }));
  }

  /** The same object while nothing has changed, so that its row is not drawn again. */
  private withEdit(under: AnyRecord | undefined, edit: Edit): AnyRecord | undefined {
    const known = this.shown.get(edit);
    if (known && known.under === under) return known.record;
    const record = applyEdit(under, edit, this.uid);
    this.shown.set(edit, { under, record });
    return record;
  }

  /** The copy can be downloaded again and the queue cannot, so on a full disk the copy goes. */
  private async dropDeviceCopy(): Promise<void> {
    const rows = await this.disk.names(COPY_FOLDER);
    for (const replica of Object.values(this.replicas)) replica.copy.forget();
    await this.disk.remove(rows);
  }
}

function withoutUndefined(fields: object): Fields {
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));
}
