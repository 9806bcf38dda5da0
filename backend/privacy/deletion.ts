import { DAY } from '@/constants/time';

import { jobDocument, LEASE_MS, plannedJob } from '../jobs/store';
import { deletionMarker } from '../records/user-scope';
import type { Server } from '../server';

export const DELETION_JOB = 'deletion';

/** Marks the user as deleted, which stops every write, and leaves a job in case this run dies. */
export async function beginDeletion(server: Server, uid: string): Promise<void> {
  await server.db
    .batch()
    .set(deletionMarker(server, uid), { expiresAt: new Date(server.now() + 30 * DAY) })
    .set(
      jobDocument(server, uid, DELETION_JOB),
      plannedJob(uid, DELETION_JOB, server.now() + LEASE_MS),
    )
    .commit();
}

export async function finishDeletion(server: Server, uid: string): Promise<void> {
  await server.db.recursiveDelete(server.db.collection('users').doc(uid));
}
