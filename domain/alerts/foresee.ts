import { DAY, HOUR } from '@/constants/time';
import { translatorFor } from '@/locales';
import type { Commitment } from '@/types/commitment';
import type { Contact } from '@/types/contact';
import type { User } from '@/types/user';

import { briefId, deliveryOn, nextDelivery } from '../briefs/timing';
import { driftAlertTime } from '../drift';
import { addLocalDays } from '../local-time';
import { driftAlert, overdueAlert, overdueAlertTime, type AlertContent } from './causes';

const DAYS_AHEAD = 7;

interface Known {
  profile: User;
  contacts: readonly Contact[];
  commitments: readonly Commitment[];
}

/** The alerts that the coming week brings if nothing changes. */
export function foreseeAlerts(
  { profile, contacts, commitments }: Known,
  now: number,
): AlertContent[] {
  const t = translatorFor(profile.locale);
  const isAhead = (at: number | null): at is number =>
    at !== null && at > now && at < now + DAYS_AHEAD * DAY;

  const overdue = commitments.flatMap((commitment) => {
    const at = overdueAlertTime(commitment);
    return isAhead(at) ? overdueAlert(commitment, at, t) : [];
  });
  const drifting = contacts.flatMap((contact) => {
    const at = driftAlertTime(contact);
    // On the hour, so that people from one meeting or thread share a notification.
    return isAhead(at) ? driftAlert(contact, Math.ceil(at / HOUR) * HOUR, t) : [];
  });
  const briefs = (['morning', 'evening'] as const).flatMap((type) => {
    const first = nextDelivery(profile, type, now).date;
    return Array.from({ length: DAYS_AHEAD }, (_, days): AlertContent => {
      const { date, at } = deliveryOn(profile, type, addLocalDays(first, days));
      const id = briefId(type, date);
      const texts = { title: t(`alerts.brief.${type}`), body: t('alerts.brief.body') };
      return { id, kind: 'brief', ...texts, subject: { collection: 'briefs', id }, showAt: at };
    });
  });
  return [...overdue, ...drifting, ...briefs];
}
