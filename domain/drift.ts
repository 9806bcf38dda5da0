import { DAY } from '@/constants/time';
import type { Contact } from '@/types/contact';

const ALERT_THRESHOLD = 0.5;

type Rhythm = Pick<Contact, 'cadenceDays' | 'lastInteractionAt'>;
type WatchedRhythm = Rhythm & Pick<Contact, 'muted'>;
export type DriftState = Pick<Contact, 'driftScore' | 'driftCheckAt' | 'driftAlerted'>;

/** 0 within the cadence, and rising by whole days to 1 at twice the cadence. */
export function driftOf({ cadenceDays, lastInteractionAt }: Rhythm, now: number): number {
  if (lastInteractionAt === null) return 0;
  const daysSince = Math.floor((now - lastInteractionAt) / DAY);
  return Math.min(Math.max((daysSince - cadenceDays) / cadenceDays, 0), 1);
}

export function isQuiet(contact: WatchedRhythm, now: number): boolean {
  return !contact.muted && driftOf(contact, now) > 0;
}

/** When the drift reaches the alert threshold. Null for a new or muted contact. */
export function driftAlertTime(contact: WatchedRhythm): number | null {
  const { cadenceDays, lastInteractionAt, muted } = contact;
  if (muted || lastInteractionAt === null) return null;
  return lastInteractionAt + Math.ceil(cadenceDays * (1 + ALERT_THRESHOLD)) * DAY;
}

/** What the server should have stored about a contact's drift at `now`. */
export function driftStateOf(contact: WatchedRhythm, now: number): DriftState {
  const { cadenceDays, lastInteractionAt } = contact;
  const alertAt = driftAlertTime(contact);
  if (alertAt === null || lastInteractionAt === null)
    return { driftScore: 0, driftCheckAt: null, driftAlerted: false };
  const driftScore = driftOf(contact, now);
  const nextDay = Math.max(Math.floor((now - lastInteractionAt) / DAY), cadenceDays) + 1;
  return {
    driftScore,
    driftCheckAt: driftScore < 1 ? lastInteractionAt + nextDay * DAY : null,
    driftAlerted: alertAt <= now,
  };
}
