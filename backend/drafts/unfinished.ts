import { MINUTE } from '@/constants/time';
import type { TextKey } from '@/locales';
import type { Draft } from '@/types/draft';

import type { Job } from '../jobs/job';
import { jobDocument, LEASE_MS, plannedJob } from '../jobs/store';
import type { RecordTransaction } from '../records/transaction';
import type { UserScope } from '../records/user-scope';

export const UNFINISHED_SENDS = 'unfinishedSends';

/** Planned with the approval itself, so that no death of a worker comes between the two. */
export function watchForUnfinishedSend(
  { server, uid }: UserScope,
  { firestore }: RecordTransaction,
): void {
  firestore.set(
    jobDocument(server, uid, UNFINISHED_SENDS),
    plannedJob(uid, UNFINISHED_SENDS, server.now() + MINUTE),
  );
}

function workerGoneAt({ decidedAt }: Draft): number {
  return (decidedAt ?? 0) + LEASE_MS;
}

/** Hands drafts whose worker died back to the user. It never sends. */
export const unfinishedSends: Job = {
  firstDueAt: () => null,
  run: (user) =>
    user.transact(async (transaction) => {
      const now = user.server.now();
      const underWay = await transaction.list('drafts', (all) =>
        all.where('status', 'in', ['approved', 'sending']),
      );
      for (const { id, status } of underWay.filter((draft) => workerGoneAt(draft) <= now)) {
        const error: TextKey =
          status === 'sending' ? 'drafts.errors.maybeSent' : 'drafts.errors.interrupted';
        transaction.update('drafts', id, { status: 'failed', error });
      }
      const later = underWay.map(workerGoneAt).filter((at) => at > now);
      return later.length > 0 ? Math.min(...later) : null;
    }),
};
