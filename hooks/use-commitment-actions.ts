import { useMemo } from 'react';

import { trackSuggestion } from '@/lib/track-suggestion';
import type { Commitment } from '@/types/commitment';
import { startOfDayAhead } from '@/domain/commitments';
import { pick } from '@/domain/records/edits';

import { usePrepareDraft } from './use-prepare-draft';
import { useFormat, useProfile } from './use-profile';
import { useRecordLayer } from './use-records';
import { useRemoveWithUndo } from './use-remove-with-undo';
import { useText } from './use-text';
import { useUndoToast } from './use-undo-toast';

/** Each takes an id. All but `chase` work offline and can be undone from their toast. */
export interface CommitmentActions {
  done: (id: string) => void;
  reopen: (id: string) => void;
  cancel: (id: string) => void;
  /** Until tomorrow, or for as many days as given. */
  snooze: (id: string, days?: number) => void;
  chase: (id: string) => void;
  remove: (id: string) => void;
  track: (suggestionId: string) => void;
  dismiss: (suggestionId: string) => void;
}

export function useCommitmentActions(): CommitmentActions {
  const t = useText();
  const format = useFormat();
  const { timezone } = useProfile();
  const records = useRecordLayer();
  const offerUndo = useUndoToast();
  const prepareDraft = usePrepareDraft();
  const removeWithUndo = useRemoveWithUndo('commitments');

  return useMemo(() => {
    function change(id: string, patch: Partial<Commitment>, message: string): void {
      const before = records.get('commitments', id);
      if (!before) return;
      records.update('commitments', id, patch);
      offerUndo(message, () => records.update('commitments', id, pick(before, Object.keys(patch))));
    }

    return {
      done: (id) => change(id, { status: 'done', doneAt: Date.now() }, t('keeper.toast.done')),
      reopen: (id) => change(id, { status: 'open', doneAt: null }, t('keeper.toast.reopened')),
      cancel: (id) => change(id, { status: 'cancelled' }, t('keeper.toast.cancelled')),
      snooze(id, days = 1) {
        const snoozedUntil = startOfDayAhead(days, Date.now(), timezone);
        change(
          id,
          { snoozedUntil },
          t('keeper.snoozedUntil', { date: format.longDate(snoozedUntil) }),
        );
      },
      chase: (id) => prepareDraft({ reason: 'chase', source: { collection: 'commitments', id } }),
      remove: (id) => removeWithUndo(id, t('keeper.toast.deleted')),
      track: (id) =>
        void records.load('suggestions', 'contacts', 'commitments').then(() => {
          const suggestion = records.get('suggestions', id);
          if (suggestion?.status === 'open')
            offerUndo(t('keeper.toast.tracked'), trackSuggestion(records, suggestion));
        }),
      dismiss(id) {
        records.update('suggestions', id, { status: 'dismissed' });
        offerUndo(t('keeper.toast.dismissed'), () =>
          records.update('suggestions', id, { status: 'open' }),
        );
      },
    };
  }, [format, offerUndo, prepareDraft, records, removeWithUndo, t, timezone]);
}
