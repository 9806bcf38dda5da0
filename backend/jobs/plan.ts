import type { User } from '@/types/user';

import { openUser, type UserScope } from '../records/user-scope';
import type { Server } from '../server';
import { jobs } from './registry';
import { jobDocument, plannedJob, scheduleJob, type JobDocument } from './store';

/** Gives the user a job document of every kind that they lack. */
export function planMissingJobs(user: UserScope): Promise<void> {
  const kinds = Object.entries(jobs);
  return user.transact(async ({ firestore }) => {
    const planned = await Promise.all(
      kinds.map(([kind]) => firestore.get(jobDocument(user.server, user.uid, kind))),
    );
    kinds.forEach(([kind, job], index) => {
      if (planned[index]?.exists) return;
      firestore.set(
        jobDocument(user.server, user.uid, kind),
        plannedJob(user.uid, kind, job.firstDueAt(user)),
      );
    });
  });
}

export async function replanJobs(server: Server, before: User): Promise<void> {
  const user = await openUser(server, before.id);
  if (!user) return;
  for (const [kind, { replan }] of Object.entries(jobs)) {
    if (!replan) continue;
    const planned = (await jobDocument(server, user.uid, kind).get()).data() as
      JobDocument | undefined;
    const dueAt = await replan(user, before, planned?.plannedAt ?? null);
    if (dueAt !== undefined) await scheduleJob(user, kind, dueAt);
  }
}
