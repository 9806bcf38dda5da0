import { DAY } from '@/constants/time';

import type { UserScope } from '../records/user-scope';

export const ALERTS_KEPT_FOR = 90 * DAY;

export async function pruneAlerts(user: UserScope): Promise<void> {
  const old = await user.list('alerts', (all) =>
    all.where('showAt', '<', user.server.now() - ALERTS_KEPT_FOR),
  );
  await user.writeEach(old, (transaction, { id }) => transaction.remove('alerts', id));
}
