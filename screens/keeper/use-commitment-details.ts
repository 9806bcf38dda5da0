import { isOpen, isOverdue, isSnoozed } from '@/domain/commitments';
import { withDueTime } from '@/domain/due-dates/describe';
import { localDaysBetween } from '@/domain/local-time';
import { useNow } from '@/hooks/use-now';
import { useFormat, useProfile } from '@/hooks/use-profile';
import { useText } from '@/hooks/use-text';
import type { Commitment } from '@/types/commitment';

import type { Detail } from './PersonRow';

/** A commitment's status, due date and snooze, in a few words each. */
export function useCommitmentDetails(commitment: Commitment): Detail[] {
  const t = useText();
  const now = useNow();
  const format = useFormat();
  const { timezone } = useProfile();
  const { status, direction, dueAt, snoozedUntil } = commitment;

  const wasUpdated = status === 'chased' && direction === 'owe';
  const details: Detail[] = [
    {
      text: t(`keeper.status.${wasUpdated ? 'updated' : status}`),
      tone: status === 'done' ? 'success' : undefined,
    },
  ];
  if (dueAt !== null) {
    const isLate = isOverdue(commitment, now);
    const count = isLate ? localDaysBetween(dueAt, now, timezone) : 0;
    details.push({
      text:
        count > 0
          ? t('keeper.daysLate', { count })
          : withDueTime(format.day(dueAt, now), dueAt, format),
      tone: isLate ? 'danger' : undefined,
    });
  }
  if (snoozedUntil && isOpen(commitment) && isSnoozed(commitment, now))
    details.push({ text: t('keeper.snoozedUntil', { date: format.shortDate(snoozedUntil, now) }) });
  return details;
}
