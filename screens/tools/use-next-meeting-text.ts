import { localDaysBetween } from '@/domain/local-time';
import { useNow } from '@/hooks/use-now';
import { useFormat, useProfile } from '@/hooks/use-profile';
import { useTable } from '@/hooks/use-records';
import { useText } from '@/hooks/use-text';

/** "Next: Budget review at 10:30", with its day once today's meetings have all begun. */
export function useNextMeetingText(): string {
  const t = useText();
  const now = useNow();
  const format = useFormat();
  const { timezone } = useProfile();
  const next = useTable('meetings', ({ all }) =>
    all
      .filter(({ startAt, allDayDate }) => !allDayDate && startAt > now)
      .sort((a, b) => a.startAt - b.startAt)
      .at(0),
  );
  if (!next) return t('tools.noMeetings');
  const words = { title: next.title, time: format.time(next.startAt) };
  const days = localDaysBetween(now, next.startAt, timezone);
  if (days <= 1) return t(days === 0 ? 'tools.next' : 'tools.nextTomorrow', words);
  return t('tools.nextLater', { ...words, day: format.shortDate(next.startAt, now) });
}
