import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useRuntime, useServices } from '@/hooks/use-runtime';
import { useText } from '@/hooks/use-text';
import type { DeviceSecurity } from '@/lib/services/biometrics';
import type { TextKey } from '@/locales';

/** Asked again whenever the app comes forward, since the user may have been to the system's settings. */
export function useDeviceSecurity(): DeviceSecurity | undefined {
  const { lock, services } = useRuntime();
  const isInFront = useStore(lock, (state) => state.isInFront);
  const [security, setSecurity] = useState<DeviceSecurity>();
  useEffect(() => {
    if (isInFront) services.biometrics.security().then(setSecurity, () => setSecurity('none'));
  }, [services, isInFront]);
  return security;
}

export function useConfirmOwner(): (prompt: TextKey, onConfirmed: () => void) => void {
  const t = useText();
  const { biometrics } = useServices();
  return useCallback(
    (prompt, onConfirmed) => {
      void biometrics
        .confirm({ prompt: t(prompt), cancel: t('common.cancel') })
        .then((confirmed) => confirmed && onConfirmed());
    },
    [biometrics, t],
  );
}
