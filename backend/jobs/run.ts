import { GrpcStatus, type DocumentReference } from 'firebase-admin/firestore';

import { logFailure } from '../log';
import { DELETION_JOB, finishDeletion } from '../privacy/deletion';
import { openUser } from '../records/user-scope';
import type { Server } from '../server';
import { leaseBacklog } from './lease';
import { jobs } from './registry';
import { plannedJob, type JobBatch, type JobDocument } from './store';

const REPLANNED_OR_DELETED = [GrpcStatus.FAILED_PRECONDITION, GrpcStatus.NOT_FOUND];

export async function runJobBatch(server: Server, batch: JobBatch): Promise<void> {
  // The leases, not the batch, make sure that the work happens.
  await server.db.collection('jobBatches').doc(batch.id).delete();
  if (batch.backlogShard !== undefined) await leaseBacklog(server, batch.backlogShard);
  // All at once, so that one user's slow server holds up nobody else.
  await Promise.all(
    batch.jobIds.map((id) =>
      runJob(server, server.db.collection('jobs').doc(id), batch.id).catch((error: unknown) =>
        logFailure(`job ${id}`, error),
      ),
    ),
  );
}

async function runJob(server: Server, document: DocumentReference, leaseId: string): Promise<void> {
  const snapshot = await document.get();
  const leased = snapshot.data() as JobDocument | undefined;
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
  await document
    .update({ ...plannedJob(uid, kind, nextDueAt) }, { lastUpdateTime: snapshot.updateTime })
    .catch((error: { code: GrpcStatus }) => {
      if (!REPLANNED_OR_DELETED.includes(error.code)) throw error;
    });
}
