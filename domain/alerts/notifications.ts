import { DAY, MINUTE } from '@/constants/time';
import { translatorFor } from '@/locales';
import type { Alert } from '@/types/alert';
import type { User } from '@/types/user';

import { HEAD_START_MS } from '../briefs/timing';
import { groupBy } from '../lists';
import { localTimeOf } from '../local-time';
import type { AlertContent } from './causes';
import { isSwitchedOn } from './switches';

/** iOS keeps 64. */
const MOST_SCHEDULED = 60;
const NEWS_FOR_MS = 2 * DAY;
const REMEMBERED_FOR_MS = 14 * DAY;
const NAMED_IN_GROUP = 3;
const night = { from: '22:00', until: '07:00', earliestEnd: '05:00' };

export interface Notification extends Pick<AlertContent, 'id' | 'title' | 'body' | 'subject'> {
  at: number;
  silent: boolean;
  causes: string[];
}

/** What one device has scheduled, and when it told the user of each earlier cause. */
export interface NotificationPlan {
  scheduled: Notification[];
  told: Record<string, number>;
}

interface Situation {
  profile: User;
  raised: readonly Alert[];
  foreseen: readonly AlertContent[];
  now: number;
}

function causeOf({ id, kind, subject }: AlertContent): string {
  return kind === 'brief' ? subject.id : id;
}

/** What the device should have scheduled now, such that it tells each cause once. */
export function planNotifications(
  before: NotificationPlan,
  { profile, raised, foreseen, now }: Situation,
): NotificationPlan {
  const told = Object.fromEntries([
    ...Object.entries(before.told).filter(([, at]) => at > now - REMEMBERED_FOR_MS),
    ...before.scheduled.flatMap(({ causes, at }) =>
      at <= now ? causes.map((cause) => [cause, at] as const) : [],
    ),
  ]);
  const planned = new Set(before.scheduled.flatMap(({ causes }) => causes));
  // The server makes no brief for a time that was chosen within its head start.
  const expected = foreseen.filter(
    (alert) =>
      alert.kind !== 'brief' || alert.showAt >= now + HEAD_START_MS || planned.has(causeOf(alert)),
  );
  const byCause = new Map<string, AlertContent & { read?: boolean }>(
    [...expected, ...raised].map((alert) => [causeOf(alert), alert]),
  );
  const untold = [...byCause.values()].filter(
    (alert) =>
      !alert.read &&
      !(causeOf(alert) in told) &&
      alert.showAt > now - NEWS_FOR_MS &&
      isSwitchedOn(alert.kind, profile),
  );

  // Only a brief's alert is raised ahead of its time; any other is due, whatever this clock says.
  const timeOf = (alert: (typeof untold)[number]): number =>
    alert.showAt <= now || ('read' in alert && alert.kind !== 'brief')
      ? now
      : Math.ceil(alert.showAt / MINUTE) * MINUTE;
  const scheduled = [...groupBy(untold, (alert) => `${alert.kind}-${timeOf(alert)}`)]
    .map(([id, alerts]) => ({ id, alerts, at: timeOf(alerts[0]) }))
    .sort((a, b) => a.at - b.at)
    .slice(0, MOST_SCHEDULED)
    .map(({ id, alerts, at }) => ({
      id,
      at,
      silent: isNight(at, profile),
      causes: alerts.map(causeOf),
      ...wordingOf(alerts, profile),
    }));
  return { scheduled, told };
}

/** The night ends sooner for those who take their Morning Brief sooner. */
function isNight(at: number, { timezone, morningTime }: User): boolean {
  const time = localTimeOf(at, timezone);
  return (
    time >= night.from || time < night.earliestEnd || (time < night.until && time < morningTime)
  );
}

function wordingOf(
  alerts: [AlertContent, ...AlertContent[]],
  { locale, lockEnabled }: User,
): Pick<Notification, 'title' | 'body' | 'subject'> {
  const t = translatorFor(locale);
  const [first] = alerts;
  const count = alerts.length;
  const subject = count === 1 ? first.subject : { collection: 'alerts' as const, id: first.id };
  const counted = t(`alerts.counted.${first.kind}`, { count });
  if (lockEnabled) return { title: counted, body: t('alerts.openToSee'), subject };
  if (count === 1) return { title: first.title, body: first.body, subject };
  const lines = alerts
    .slice(0, NAMED_IN_GROUP)
    .map(({ kind, title, body }) => (kind === 'action' ? body : title));
  return { title: counted, body: lines.join('\n'), subject };
}
