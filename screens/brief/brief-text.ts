import { MINUTE, SECOND } from '@/constants/time';
import { statusOf } from '@/domain/briefs/status';
import { firstDelivery } from '@/domain/briefs/timing';
import { instantAt } from '@/domain/local-time';
import { useNow } from '@/hooks/use-now';
import { useFormat, useProfile } from '@/hooks/use-profile';
import { useText } from '@/hooks/use-text';
import { briefTypeSchema, type Brief } from '@/types/brief';

const TALLIES_SHOWN = 2;

/** 1:56 */
export function clockText(ms: number): string {
  const seconds = Math.floor((ms % MINUTE) / SECOND);
  return `${Math.floor(ms / MINUTE)}:${String(seconds).padStart(2, '0')}`;
}

export function useBriefDate({ date }: Brief): string {
  return useFormat().longDate(instantAt(date, '12:00', useProfile().timezone));
}

/** "3 min · 4 meetings · 2 promises due", or why it cannot be heard. */
export function useBriefSummary(brief: Brief): string {
  const t = useText();
  const status = statusOf(brief, useNow());
  if (status !== 'ready') return t(status === 'failed' ? 'brief.unavailable' : 'brief.recording');
  const tallies = (['meetings', 'promisesDue', 'stories'] as const)
    .filter((kind) => brief.tally[kind] > 0)
    .map((kind) => t(`brief.tally.${kind}`, { count: brief.tally[kind] }));
  const minutes = Math.max(Math.round(brief.durationMs / MINUTE), 1);
  return [t('brief.minutes', { minutes }), ...tallies.slice(0, TALLIES_SHOWN)].join(' · ');
}

export function useFirstBriefText(): string {
  const t = useText();
  const profile = useProfile();
  const now = useNow();
  const times = briefTypeSchema.options.map((type) => firstDelivery(profile, type, now).at);
  return t('brief.firstArrives', { time: useFormat().time(Math.min(...times)) });
}
