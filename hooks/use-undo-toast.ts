import { useCallback } from 'react';

import { confirmByTouch } from '@/lib/haptics';
import { showToast } from '@/lib/toast';

import { useText } from './use-text';

/** Confirms a change that has been made, and offers to take it back. */
export function useUndoToast(): (message: string, undo: () => void) => void {
  const t = useText();
  return useCallback(
    (message, undo) => {
      confirmByTouch();
      showToast({ message, action: { label: t('common.undo'), onPress: undo } });
    },
    [t],
  );
}
