import type { Alert } from '@/types/alert';
import type { User } from '@/types/user';

/** "Brief ready" has no switch: it is the delivery that the user chose a time for. */
export function isSwitchedOn(kind: Alert['kind'], profile: Pick<User, 'alerts'>): boolean {
  return kind === 'brief' || profile.alerts[kind];
}
