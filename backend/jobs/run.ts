import type { DocumentReference } from 'firebase-admin/firestore';
import pLimit from 'p-limit';

import { logFailure } from '../log';
import { DELETION_JOB, finishDeletion } from '../privacy/deletion';
import { openUser } from '../records/user-scope';
import type { Server } from '../server';
import { jobs } from './registry';
import { plannedJob, type JobBatch, type JobDocument } from './store';

const JOBS_AT_ONCE = 4;

export async function runJobBatch(server: Server, batch: JobBatch): Promise<void> {
  // The leases, not the batch, make sure that the work happens.
  await server.db.collection('jobBatches').doc(batch.id).delete();
  const limit = pLimit(JOBS_AT_ONCE);
  await Promise.all(
    batch.jobIds.map((id) =>
      limit(runJob, server, server.db.collection('jobs').doc(id), batch.id).catch(
        (error: unknown) => logFailure(`job ${id}`, error),
      ),
    ),
  );
}

async function runJob(server: Server, document: DocumentReference, leaseId: string): Promise<void> {
  const leased = (await document.get()).data() as JobDocument | undefined;
  if (leased?.leaseId !== leaseId) return;
  const { uid, kind, plannedAt } = leased;
  if (kind === DELETION_JOB) return finishDeletion(server, uid);

  const job = jobs[kind];
  const user = await openUser(server, uid);
  if (!job || !user) {
    await document.delete();
    return;
  }
  const nextDueAt = await job.run(user, plannedAt ?? server.now());
  await user.transact(async ({ firestore }) => {
    const stillLeased = (await firestore.get(document)).get('leaseId') === leaseId;
    if (stillLeased) firestore.set(document, plannedJob(uid, kind, nextDueAt));
  });
}
