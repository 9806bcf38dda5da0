import { onRequest } from 'firebase-functions/https';

import { createFunctions } from '@/backend/functions';
import { readSettings } from '@/backend/settings';

import { loopbackOnly, publicAndLoopback } from './address-policy';

const addressPolicy = process.env.LOOPBACK_ONLY ? loopbackOnly : publicAndLoopback;

const functions = createFunctions(() => ({
  settings: readSettings(process.env),
  now: Date.now,
  addresses: addressPolicy(process.env.LOOPBACK_CERTIFICATE ?? ''),
}));

export const { api, runJobs, profileChanged } = functions;

/** The emulator never fires a scheduled function, so the dev stack calls this on a timer. */
export const tick = onRequest(async (_request, response) => {
  await functions.leaseJobs.run({ scheduleTime: new Date().toISOString() });
  response.end();
});
