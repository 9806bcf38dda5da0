import { SECOND } from '@/constants/time';

import { saveLatestBrief } from '../briefs/save-audio';
import { refreshNotifications } from '../notifications/attach';
import type { Runtime } from '../runtime';
import { attachWidgets } from './widgets';

/** iOS gives a background task about 30 seconds. */
const SYNC_LIMIT = 15 * SECOND;

/** What happens without a screen: edits are sent, widgets refreshed and the next brief fetched. */
export function attachBackgroundWork(runtime: Runtime): void {
  const { session, services } = runtime;
  const refreshWidgets = attachWidgets(runtime);

  async function work(): Promise<void> {
    const outOfTime = new Promise((resolve) => setTimeout(resolve, SYNC_LIMIT));
    await Promise.race([session.catchUp(), outOfTime]).finally(refreshWidgets);
    const account = await session.account();
    if (!account) return;
    await Promise.all([refreshNotifications(account.records), saveLatestBrief(runtime, account)]);
  }
  services.backgroundTask.register(work).catch(runtime.reportCrash);
}
