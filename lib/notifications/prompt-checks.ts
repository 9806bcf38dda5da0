import { ALERT_CHECK_GAP_MS, overdueAlertId, overdueAlertTime } from '@/domain/alerts/causes';
import { driftAlertTime } from '@/domain/drift';

import type { ApiClient } from '../api';
import type { Records } from '../records/records';
import { whenSettled } from '../records/when-settled';

/** The versions of records on which the server's next timed check would come late. */
function urgentChanges(records: Records, now: number): string[] {
  const contacts = records
    .all('contacts')
    .filter((contact) => contact.driftAlerted !== (driftAlertTime(contact) ?? Infinity) <= now);
  const commitments = records
    .all('commitments')
    .filter(
      (commitment) =>
        commitment.changedAt > now - ALERT_CHECK_GAP_MS &&
        (overdueAlertTime(commitment) ?? Infinity) < now + ALERT_CHECK_GAP_MS &&
        !records.get('alerts', overdueAlertId(commitment)),
    );
  return [...contacts, ...commitments].map(({ id, changedAt }) => `${id} ${changedAt}`);
}

/** Asks the server to check for alerts as soon as the device can see that one is owed. */
export function promptChecks(records: Records, api: ApiClient): () => void {
  let asked = new Set<string>();
  return whenSettled(records, ['contacts', 'commitments'], () => {
    if (!records.store.getState().connected) return;
    const changes = urgentChanges(records, Date.now());
    if (changes.every((change) => asked.has(change))) return;
    asked = new Set(changes);
    // After a failure, the next change asks again, and the timed check comes in any case.
    api.alerts.check.mutate().catch(() => asked.clear());
  });
}
