import { AppError } from '@/domain/app-error';
import type { NewRecord } from '@/types/records';

import { planMissingJobs } from '../jobs/plan';
import { openUser, transactFor, type UserScope } from '../records/user-scope';
import type { Server } from '../server';

/** Creates the user's profile and timed jobs, where they do not exist yet. */
export async function openProfile(
  server: Server,
  uid: string,
  profile: Omit<NewRecord<'users'>, 'createdAt'>,
): Promise<UserScope> {
  await transactFor(server, uid, async (transaction) => {
    if (await transaction.get('users', uid)) return;
    transaction.put('users', uid, { ...profile, createdAt: server.now() });
  });
  const user = await openUser(server, uid);
  if (!user) throw new AppError('errors.accountDeleted');
  await planMissingJobs(user);
  return user;
}
