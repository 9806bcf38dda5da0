import { usePrepareDraft } from '@/hooks/use-prepare-draft';
import { useRecordLayer } from '@/hooks/use-records';
import { useText } from '@/hooks/use-text';
import { useUndoToast } from '@/hooks/use-undo-toast';
import type { Contact } from '@/types/contact';

export function useContactActions({ id, name, lastInteractionAt }: Contact): {
  followUp: () => void;
  weSpoke: () => void;
} {
  const t = useText();
  const records = useRecordLayer();
  const offerUndo = useUndoToast();
  const prepareDraft = usePrepareDraft();
  return {
    followUp: () =>
      prepareDraft({ reason: 'followup', source: { collection: 'contacts', id }, contactId: id }),
    weSpoke() {
      records.update('contacts', id, { lastInteractionAt: Date.now() });
      offerUndo(t('arbiter.spokeWith', { name }), () =>
        records.update('contacts', id, { lastInteractionAt }),
      );
    },
  };
}
