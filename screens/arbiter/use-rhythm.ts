import { driftOf } from '@/domain/drift';
import { useNow } from '@/hooks/use-now';
import { useFormat } from '@/hooks/use-profile';
import { useText } from '@/hooks/use-text';
import type { Contact } from '@/types/contact';

interface Rhythm {
  drift: number;
  /** 0.60, New or Muted */
  score: string;
  /** Last contact 20 Nov · every 30 days */
  summary: string;
}

export function useRhythm(
  person: Pick<Contact, 'cadenceDays' | 'lastInteractionAt'> & { muted?: boolean },
): Rhythm {
  const t = useText();
  const format = useFormat();
  const now = useNow();
  const { cadenceDays, lastInteractionAt, muted } = person;
  const drift = muted ? 0 : driftOf(person, now);
  const score = lastInteractionAt === null ? t('arbiter.new') : format.number(drift, 2);
  const last =
    lastInteractionAt === null
      ? t('arbiter.noContactYet')
      : t('arbiter.lastContact', { date: format.shortDate(lastInteractionAt, now) });
  return {
    drift,
    score: muted ? t('arbiter.muted') : score,
    summary: `${last} · ${t('arbiter.every', { count: cadenceDays })}`,
  };
}
