import { DAY } from '@/constants/time';

import { jobDocument, LEASE_MS, plannedJob } from '../jobs/store';
import { deletionMarker } from '../records/user-scope';
import type { Server } from '../server';
import { codeDocument } from '../sign-in/codes';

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

/** Every step can be repeated, and the job that would repeat them goes last. */
export async function finishDeletion(server: Server, uid: string): Promise<void> {
  const { db, auth } = server;
  const profile = db.collection('users').doc(uid);
  // First, since its disappearance is what makes the user's other devices wipe themselves.
  await profile.delete();
  await db.recursiveDelete(profile);

  const ownJob = jobDocument(server, uid, DELETION_JOB);
  const { docs: jobs } = await db.collection('jobs').where('uid', '==', uid).get();
  await Promise.all(jobs.filter(({ id }) => id !== ownJob.id).map(({ ref }) => ref.delete()));

  const [account] = (await auth.getUsers([{ uid }])).users;
  if (account?.email) await codeDocument(server, account.email).delete();
  if (account) await auth.deleteUsers([uid]);
  await ownJob.delete();
}
