import type { Commitment } from '@/types/commitment';

import { groupBy } from './lists';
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

/** Tells a commitment's group. "This week" is today and the six days after it. */
export function commitmentGrouper(now: number, zone: string): (one: Commitment) => CommitmentGroup {
  const weekEnd = startOfDayAhead(7, now, zone);
  return (one) => {
    if (!isOpen(one)) return 'closed';
    if (isSnoozed(one, now)) return 'snoozed';
    if (isOverdue(one, now)) return 'overdue';
    return due(one) < weekEnd ? 'thisWeek' : 'later';
  };
}

/** Open groups have the soonest due first, and the closed one the latest. */
export function groupCommitments(
  commitments: readonly Commitment[],
  now: number,
  zone: string,
): Record<CommitmentGroup, Commitment[]> {
  const groups = groupBy(commitments, commitmentGrouper(now, zone));
  const soonestFirst = (group: CommitmentGroup): Commitment[] =>
    groups.get(group)?.sort((a, b) => due(a) - due(b) || b.createdAt - a.createdAt) ?? [];
  return {
    overdue: soonestFirst('overdue'),
    thisWeek: soonestFirst('thisWeek'),
    later: soonestFirst('later'),
    snoozed: soonestFirst('snoozed'),
    closed: groups.get('closed')?.sort((a, b) => closedAt(b) - closedAt(a)) ?? [],
  };
}

function due({ dueAt }: Commitment): number {
  return dueAt ?? Number.MAX_SAFE_INTEGER;
}

function closedAt({ doneAt, changedAt }: Commitment): number {
  return doneAt ?? changedAt;
}
