import { Timestamp } from 'firebase-admin/firestore';

import { searchedCollections } from '@/domain/search/sources';

import { inTurn } from '../in-turn';
import { pack, unpack } from '../packing';
import { SETTLE_MS } from '../records/changes';
import type { UserScope } from '../records/user-scope';
import { emptyArchive, extendArchive, type Archive } from './archive';
import { entriesSince, keyOf, type Entry } from './entries';

/** An index of another format is built anew. Raise the number when terms or pages change. */
const FORMAT = `2 ${searchedCollections.join()}`;
const RECENT_CHARACTERS = 250_000;

/** The one document of the index that changes. */
export interface IndexHead {
  format: string;
  /** Every change up to this server time is in the index. */
  cursor: number;
  archive: Archive;
  /** Changes since the archive was written. They outrank what it says of the same records. */
  recent: Entry[];
}

/** Brings the index up to date. With nothing new it writes nothing, and with little, one document. */
export function catchUp(user: UserScope): Promise<IndexHead> {
  return inTurn(`${user.uid}/search`, async () => {
    const snapshot = await user.privateCollection('searchIndex').doc('head').get();
    const before = headOf(snapshot.get('packed') as Buffer | undefined);
    const changes = await entriesSince(user, Timestamp.fromMillis(before.cursor));
    if (changes.length === 0) return before;

    const cursor = snapshot.readTime.toMillis() - SETTLE_MS;
    const head = await withChanges(user, { ...before, cursor }, changes);
    await user.transact(async ({ firestore }) => {
      // If another run got there first, its head is as good, and later runs may have built on it.
      const { updateTime } = await firestore.get(snapshot.ref);
      if (updateTime?.valueOf() === snapshot.updateTime?.valueOf())
        firestore.set(snapshot.ref, { packed: pack(head) });
    });
    return head;
  });
}

function headOf(packed: Buffer | undefined): IndexHead {
  const stored = packed && unpack<IndexHead>(packed);
  if (stored?.format === FORMAT) return stored;
  const archive = { ...emptyArchive, generation: stored?.archive.generation ?? 0 };
  return { format: FORMAT, cursor: 0, archive, recent: [] };
}

async function withChanges(user: UserScope, head: IndexHead, changes: Entry[]): Promise<IndexHead> {
  const latest = new Map([...head.recent, ...changes].map((entry) => [keyOf(entry), entry]));
  const recent = [...latest.values()];
  let room = RECENT_CHARACTERS;
  const fits = recent.every((entry) => (room -= JSON.stringify(entry).length) >= 0);
  if (fits) return { ...head, recent };
  return { ...head, archive: await extendArchive(user, head.archive, recent), recent: [] };
}
