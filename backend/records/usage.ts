import { DAY } from '@/constants/time';

import { inTurn } from '../in-turn';
import type { RecordTransaction } from './transaction';
import type { UserScope } from './user-scope';

export type UsageKind =
  'modelCalls' | 'signalAlerts' | 'automaticChases' | 'relayedMails' | 'requestedBriefs';

export interface DailyUsage {
  used: number;
  /** Counts more uses when the transaction commits. */
  add: (count: number) => void;
}

/** What the user has used on their local day, for a cap that holds together with other writes. */
export async function readUsage(
  user: UserScope,
  transaction: RecordTransaction,
  kind: UsageKind,
): Promise<DailyUsage> {
  const counter = user.privateCollection('usage').doc(`${user.today()}_${kind}`);
  const used = ((await transaction.firestore.get(counter)).get('used') as number | undefined) ?? 0;
  const expiresAt = new Date(user.server.now() + 7 * DAY);
  return {
    used,
    add: (count) => void transaction.firestore.set(counter, { used: used + count, expiresAt }),
  };
}

/** Takes one of today's uses. False when none is left. */
export function reserveUse(user: UserScope, kind: UsageKind, perDay: number): Promise<boolean> {
  return inTurn(`${user.uid}/usage/${kind}`, () =>
    user.transact(async (transaction) => {
      const usage = await readUsage(user, transaction, kind);
      if (usage.used >= perDay) return false;
      usage.add(1);
      return true;
    }),
  );
}
