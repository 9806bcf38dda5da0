import { randomUUID } from 'node:crypto';

import { openProfile } from '@/backend/profile/open';
import type { Server } from '@/backend/server';
import type { Ports } from '@/dev/addresses';
import type { NewRecord } from '@/types/records';

export const PASSWORD = 'a test password';

/** A verified user who has seen the tour, with a profile and timed jobs. */
export async function createAccount(server: Server, profile: Partial<NewRecord<'users'>> = {}) {
  const email = profile.email ?? `user-${randomUUID().slice(0, 8)}@example.com`;
  const { uid } = await server.auth.createUser({ email, password: PASSWORD, emailVerified: true });
  return openProfile(server, uid, {
    name: 'Alex Morgan',
    locale: 'en',
    timezone: 'Europe/Zurich',
    tourDone: true,
    ...profile,
    email,
  });
}

export async function callAuthEmulator(ports: Ports, method: string, body: object) {
  const response = await fetch(
    `http://127.0.0.1:${ports.auth}/identitytoolkit.googleapis.com/v1/accounts:${method}?key=emulator`,
    {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ ...body, returnSecureToken: true }),
    },
  );
  return (await response.json()) as {
    idToken: string;
    localId: string;
    error?: { message: string };
  };
}

export async function idTokenOf(ports: Ports, email: string, password = PASSWORD) {
  return (await callAuthEmulator(ports, 'signInWithPassword', { email, password })).idToken;
}
