import type { Commitment } from '@/types/commitment';

/** Still to be kept, whether or not it was chased. */
export function isOpen({ status }: Pick<Commitment, 'status'>): boolean {
  return status === 'open' || status === 'chased';
}

/** Snoozing does not move the due date, so a snoozed commitment can be overdue. */
export function isOverdue(commitment: Pick<Commitment, 'status' | 'dueAt'>, now: number): boolean {
  return isOpen(commitment) && commitment.dueAt !== null && commitment.dueAt < now;
}

export function isSnoozed(
  { snoozedUntil }: Pick<Commitment, 'snoozedUntil'>,
  now: number,
): boolean {
  return snoozedUntil !== null && snoozedUntil > now;
}
