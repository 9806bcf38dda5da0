import { foreseeAlerts } from '@/domain/alerts/foresee';
import { planNotifications, type NotificationPlan } from '@/domain/alerts/notifications';

import type { Records } from '../records/records';
import type { PushService } from '../services/push-service';
import { notificationStore } from './state';

const PLAN_ROW = 'notifications';

/** Keeps the system's scheduled notifications in step with one user's records. */
export class Notifier {
  private last: Promise<void> = Promise.resolve();
  private registration?: { token: string | null };
  private isInStep = false;
  private isClosed = false;

  constructor(
    private readonly push: PushService,
    private readonly records: Records,
    private readonly onFailure: (error: unknown) => void,
  ) {}

  refresh(): Promise<void> {
    return this.inOrder(async () => {
      // The tour explains notifications before the system asks about them.
      if (this.isClosed || !this.records.profile?.tourDone) return;
      const isAllowed = await this.register();
      notificationStore.setState({ isBlocked: !isAllowed });
      if (isAllowed) await this.reschedule();
    });
  }

  close(): Promise<void> {
    this.isClosed = true;
    return this.inOrder(() => this.push.cancelAll());
  }

  /** Asks once in a run of the app, and registers again if the user allows it in the settings. */
  private async register(): Promise<boolean> {
    if (this.registration && !(await this.push.isAllowed())) return false;
    if (this.registration?.token) return true;
    const token = await this.push.register();
    this.registration = { token };
    if (token && !this.isClosed)
      this.records.update('users', this.records.uid, { deviceToken: token });
    return token !== null;
  }

  private async reschedule(): Promise<void> {
    const { records, push } = this;
    await records.load('alerts', 'contacts', 'commitments');
    const [before = { scheduled: [], told: {} }] = await records.disk.read<NotificationPlan>([
      PLAN_ROW,
    ]);
    const { profile } = records;
    if (!profile || this.isClosed) return;

    const now = Date.now();
    const known = {
      profile,
      contacts: records.all('contacts'),
      commitments: records.all('commitments'),
    };
    const foreseen = foreseeAlerts(known, now);
    const plan = planNotifications(before, {
      profile,
      raised: records.all('alerts'),
      foreseen,
      now,
    });

    const waiting = new Map(
      before.scheduled.filter(({ at }) => at > now).map((one) => [one.id, one]),
    );
    const kept = new Set(plan.scheduled.map(({ id }) => id));
    for (const id of waiting.keys()) if (!kept.has(id)) await push.cancel(id);
    for (const notification of plan.scheduled) {
      // Android drops what a force-stopped app had scheduled, so each run hands everything over once.
      const isScheduled =
        this.isInStep &&
        JSON.stringify(waiting.get(notification.id)) === JSON.stringify(notification);
      if (!isScheduled) await push.schedule(notification);
    }
    this.isInStep = true;
    await records.disk.write({ [PLAN_ROW]: plan });
  }

  private inOrder(work: () => Promise<void>): Promise<void> {
    return (this.last = this.last.then(work).catch(this.onFailure));
  }
}
