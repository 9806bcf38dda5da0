import type { Locale } from '@/constants/locales';
import { DAY, HOUR, MINUTE } from '@/constants/time';
import { translatorFor } from '@/locales';

import { localDateOf, localDaysBetween, localTimeOf } from './local-time';

export interface Formatter {
  /** 10:30 */
  time: (at: number) => string;
  /** 7 Jan, with the year unless it is the year of `now` or just before it */
  shortDate: (at: number, now: number) => string;
  /** Thursday 7 January */
  longDate: (at: number) => string;
  /** Thursday 7 Jan, with the year as in `shortDate` */
  weekdayDate: (at: number, now: number) => string;
  /** Thursday */
  weekday: (at: number) => string;
  /** Yesterday, Today, Tomorrow, a weekday in the coming week, or else a short date */
  day: (at: number, now: number) => string;
  /** 24 min ago, 3 days ago, or else a short date */
  ago: (at: number, now: number) => string;
  number: (value: number, decimals?: number) => string;
}

export const languageTags: Record<Locale, string> = { en: 'en-GB', fr: 'fr-FR', de: 'de-DE' };

const made = new Map<string, unknown>();

/** Intl formats are slow to build and quick to use. */
function once<Value>(key: string, make: () => Value): Value {
  if (!made.has(key)) made.set(key, make());
  return made.get(key) as Value;
}

export function formatterFor(locale: Locale, zone: string): Formatter {
  return once(`${locale} ${zone}`, () => createFormatter(locale, zone));
}

function createFormatter(locale: Locale, zone: string): Formatter {
  const t = translatorFor(locale);
  const date = (at: number, options: Intl.DateTimeFormatOptions): string =>
    once(
      `${locale} ${zone} ${JSON.stringify(options)}`,
      () => new Intl.DateTimeFormat(languageTags[locale], { ...options, timeZone: zone }),
    ).format(at);
  const weekday = (at: number): string => date(at, { weekday: 'long' });

  function shortDate(at: number, now: number): string {
    const isNear =
      Math.abs(now - at) < 180 * DAY ||
      localDateOf(at, zone).slice(0, 4) === localDateOf(now, zone).slice(0, 4);
    return date(at, { day: 'numeric', month: 'short', year: isNear ? undefined : 'numeric' });
  }

  return {
    time: (at) => localTimeOf(at, zone),
    shortDate,
    longDate: (at) => date(at, { weekday: 'long', day: 'numeric', month: 'long' }),
    weekdayDate: (at, now) =>
      t('common.weekdayDate', { weekday: weekday(at), date: shortDate(at, now) }),
    weekday,
    day(at, now) {
      const days = localDaysBetween(now, at, zone);
      const named = (['common.yesterday', 'common.today', 'common.tomorrow'] as const)[days + 1];
      if (named) return t(named);
      return days > 0 && days < 7 ? weekday(at) : shortDate(at, now);
    },
    ago(at, now) {
      const elapsed = now - at;
      if (elapsed < MINUTE) return t('common.justNow');
      if (elapsed < HOUR) return t('common.minutesAgo', { minutes: Math.floor(elapsed / MINUTE) });
      if (elapsed < DAY) return t('common.hoursAgo', { hours: Math.floor(elapsed / HOUR) });
      const days = localDaysBetween(at, now, zone);
      return days < 7 ? t('common.daysAgo', { count: days }) : shortDate(at, now);
    },
    number: (value, decimals = 0) =>
      once(
        `${locale} ${decimals}`,
        () =>
          new Intl.NumberFormat(languageTags[locale], {
            minimumFractionDigits: decimals,
            maximumFractionDigits: decimals,
          }),
      ).format(value),
  };
}
