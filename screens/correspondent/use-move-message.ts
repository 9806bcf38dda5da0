import { useCallback } from 'react';

import { useRecordLayer } from '@/hooks/use-records';
import { useText } from '@/hooks/use-text';
import { useUndoToast } from '@/hooks/use-undo-toast';
import type { Message } from '@/types/message';

export function useMoveMessage(): (message: Message, to: 'waiting' | 'handled') => void {
  const t = useText();
  const records = useRecordLayer();
  const offerUndo = useUndoToast();
  return useCallback(
    ({ id, state, stateReason }, to) => {
      records.update('messages', id, { state: to, stateReason: 'byUser' });
      offerUndo(t(`mail.moved.${to}`), () =>
        records.update('messages', id, { state, stateReason }),
      );
    },
    [offerUndo, records, t],
  );
}
