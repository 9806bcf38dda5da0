import { useMemo } from 'react';

import type { CollectionName } from '@/constants/collections';
import { localDateOf } from '@/domain/local-time';
import { meetingsOn, wantsDebrief } from '@/domain/meetings';
import { useNow } from '@/hooks/use-now';
import { useProfile } from '@/hooks/use-profile';
import { useRecords, useTable } from '@/hooks/use-records';
import type { RecordOf } from '@/types/records';

interface ToolCounts {
  counts: Record<
    'correspondent' | 'cueCards' | 'debrief' | 'memos' | 'scribe' | 'identity',
    number
  >;
  accountsInTrouble: number;
}

function useCount<Name extends CollectionName>(
  collection: Name,
  counts: (record: RecordOf<Name>) => boolean,
): number {
  return useTable(collection, ({ all }) => all.filter(counts).length);
}

export function useToolCounts(): ToolCounts {
  const now = useNow();
  const { timezone } = useProfile();
  const meetings = useRecords('meetings');
  const today = localDateOf(now, timezone);
  const todays = useMemo(() => meetingsOn(meetings, today, timezone), [meetings, today, timezone]);
  return {
    counts: {
      correspondent: useCount('messages', ({ state }) => state === 'waiting'),
      cueCards: todays.length,
      debrief: useCount('meetings', (meeting) => wantsDebrief(meeting, now)),
      memos: useCount('notes', ({ kind }) => kind === 'memo'),
      scribe: useCount('notes', ({ kind }) => kind === 'scribe'),
      identity: useCount('facts', ({ markedWrong }) => !markedWrong),
    },
    accountsInTrouble: useCount('accounts', ({ status }) => status !== 'connected'),
  };
}
