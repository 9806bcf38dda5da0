import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { SheetRow } from '@/components/SheetRow';
import { useRecordLayer } from '@/hooks/use-records';
import { useRuntime } from '@/hooks/use-runtime';
import { useText } from '@/hooks/use-text';

export function SignOutSetting(): ReactElement {
  const t = useText();
  const { session } = useRuntime();
  const count = useStore(useRecordLayer().store, ({ unsent }) => unsent.size);
  const signOut = useMutation({ mutationFn: () => session.signOut() });
  return (
    <SheetRow icon="log-out" title={t('settings.signOut')}>
      {(close) => (
        <ConfirmSheet
          title={t('settings.signOutQuestion')}
          message={count > 0 ? t('settings.unsynced', { count }) : t('settings.signOutMessage')}
          confirmLabel={t(count > 0 ? 'settings.signOutAnyway' : 'settings.signOut')}
          busy={signOut.isPending}
          error={signOut.error}
          onConfirm={signOut.mutate}
          onClose={close}
        />
      )}
    </SheetRow>
  );
}
