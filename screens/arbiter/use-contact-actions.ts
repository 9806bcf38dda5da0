import { usePrepareDraft } from '@/hooks/use-prepare-draft';
import { useRecordLayer } from '@/hooks/use-records';
import { useText } from '@/hooks/use-text';
import { confirmByTouch } from '@/lib/haptics';
import { showToast } from '@/lib/toast';
import type { Contact } from '@/types/contact';

export function useContactActions({ id, name, lastInteractionAt }: Contact): {
  followUp: () => void;
  weSpoke: () => void;
} {
  const t = useText();
  const records = useRecordLayer();
  const prepareDraft = usePrepareDraft();
  return {
    followUp: () =>
      prepareDraft({ reason: 'followup', source: { collection: 'contacts', id }, contactId: id }),
    weSpoke() {
      records.update('contacts', id, { lastInteractionAt: Date.now() });
      confirmByTouch();
      showToast({
        message: t('arbiter.spokeWith', { name }),
        action: {
          label: t('common.undo'),
          onPress: () => records.update('contacts', id, { lastInteractionAt }),
        },
      });
    },
  };
}
