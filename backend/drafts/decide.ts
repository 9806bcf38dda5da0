import { limits } from '@/constants/limits';
import { AppError } from '@/domain/app-error';
import { checkApproval, isUndecided, type ShownDraft } from '@/domain/drafts/approval';

import { inTurn } from '../in-turn';
import type { RecordTransaction } from '../records/transaction';
import { readUsage } from '../records/usage';
import type { UserScope } from '../records/user-scope';
import { senderFor } from './sender';
import { watchForUnfinishedSend } from './unfinished';

async function requireVerifiedAddress({ server, uid, profile }: UserScope): Promise<void> {
  const { email, emailVerified } = await server.auth.getUser(uid);
  if (!emailVerified || email !== profile.email.toLowerCase())
    throw new AppError('drafts.errors.unverified');
}

async function countRelayedMail(user: UserScope, transaction: RecordTransaction): Promise<void> {
  const usage = await readUsage(user, transaction, 'relayedMails');
  if (usage.used >= limits.relayedMailsPerDay)
    throw new AppError('drafts.errors.dailyCap', { most: limits.relayedMailsPerDay });
  usage.add(1);
}

/** The only way to `approved`. It holds for exactly what was shown, and for one sending. */
export async function approveDraft(user: UserScope, id: string, shown: ShownDraft): Promise<void> {
  const { accountId, fromEmail } = await senderFor(
    user,
    (await user.require('drafts', id)).accountId,
  );
  if (!accountId) await requireVerifiedAddress(user);
  const isSameSender = fromEmail === shown.fromEmail;

  await inTurn(`${user.uid}/drafts/${id}`, () =>
    user.transact(async (transaction) => {
      checkApproval(await transaction.require('drafts', id), shown);
      if (!isSameSender) return transaction.update('drafts', id, { accountId, fromEmail });
      if (!accountId) await countRelayedMail(user, transaction);
      transaction.update('drafts', id, {
        accountId,
        status: 'approved',
        approvals: shown.approvals + 1,
        decidedAt: user.server.now(),
        error: null,
        serverReply: '',
      });
      watchForUnfinishedSend(user, transaction);
    }),
  );
  if (!isSameSender) throw new AppError('drafts.errors.senderChanged', { address: fromEmail });
}

export function rejectDraft(user: UserScope, id: string, rejectReason: string): Promise<void> {
  return user.transact(async (transaction) => {
    if (!isUndecided(await transaction.require('drafts', id)))
      throw new AppError('drafts.errors.decided');
    transaction.update('drafts', id, {
      status: 'rejected',
      rejectReason,
      decidedAt: user.server.now(),
    });
  });
}
