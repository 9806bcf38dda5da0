import { DAY } from '@/constants/time';
import { chunk } from '@/domain/lists';

import type { Server } from '../server';
import { LEASE_MS, type JobBatch } from './store';

const JOBS_PER_LEASE = 400;
const JOBS_PER_BATCH = 8;

/** Leases every due job and writes the batches whose trigger runs them. */
export async function leaseDueJobs(server: Server): Promise<JobBatch[]> {
  const now = server.now();
  const batches: JobBatch[] = [];
  for (;;) {
    const leased = await leasePage(server, now);
    batches.push(...leased);
    if (leased.length < JOBS_PER_LEASE / JOBS_PER_BATCH) return batches;
  }
}

function leasePage({ db, now }: Server, dueBy: number): Promise<JobBatch[]> {
  const due = db
    .collection('jobs')
    .where('dueAt', '<=', dueBy)
    .orderBy('dueAt')
    .limit(JOBS_PER_LEASE)
    .select();
  return db.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(due);
    return chunk(docs, JOBS_PER_BATCH).map((jobs) => {
      const document = db.collection('jobBatches').doc();
      const batch = { id: document.id, jobIds: jobs.map(({ id }) => id) };
      for (const { ref } of jobs)
        transaction.update(ref, { dueAt: now() + LEASE_MS, leaseId: batch.id });
      transaction.create(document, { ...batch, expiresAt: new Date(now() + DAY) });
      return batch;
    });
  });
}
