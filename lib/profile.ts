import { getCalendars, getLocales } from 'expo-localization';
import { AppState } from 'react-native';

import { localeCodes, type Locale } from '@/constants/locales';

import { explainFailure } from './api';
import type { Records } from './records/records';
import { RetryTimer } from './records/retry-timer';
import type { Runtime } from './runtime';

export function deviceLocale(): Locale {
  const spoken = getLocales().map(({ languageCode }) =>
    localeCodes.find((code) => code === languageCode),
  );
  return spoken.find(Boolean) ?? 'en';
}

export function deviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

/** Keeps the profile and the device in step: its existence, its language and its time zone. */
export function attachProfile(runtime: Runtime): void {
  runtime.session.whileSignedIn(({ records }) => {
    const retry = new RetryTimer();
    const onProfile = (): void => {
      const { profile } = records;
      if (profile && profile.locale !== runtime.texts.language)
        void runtime.texts.changeLanguage(profile.locale);
      if (!profile && records.store.getState().tables.users.hasSynced) {
        requestProfile(runtime, records).catch(() => retry.schedule(onProfile));
      }
    };
    onProfile();
    followTimeZone(records);

    const unsubscribe = records.store.subscribe(({ tables }, before) => {
      if (tables.users === before.tables.users) return;
      onProfile();
      if (before.tables.users.all.length === 0) followTimeZone(records);
    });
    // Not on every change, or two devices in two zones would correct each other for ever.
    const foreground = AppState.addEventListener('change', () => followTimeZone(records));
    return () => {
      retry.reset();
      unsubscribe();
      foreground.remove();
    };
  });
}

/** The server makes a new user's profile. For a deleted user it refuses, and the device is wiped. */
async function requestProfile({ api, session, texts }: Runtime, records: Records): Promise<void> {
  try {
    const profile = await api.profile.open.mutate({
      name: session.nameForProfile,
      locale: texts.language as Locale,
      timezone: deviceTimeZone(),
    });
    records.receive('users', profile);
  } catch (error) {
    const { code } = explainFailure(error);
    if (code !== 'errors.accountDeleted' && code !== 'errors.signedOut') throw error;
    await session.signOut();
  }
}

function followTimeZone(records: Records): void {
  if (AppState.currentState !== 'active' || !records.profile || records.profile.timezonePinned)
    return;
  records.update('users', records.uid, { timezone: deviceTimeZone() });
}
