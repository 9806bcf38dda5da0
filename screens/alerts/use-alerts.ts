import { useMemo } from 'react';

import { useNow } from '@/hooks/use-now';
import { useRecords } from '@/hooks/use-records';
import type { Alert } from '@/types/alert';

/** The alerts whose time has come, newest first. Only a brief's is written ahead. */
export function useAlerts(): Alert[] {
  const alerts = useRecords('alerts');
  const now = useNow();
  return useMemo(
    () =>
      alerts
        .filter(({ kind, showAt }) => kind !== 'brief' || showAt <= now)
        .sort((a, b) => b.showAt - a.showAt),
    [alerts, now],
  );
}
