import type { Transaction } from 'firebase-admin/firestore';

import { DAY } from '@/constants/time';
import { chunk } from '@/domain/lists';

import type { Server } from '../server';
import { LEASE_MS, SHARDS, type JobBatch } from './store';

export const JOBS_PER_LEASE = 400;
export const JOBS_PER_BATCH = 8;

const allShards = [...Array(SHARDS).keys()];

/**
 * Leases due jobs and writes the batches whose trigger runs them. When more than a page is due, each
 * shard also gets a batch, so that the rest is leased by many invocations side by side.
 */
export async function leaseDueJobs(server: Server): Promise<JobBatch[]> {
  const batches = await leasePage(server, allShards, server.now());
  if (!isFullPage(batches)) return batches;
  const backlogs = await server.db.runTransaction(async (transaction) =>
    allShards.map((shard) => addBatch(server, transaction, { jobIds: [], backlogShard: shard })),
  );
  return [...batches, ...backlogs];
}

export async function leaseBacklog(server: Server, shard: number): Promise<void> {
  const dueBy = server.now();
  while (isFullPage(await leasePage(server, [shard], dueBy)));
}

function isFullPage(batches: JobBatch[]): boolean {
  return batches.flatMap(({ jobIds }) => jobIds).length === JOBS_PER_LEASE;
}

function leasePage(server: Server, shards: number[], dueBy: number): Promise<JobBatch[]> {
  const due = server.db
    .collection('jobs')
    .where('shard', 'in', shards)
    .where('dueAt', '<=', dueBy)
    .orderBy('dueAt')
    .limit(JOBS_PER_LEASE)
    .select();
  return server.db.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(due);
    return chunk(docs, JOBS_PER_BATCH).map((jobs) => {
      const batch = addBatch(server, transaction, { jobIds: jobs.map(({ id }) => id) });
      for (const { ref } of jobs)
        transaction.update(ref, { dueAt: server.now() + LEASE_MS, leaseId: batch.id });
      return batch;
    });
  });
}

function addBatch(
  { db, now }: Server,
  transaction: Transaction,
  work: Omit<JobBatch, 'id'>,
): JobBatch {
  const document = db.collection('jobBatches').doc();
  const batch = { ...work, id: document.id };
  transaction.create(document, { ...batch, expiresAt: new Date(now() + DAY) });
  return batch;
}
