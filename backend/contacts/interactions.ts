import { chunk } from '@/domain/lists';

import type { UserScope } from '../records/user-scope';

const CONTACTS_PER_TRANSACTION = 200;

export interface Interaction {
  contactId: string;
  at: number;
}

/** Moves each contact's last interaction forward: never back, and never into the future. */
export async function recordInteractions(
  user: UserScope,
  interactions: readonly Interaction[],
): Promise<void> {
  const now = user.server.now();
  const latest = new Map<string, number>();
  for (const { contactId, at } of interactions)
    latest.set(contactId, Math.max(latest.get(contactId) ?? 0, Math.min(at, now)));

  for (const ids of chunk([...latest.keys()], CONTACTS_PER_TRANSACTION)) {
    await user.transact(async (transaction) => {
      for (const { id, lastInteractionAt } of await transaction.getMany('contacts', ids)) {
        const at = latest.get(id) ?? 0;
        if (at > (lastInteractionAt ?? 0))
          transaction.update('contacts', id, { lastInteractionAt: at });
      }
    });
  }
}
