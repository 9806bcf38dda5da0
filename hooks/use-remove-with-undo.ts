import { useCallback } from 'react';

import { showToast } from '@/lib/toast';

import { useRecordLayer } from './use-records';
import { useText } from './use-text';

/** Deletes a record that the owner can create, and offers to bring it back. */
export function useRemoveWithUndo(
  collection: 'commitments' | 'contacts' | 'debriefs' | 'meetings' | 'notes',
): (id: string, message: string) => void {
  const t = useText();
  const records = useRecordLayer();
  return useCallback(
    (id, message) => {
      const record = records.get(collection, id);
      if (!record) return;
      records.remove(collection, id);
      showToast({
        message,
        action: { label: t('common.undo'), onPress: () => records.create(collection, record, id) },
      });
    },
    [collection, records, t],
  );
}
