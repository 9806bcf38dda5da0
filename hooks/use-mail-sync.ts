import { useIsMutating, useMutation } from '@tanstack/react-query';

import { useTrpc } from './use-runtime';
import { useErrorToast } from './use-text';

/** Fetches new mail now. It goes on after the screen that asked has closed. */
export function useMailSync(): { syncMail: () => void; isSyncing: boolean } {
  const { sync } = useTrpc().mailbox;
  const { mutate } = useMutation(sync.mutationOptions({ onError: useErrorToast() }));
  const isSyncing = useIsMutating({ mutationKey: sync.mutationKey() }) > 0;
  return { syncMail: () => mutate(), isSyncing };
}
