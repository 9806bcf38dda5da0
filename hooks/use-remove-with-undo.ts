import { useCallback } from 'react';

import { useRecordLayer } from './use-records';
import { useUndoToast } from './use-undo-toast';

/** Deletes a record that the owner can create, and offers to bring it back. */
export function useRemoveWithUndo(
  collection: 'commitments' | 'contacts' | 'debriefs' | 'meetings' | 'notes',
): (id: string, message: string) => void {
  const offerUndo = useUndoToast();
  const records = useRecordLayer();
  return useCallback(
    (id, message) => {
      const record = records.get(collection, id);
      if (!record) return;
      records.remove(collection, id);
      offerUndo(message, () => records.create(collection, record, id));
    },
    [collection, records, offerUndo],
  );
}
