import path from 'node:path';

import { openProfile } from '@/backend/profile/open';
import type { UserScope } from '@/backend/records/user-scope';
import type { Server } from '@/backend/server';

import type { Ports } from '../addresses';
import { loadFolder } from '../stack/load-folder';
import { testLogin } from '../test-login';

/** A file in steps/. They run in the order of their names, and date everything from today. */
interface SampleStep {
  addSample: (user: UserScope, ports: Ports) => Promise<void>;
}

/** Gives the test login a lived-in account, unless it has one from an earlier run. */
export async function createSampleAccount(server: Server, ports: Ports): Promise<void> {
  const { email, password, name } = testLogin;
  const { users } = await server.auth.getUsers([{ email }]);
  if (users.length > 0) return;

  const { uid } = await server.auth.createUser({ email, password, emailVerified: true });
  const timezone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  const user = await openProfile(server, uid, {
    email,
    name,
    signature: 'Claire',
    locale: 'en',
    timezone,
    tourDone: true,
  });
  await addSampleData(user, ports);
}

export async function addSampleData(user: UserScope, ports: Ports): Promise<void> {
  const steps = await loadFolder<SampleStep>(path.join(__dirname, 'steps'));
  for (const { addSample } of steps.values()) await addSample(user, ports);
}
