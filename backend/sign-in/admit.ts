import { randomBytes } from 'node:crypto';

import { AppError } from '@/domain/app-error';

import { deletionMarker, transactFor } from '../records/user-scope';
import type { Server } from '../server';
import { claimMarker } from './claim';

interface ProvenAddress {
  email: string;
  newPassword?: string;
  /** Who the caller was already signed in as. */
  callerUid?: string;
}

/** The account of someone who has just proved an address: made, confirmed or claimed for them. */
export async function admitOwner(
  server: Server,
  { email, newPassword, callerUid }: ProvenAddress,
): Promise<string> {
  const proven = { emailVerified: true, ...(newPassword && { password: newPassword }) };
  const [existing] = (await server.auth.getUsers([{ email }])).users;
  if (!existing) return (await server.auth.createUser({ email, ...proven })).uid;

  const { uid } = existing;
  if ((await deletionMarker(server, uid).get()).exists) throw new AppError('errors.accountDeleted');
  if (!existing.emailVerified && callerUid !== uid) await shutOutRegistrant(server, uid);
  await server.auth.updateUser(uid, proven);
  return uid;
}

/**
 * Whoever registered the address may not be its owner, so their password, sessions and links go.
 * The records stay, since it is usually the same person on another device.
 */
async function shutOutRegistrant(server: Server, uid: string): Promise<void> {
  await server.auth.updateUser(uid, { password: randomBytes(24).toString('base64') });
  await server.auth.revokeRefreshTokens(uid);
  await transactFor(server, uid, async (transaction) => {
    const profile = await transaction.get('users', uid);
    const linked = await transaction.list('accounts');
    const secrets = await transaction.firestore.get(transaction.privateCollection('secrets'));
    transaction.firestore.set(claimMarker(server, uid), { claimedAt: server.now() });
    if (profile) transaction.update('users', uid, { deviceToken: null });
    for (const { id } of linked) transaction.update('accounts', id, { status: 'expired' });
    for (const { ref } of secrets.docs) transaction.firestore.delete(ref);
  });
}
