import type { DocumentReference } from 'firebase-admin/firestore';

import {
  deliveryOn,
  firstDelivery,
  HEAD_START_MS,
  movedDelivery,
  RETRY_GAP_MS,
  type Delivery,
} from '@/domain/briefs/timing';
import { addLocalDays, localDateOf } from '@/domain/local-time';
import type { BriefType } from '@/types/brief';
import type { User } from '@/types/user';

import type { RecordTransaction } from '../records/transaction';
import type { UserScope } from '../records/user-scope';

/** The one delivery of a type that is next or under way. */
export interface Plan extends Delivery {
  attempts: number;
  attemptedAt: number | null;
  /** The last local day that has had its brief. */
  servedDate: string | null;
}

export function dueAtOf({ at, attemptedAt }: Plan): number {
  return attemptedAt === null ? at - HEAD_START_MS : attemptedAt + RETRY_GAP_MS;
}

function planDocument(user: UserScope, type: BriefType): DocumentReference {
  return user.privateCollection('briefState').doc(type);
}

function untried({ date, at }: Delivery, servedDate: string | null): Plan {
  return { date, at, attempts: 0, attemptedAt: null, servedDate };
}

/** Before anything is stored, the plan is the one that the job's due time implies. */
function impliedPlan({ timezone }: User, plannedAt: number): Plan {
  const at = plannedAt + HEAD_START_MS;
  return untried({ date: localDateOf(at, timezone), at }, null);
}

async function storedPlan(
  user: UserScope,
  { firestore }: RecordTransaction,
  type: BriefType,
): Promise<Plan | undefined> {
  return (await firestore.get(planDocument(user, type))).data() as Plan | undefined;
}

/** Counts an attempt if one is due, so that a dead worker uses one up and a twin gets none. */
export function claimAttempt(
  user: UserScope,
  type: BriefType,
  plannedAt: number,
): Promise<{ plan: Plan; isClaimed: boolean }> {
  return user.transact(async (transaction) => {
    const now = user.server.now();
    let plan = (await storedPlan(user, transaction, type)) ?? impliedPlan(user.profile, plannedAt);
    // After a long outage nobody wants the briefs of days that are over.
    if (plan.attempts === 0 && plan.date < user.today())
      plan = untried(deliveryOn(user.profile, type, user.today()), plan.servedDate);
    const isClaimed = dueAtOf(plan) <= now;
    if (isClaimed) plan = { ...plan, attempts: plan.attempts + 1, attemptedAt: now };
    transaction.firestore.set(planDocument(user, type), plan);
    return { plan, isClaimed };
  });
}

/** Moves on to the day after `date`. */
export function planNextDay(user: UserScope, type: BriefType, date: string): Promise<Plan> {
  return user.transact(async (transaction) => {
    const stored = await storedPlan(user, transaction, type);
    if (stored && stored.date > date) return stored;
    // Times that changed while the brief was being made apply from here.
    const profile = await transaction.require('users', user.uid);
    const plan = untried(deliveryOn(profile, type, addLocalDays(date, 1)), date);
    transaction.firestore.set(planDocument(user, type), plan);
    return plan;
  });
}

/** Follows a change of time or zone. Undefined when a delivery is under way, which carries on. */
export function movePlan(
  user: UserScope,
  type: BriefType,
  before: User,
  plannedAt: number | null,
): Promise<Plan | undefined> {
  return user.transact(async (transaction) => {
    const now = user.server.now();
    const planned =
      (await storedPlan(user, transaction, type)) ??
      impliedPlan(before, plannedAt ?? firstDelivery(before, type, now).at - HEAD_START_MS);
    if (planned.attempts > 0) return undefined;
    const { servedDate } = planned;
    const change = { before, after: user.profile, planned, servedDate, now };
    const plan = untried(movedDelivery(type, change), servedDate);
    transaction.firestore.set(planDocument(user, type), plan);
    return plan;
  });
}
