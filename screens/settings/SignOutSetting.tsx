import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { SheetRow } from '@/components/SheetRow';
import { useRecordLayer, useTable } from '@/hooks/use-records';
import { useRuntime } from '@/hooks/use-runtime';
import { useText } from '@/hooks/use-text';
import { overlongNoteIds } from '@/lib/notes/overlong-text';

export function SignOutSetting(): ReactElement {
  const t = useText();
  return (
    <SheetRow icon="log-out" title={t('settings.signOut')}>
      {(close) => <SignOutSheet onClose={close} />}
    </SheetRow>
  );
}

function SignOutSheet({ onClose }: { onClose: () => void }): ReactElement | null {
  const t = useText();
  const { session } = useRuntime();
  const { store, disk } = useRecordLayer();
  const signOut = useMutation({ mutationFn: () => session.signOut() });
  const edits = useStore(store, ({ unsent }) => unsent.size);
  const { data: overlongIds = [], isPending } = useQuery({
    queryKey: ['overlong notes'],
    queryFn: () => overlongNoteIds(disk),
    gcTime: 0,
  });
  // A deleted note's text stays on the device for the sake of Undo.
  const notes = useTable('notes', ({ byId }) => overlongIds.filter((id) => byId.has(id)).length);
  if (isPending) return null;

  const losses = [
    edits > 0 && t('settings.unsynced', { count: edits }),
    notes > 0 && t('settings.overlong', { count: notes }),
  ].filter(Boolean);
  return (
    <ConfirmSheet
      title={t('settings.signOutQuestion')}
      message={losses.join(' ') || t('settings.signOutMessage')}
      confirmLabel={t(losses.length > 0 ? 'settings.signOutAnyway' : 'settings.signOut')}
      busy={signOut.isPending}
      error={signOut.error}
      onConfirm={signOut.mutate}
      onClose={onClose}
    />
  );
}
