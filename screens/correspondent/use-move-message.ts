import { useCallback } from 'react';

import { useRecordLayer } from '@/hooks/use-records';
import { useText } from '@/hooks/use-text';
import { confirmByTouch } from '@/lib/haptics';
import { showToast } from '@/lib/toast';
import type { Message } from '@/types/message';

export function useMoveMessage(): (message: Message, to: 'waiting' | 'handled') => void {
  const t = useText();
  const records = useRecordLayer();
  return useCallback(
    ({ id, state, stateReason }, to) => {
      records.update('messages', id, { state: to, stateReason: 'byUser' });
      confirmByTouch();
      const undo = (): void => records.update('messages', id, { state, stateReason });
      showToast({
        message: t(`mail.moved.${to}`),
        action: { label: t('common.undo'), onPress: undo },
      });
    },
    [records, t],
  );
}
