import type { ShownRecord } from '@/backend/chat/shown-records';
import type { Locale } from '@/constants/locales';
import { formatterFor } from '@/domain/format';
import { shorten } from '@/domain/shorten';

import { say } from './phrases';

type Detail = string | false | undefined;

/** One line about a record. */
export function describe(record: ShownRecord, locale: Locale, today: string): string {
  const day = (date: string): string =>
    formatterFor(locale, 'UTC').shortDate(Date.parse(date), Date.parse(today));
  const details = detailsOf(record, locale, day).filter(Boolean).join(', ');
  if (!record.title || !details) return record.title || details;
  return `${record.title} (${details})`;
}

function detailsOf(record: ShownRecord, locale: Locale, day: (date: string) => string): Detail[] {
  const { who, status, date, due, daysSinceContact: days } = record;
  switch (record.type) {
    case 'commitment': {
      const debt = record.direction === 'user owes' ? 'youOwe' : 'owed';
      return [
        who ? say(locale, `${debt}Person`, who) : say(locale, debt),
        due && say(locale, status === 'overdue' ? 'overdue' : 'due', day(due)),
      ];
    }
    case 'contact':
      return [
        days === undefined
          ? say(locale, 'noContact')
          : say(locale, days > 1 ? 'lastContact' : 'recentContact', days),
        status === 'quiet' && say(locale, 'rhythm', record.usualDaysBetweenContacts ?? 0),
      ];
    case 'draft':
      return [who && say(locale, 'to', who)];
    case 'mail':
      return [
        status === 'sent by user' ? say(locale, 'sent') : who && say(locale, 'from', who),
        date && day(date),
      ];
    case 'meeting':
      return [date && day(date), record.time, who && say(locale, 'with', who)];
    case 'news':
      return [who];
    case 'feed':
      return [
        ...(record.keywords ?? []),
        (status === 'paused' || status === 'failing') && say(locale, status),
      ];
    case 'scenario':
      return [
        record.outcomes?.[0] && say(locale, 'likeliest', record.outcomes[0].title),
        record.evidence?.[0] && say(locale, 'seen', record.evidence[0]),
      ];
    default:
      return [record.text && shorten(record.text.replace(/\s+/g, ' '), 140)];
  }
}
