import { revisedEvidence, type NewsItem } from '@/domain/scenarios/evidence';

import type { UserScope } from '../records/user-scope';

/** Attaches the items that match a watched sign to their scenario. Safe to repeat. */
export async function attachEvidence(
  user: UserScope,
  newSignals: readonly NewsItem[],
): Promise<void> {
  if (newSignals.length === 0) return;
  const watching = await user.list('scenarios', (all) => all.where('watches', '!=', []));
  const matched = watching.filter((scenario) => revisedEvidence(scenario, newSignals, 0));
  await Promise.all(matched.map(({ id }) => attachTo(user, id, newSignals)));
}

export function attachTo(user: UserScope, id: string, items: readonly NewsItem[]): Promise<void> {
  return user.transact(async (transaction) => {
    const scenario = await transaction.get('scenarios', id);
    const evidence = scenario && revisedEvidence(scenario, items, user.server.now());
    if (evidence) transaction.update('scenarios', id, { evidence });
  });
}
