import { AppState } from 'react-native';

import type { Records } from '../records/records';
import { whenSettled } from '../records/when-settled';
import type { Runtime } from '../runtime';
import { Notifier } from './notifier';
import { promptChecks } from './prompt-checks';
import { notificationStore } from './state';

const notifiers = new WeakMap<Records, Notifier>();

export function attachNotifications({ session, services, api, reportCrash }: Runtime): void {
  session.whileSignedIn(({ records }) => promptChecks(records, api));

  const { push } = services;
  // Without a PushService, alerts show in the alert list alone.
  if (!push) return;

  push.onReceive((toOpen) => notificationStore.setState({ toOpen }));
  session.whileSignedIn(({ records }) => {
    const notifier = new Notifier(push, records, reportCrash);
    notifiers.set(records, notifier);
    const refresh = (): void => void notifier.refresh();
    const stop = whenSettled(records, ['users', 'alerts', 'contacts', 'commitments'], refresh);
    // On leaving, timers may not run any more; on returning, the permission may have changed.
    const appState = AppState.addEventListener('change', refresh);
    return () => {
      stop();
      appState.remove();
      notificationStore.setState({ toOpen: null });
      void notifier.close();
    };
  });
}

/** For the background task, which must not end before its notifications are out. */
export async function refreshNotifications(records: Records): Promise<void> {
  await notifiers.get(records)?.refresh();
}
