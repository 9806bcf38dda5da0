import { randomUUID } from 'node:crypto';

import { leaseDueJobs } from '@/backend/jobs/lease';
import { jobs } from '@/backend/jobs/registry';
import { runJobBatch } from '@/backend/jobs/run';
import { openUser, type UserScope } from '@/backend/records/user-scope';
import { appRouter } from '@/backend/trpc/app-router';
import { emulatedServer } from '@/dev/backend/emulated-server';
import { loopbackSettings } from '@/dev/settings';
import type { NewRecord } from '@/types/records';

import { createAccount, idTokenOf } from './accounts';
import { emulatorPorts } from './ports';

/**
 * The real backend in this process, with a database of its own and a clock that the test moves.
 * Every outside server is down unless `settings` points at one that the test started.
 */
export function createBackend({
  now = Date.now(),
  settings = {},
}: { now?: number | string; settings?: Record<string, string> } = {}) {
  const clock = { now: new Date(now).getTime() };
  const database = `demo-${randomUUID().slice(0, 8)}`;
  const server = {
    ...emulatedServer(emulatorPorts, { ...loopbackSettings(emulatorPorts), ...settings }, database),
    now: () => clock.now,
  };
  const apiFor = (idToken?: string, callerAddress = '127.0.0.1') =>
    appRouter.createCaller({ server, idToken, callerAddress });

  return {
    server,
    clock,
    database,
    apiFor,

    async createUser(profile: Partial<NewRecord<'users'>> = {}) {
      const user = await createAccount(server, profile);
      const idToken = await idTokenOf(emulatorPorts, user.profile.email);
      return { user, idToken, api: apiFor(idToken) };
    },

    /** One turn of the scheduler and its trigger. */
    async runDueJobs() {
      await Promise.all((await leaseDueJobs(server)).map((batch) => runJobBatch(server, batch)));
    },

    /** Runs one job now, with the user's current profile. Returns when it wants to run next. */
    async runJob({ uid }: UserScope, kind: string) {
      return jobs[kind].run(await openUser(server, uid), clock.now);
    },
  };
}
