import { createContext, use, useCallback } from 'react';

import { formatterFor, type Formatter } from '@/domain/format';
import type { RecordPatch } from '@/types/records';
import type { User } from '@/types/user';

import { useRecordLayer } from './use-records';

export const ProfileContext = createContext<User | null>(null);

export function useProfile(): User {
  const profile = use(ProfileContext);
  if (!profile) throw new Error('A signed-in screen was rendered without a profile');
  return profile;
}

export function useUpdateProfile(): (patch: RecordPatch<'users'>) => void {
  const records = useRecordLayer();
  return useCallback((patch) => records.update('users', records.uid, patch), [records]);
}

/** Dates and numbers in the user's language and time zone. */
export function useFormat(): Formatter {
  const { locale, timezone } = useProfile();
  return formatterFor(locale, timezone);
}
