import type { User } from '@/types/user';

import type { UserScope } from '../records/user-scope';

/** Timed work of one kind, done for each user. It may run twice, or stop after any write. */
export interface Job {
  /** When it first runs for a user. Null leaves it asleep until `scheduleJob` wakes it. */
  firstDueAt: (user: UserScope) => number | null;
  /**
   * Does the work that was planned for `plannedAt`, and says when to run next (null to sleep).
   * If it throws or its worker dies, it runs again with the same `plannedAt` when its lease ends.
   */
  run: (user: UserScope, plannedAt: number) => Promise<number | null>;
  /** A new due time after the profile changed, or undefined to keep the planned one. */
  replan?: (
    user: UserScope,
    before: User,
    plannedAt: number | null,
  ) => Promise<number | undefined> | number | undefined;
}
