import { createHash } from 'node:crypto';

import type { DocumentReference } from 'firebase-admin/firestore';

import { MINUTE } from '@/constants/time';

import type { UserScope } from '../records/user-scope';
import type { Server } from '../server';

export const RUN_LIMIT_SECONDS = 540;
/** Longer than a function may run, so a lease ends only after its worker has. */
export const LEASE_MS = 10 * MINUTE;
/**
 * Firestore takes about 500 writes a second to an index whose values only rise, so `dueAt` is
 * indexed behind a shard. One query can name 30 of them.
 */
export const SHARDS = 30;

export interface JobDocument {
  uid: string;
  shard: number;
  kind: string;
  /** When the scheduler next takes it: the planned time, or the end of the running lease. */
  dueAt: number | null;
  plannedAt: number | null;
  leaseId: string | null;
}

export interface JobBatch {
  id: string;
  jobIds: string[];
  /** A shard whose due jobs this invocation is to lease. */
  backlogShard?: number;
}

export function jobDocument(server: Server, uid: string, kind: string): DocumentReference {
  return server.db.collection('jobs').doc(`${uid}_${kind}`);
}

export function plannedJob(uid: string, kind: string, dueAt: number | null): JobDocument {
  const shard = createHash('sha256').update(uid).digest().readUInt32BE() % SHARDS;
  return { uid, shard, kind, dueAt, plannedAt: dueAt, leaseId: null };
}

/** Sets when a job runs next. A run that is under way finishes, but no longer decides that. */
export async function scheduleJob(user: UserScope, kind: string, dueAt: number): Promise<void> {
  await user.transact(({ firestore }) => {
    firestore.set(jobDocument(user.server, user.uid, kind), plannedJob(user.uid, kind, dueAt));
  });
}
