import { limits } from '@/constants/limits';
import { DAY } from '@/constants/time';
import { groupStories } from '@/domain/signals/stories';
import type { SignalItem } from '@/types/signal';

import { raiseAlertsIn } from '../alerts/raise';
import { inTurn } from '../in-turn';
import { derivedId } from '../keys';
import { readUsage } from '../records/usage';
import type { UserScope } from '../records/user-scope';

const NEWS_FOR = 2 * DAY;

/** One alert for each story, newest first, until the day's limit is reached. */
export async function raiseSignalAlerts(user: UserScope, urgent: SignalItem[]): Promise<void> {
  const now = user.server.now();
  const alerts = groupStories(urgent.filter(({ publishedAt }) => publishedAt > now - NEWS_FOR)).map(
    ({ id, lead }) =>
      ({
        id: derivedId('signal', id),
        kind: 'signal',
        title: lead.title,
        body: lead.sourceName,
        subject: { collection: 'signals', id: lead.id },
        showAt: now,
      }) as const,
  );
  if (alerts.length === 0 || !user.profile.alerts.signal) return;

  // The count and the alerts change in one transaction, so concurrent syncs share the limit.
  await inTurn(`${user.uid}/usage/signalAlerts`, () =>
    user.transact(async (transaction) => {
      const usage = await readUsage(user, transaction, 'signalAlerts');
      const left = limits.signalAlertsPerDay - usage.used;
      if (left <= 0) return;
      const raised = await raiseAlertsIn(transaction, user, alerts, left);
      if (raised > 0) usage.add(raised);
    }),
  );
}
