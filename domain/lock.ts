import { MINUTE, SECOND } from '@/constants/time';

const GRACE = 5 * MINUTE;
/** More than the two clocks drift apart by themselves. */
const CLOCK_SLACK = 2 * SECOND;

/** The wall clock can be set back, and the steady one may pause while a phone sleeps. */
export interface Clocks {
  wall: number;
  steady: number;
}

export function locksAfterAbsence(left: Clocks, returned: Clocks): boolean {
  const byWall = returned.wall - left.wall;
  const bySteady = returned.steady - left.steady;
  const wasSetBack = byWall < bySteady - CLOCK_SLACK;
  return wasSetBack || Math.max(byWall, bySteady) > GRACE;
}
