import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentCreated, onDocumentUpdated } from 'firebase-functions/firestore';
import { onRequest, type HttpsFunction } from 'firebase-functions/https';
import { setGlobalOptions, type GlobalOptions } from 'firebase-functions/options';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';

import { createHttpApp } from './http';
import { leaseDueJobs } from './jobs/lease';
import { RUN_LIMIT_SECONDS, type JobBatch } from './jobs/store';
import { recordOf } from './records/read';
import type { Environment, Server } from './server';

interface Functions {
  api: HttpsFunction;
  leaseJobs: ScheduleFunction;
  runJobs: ReturnType<typeof onDocumentCreated<'jobBatches/{id}'>>;
  profileChanged: ReturnType<typeof onDocumentUpdated<'users/{uid}'>>;
}

/** `environment` is called on first use: secrets are absent while the CLI reads the functions. */
export function createFunctions(
  environment: () => Environment,
  options: GlobalOptions = {},
): Functions {
  setGlobalOptions({ memory: '1GiB', timeoutSeconds: RUN_LIMIT_SECONDS, ...options });

  let started: Server | undefined;
  function server(): Server {
    if (!started) {
      const given = environment();
      const app = initializeApp();
      started = { ...given, db: getFirestore(app), auth: getAuth(app) };
    }
    return started;
  }

  return {
    api: onRequest({ invoker: 'public' }, createHttpApp(server)),
    leaseJobs: onSchedule('every 1 minutes', async () => {
      await leaseDueJobs(server());
    }),
    runJobs: onDocumentCreated(
      { document: 'jobBatches/{id}', concurrency: 1 },
      async ({ data }) => {
        // Every function starts from this file, and the API must not wait for the jobs' libraries.
        const { runJobBatch } = await import('./jobs/run');
        if (data) await runJobBatch(server(), data.data() as JobBatch);
      },
    ),
    profileChanged: onDocumentUpdated(
      { document: 'users/{uid}', retry: true },
      async ({ data }) => {
        const { replanJobs } = await import('./jobs/plan');
        const before = data && recordOf('users', data.before);
        if (before) await replanJobs(server(), before);
      },
    ),
  };
}
