import type { Commitment } from '@/types/commitment';

import { addLocalDays, localDateOf, startOfLocalDay } from './local-time';

/** Still to be kept, whether or not it was chased. */
export const openStatuses: Commitment['status'][] = ['open', 'chased'];

export function isOpen({ status }: Pick<Commitment, 'status'>): boolean {
  return openStatuses.includes(status);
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

export function startOfDayAhead(days: number, now: number, zone: string): number {
  return startOfLocalDay(addLocalDays(localDateOf(now, zone), days), zone);
}

export const commitmentGroups = ['overdue', 'thisWeek', 'later', 'snoozed', 'closed'] as const;
export type CommitmentGroup = (typeof commitmentGroups)[number];

/** "This week" is today and the six days after it. Open groups have the soonest due first. */
export function groupCommitments(
  commitments: readonly Commitment[],
  now: number,
  zone: string,
): Record<CommitmentGroup, Commitment[]> {
  const weekEnd = startOfDayAhead(7, now, zone);
  const due = ({ dueAt }: Commitment): number => dueAt ?? Number.MAX_SAFE_INTEGER;
  const closedAt = ({ doneAt, changedAt }: Commitment): number => doneAt ?? changedAt;
  const open = commitments
    .filter(isOpen)
    .sort((a, b) => due(a) - due(b) || b.createdAt - a.createdAt);
  const awake = open.filter((one) => !isSnoozed(one, now));
  return {
    overdue: awake.filter((one) => isOverdue(one, now)),
    thisWeek: awake.filter((one) => due(one) >= now && due(one) < weekEnd),
    later: awake.filter((one) => due(one) >= weekEnd),
    snoozed: open.filter((one) => isSnoozed(one, now)),
    closed: commitments.filter((one) => !isOpen(one)).sort((a, b) => closedAt(b) - closedAt(a)),
  };
}
