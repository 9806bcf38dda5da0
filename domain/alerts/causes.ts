import { DAY, HOUR } from '@/constants/time';
import type { Translate } from '@/locales';
import type { Alert } from '@/types/alert';
import type { Commitment } from '@/types/commitment';
import type { Contact } from '@/types/contact';

import { isOpen } from '../commitments';

/** The longest time between two of the server's checks. */
export const ALERT_CHECK_GAP_MS = HOUR;

/**
 * The id names the cause. The server and the device work out the same one, so a notification that
 * was scheduled ahead is not repeated when the server's alert arrives.
 */
export type AlertContent = Pick<Alert, 'id' | 'kind' | 'title' | 'body' | 'subject' | 'showAt'>;

function driftAlertId({ id, lastInteractionAt, cadenceDays }: Contact): string {
  return `drift-${id}-${lastInteractionAt}-${cadenceDays}`;
}

export function driftAlert(contact: Contact, showAt: number, t: Translate): AlertContent {
  const count = Math.floor((showAt - (contact.lastInteractionAt ?? showAt)) / DAY);
  return {
    id: driftAlertId(contact),
    kind: 'drift',
    title: t('alerts.drift.title', { name: contact.name }),
    body: t('alerts.drift.body', { count }),
    subject: { collection: 'contacts', id: contact.id },
    showAt,
  };
}

/** When a promise of the user's is overdue and no longer snoozed. Null if it never will be. */
export function overdueAlertTime(commitment: Commitment): number | null {
  const { direction, dueAt, snoozedUntil } = commitment;
  if (direction !== 'owe' || dueAt === null || !isOpen(commitment)) return null;
  return Math.max(dueAt + 1, snoozedUntil ?? 0);
}

export function overdueAlertId({ id, dueAt }: Commitment): string {
  return `overdue-${id}-${dueAt}`;
}

export function overdueAlert(commitment: Commitment, showAt: number, t: Translate): AlertContent {
  return {
    id: overdueAlertId(commitment),
    kind: 'action',
    title: t('alerts.overdue'),
    body: commitment.text,
    subject: { collection: 'commitments', id: commitment.id },
    showAt,
  };
}
