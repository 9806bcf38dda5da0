import type { CollectionName } from '@/constants/collections';
import type { RecordOf } from '@/types/records';

import { isSnoozed } from '../commitments';
import { wantsDebrief } from '../meetings';

export type Outcome =
  | 'done'
  | 'cancelled'
  | 'snoozed'
  | 'chased'
  | 'sent'
  | 'rejected'
  | 'handled'
  | 'tracked'
  | 'dismissed'
  | 'inTouch'
  | 'debriefed'
  | 'synced';

/** These open the record's own screen, under a name that says what for. */
export type Opening =
  'open' | 'review' | 'cueCard' | 'openContact' | 'openStory' | 'openScenario' | 'check';
export type Deed = 'done' | 'snooze' | 'chase' | 'track' | 'reply' | 'followUp' | 'debrief';

/** What has become of a record since a brief spoke of it, and what is left to do. */
export interface Standing {
  outcome?: Outcome;
  deeds?: Deed[];
  opening: Opening;
}

interface Times {
  writtenAt: number;
  now: number;
}

const standings: { [Name in CollectionName]?: (record: RecordOf<Name>, times: Times) => Standing } =
  {
    commitments(commitment, { now }) {
      const { status, direction } = commitment;
      if (status === 'done' || status === 'cancelled') return { outcome: status, opening: 'open' };
      if (isSnoozed(commitment, now)) return { outcome: 'snoozed', opening: 'open' };
      return {
        outcome: status === 'chased' ? status : undefined,
        deeds: direction === 'owe' ? ['done', 'snooze'] : ['chase', 'done', 'snooze'],
        opening: 'open',
      };
    },
    contacts: ({ lastInteractionAt }, { writtenAt }) =>
      (lastInteractionAt ?? 0) > writtenAt
        ? { outcome: 'inTouch', opening: 'openContact' }
        : { deeds: ['followUp'], opening: 'openContact' },
    drafts: ({ status }) =>
      status === 'sent' || status === 'rejected'
        ? { outcome: status, opening: 'open' }
        : { opening: 'review' },
    messages: ({ state }) =>
      state === 'waiting'
        ? { deeds: ['reply'], opening: 'open' }
        : { outcome: 'handled', opening: 'open' },
    suggestions: ({ status }) =>
      status === 'open'
        ? { deeds: ['track'], opening: 'open' }
        : { outcome: status, opening: 'open' },
    meetings: (meeting, { now }) => ({
      outcome: meeting.debriefId ? 'debriefed' : undefined,
      deeds: wantsDebrief(meeting, now) ? ['debrief'] : [],
      opening: 'cueCard',
    }),
    accounts: ({ status, lastSyncAt }, { writtenAt }) => ({
      outcome: status === 'connected' && (lastSyncAt ?? 0) > writtenAt ? 'synced' : undefined,
      opening: 'check',
    }),
    feeds: ({ error, lastSyncAt }, { writtenAt }) => ({
      outcome: error === null && (lastSyncAt ?? 0) > writtenAt ? 'synced' : undefined,
      opening: 'open',
    }),
    signals: () => ({ opening: 'openStory' }),
    scenarios: () => ({ opening: 'openScenario' }),
  };

export function standingOf<Name extends CollectionName>(
  collection: Name,
  record: RecordOf<Name> | undefined,
  times: Times,
): Standing {
  return (record && standings[collection]?.(record, times)) ?? { opening: 'open' };
}
