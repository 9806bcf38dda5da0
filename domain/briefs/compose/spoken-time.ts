import type { Locale } from '@/constants/locales';
import { translatorFor } from '@/locales';

import { formatterFor } from '../../format';
import { localDaysBetween, localTimeOf } from '../../local-time';
import type { BriefFacts } from './facts';

type Listener = BriefFacts['profile'];

const END_OF_DAY = '23:59';

const clocks: Record<Locale, (hour: number, minute: number) => string> = {
  en(hour, minute) {
    const half = hour < 12 ? 'a.m.' : 'p.m.';
    const dial = hour % 12 || 12;
    if (minute === 0 && dial === 12) return hour === 0 ? 'midnight' : 'noon';
    if (minute === 0) return `${dial} ${half}`;
    const time = `${dial}:${String(minute).padStart(2, '0')}`;
    return hour >= 8 && hour <= 12 ? time : `${time} ${half}`;
  },
  fr(hour, minute) {
    const hours = { 0: 'minuit', 1: 'une heure', 12: 'midi' }[hour] ?? `${hour} heures`;
    return minute === 0 ? hours : `${hours} ${minute}`;
  },
  de(hour, minute) {
    if (hour === 0 && minute === 0) return 'Mitternacht';
    const hours = `${hour === 1 ? 'ein' : hour} Uhr`;
    return minute === 0 ? hours : `${hours} ${minute}`;
  },
};

/** A time of day as people say it. */
export function spokenTime(at: number, { locale, timezone }: Listener): string {
  const [hour = 0, minute = 0] = localTimeOf(at, timezone).split(':').map(Number);
  return clocks[locale](hour, minute);
}

/** "today at 3 p.m.", "yesterday", "on Tuesday" or "12 days ago". */
export function spokenDay(at: number, now: number, listener: Listener): string {
  const { locale, timezone } = listener;
  const t = translatorFor(locale);
  const days = localDaysBetween(now, at, timezone);
  if (days === 0) {
    return localTimeOf(at, timezone) === END_OF_DAY
      ? t('brief.when.today')
      : t('brief.when.todayAt', { time: spokenTime(at, listener) });
  }
  if (Math.abs(days) === 1) return t(days < 0 ? 'brief.when.yesterday' : 'brief.when.tomorrow');
  if (Math.abs(days) < 7)
    return t('brief.when.weekday', { weekday: formatterFor(locale, timezone).weekday(at) });
  return t(days < 0 ? 'brief.when.daysAgo' : 'brief.when.inDays', { days: Math.abs(days) });
}
