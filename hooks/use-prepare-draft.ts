import { router } from 'expo-router';
import { useCallback } from 'react';

import { showToast } from '@/lib/toast';
import type { DraftRequest } from '@/types/draft';

import { useRuntime } from './use-runtime';
import { useText } from './use-text';

/** Opens the draft for a record at once. Its screen does the waiting and shows any failure. */
export function usePrepareDraft(): (request: DraftRequest) => void {
  const t = useText();
  const { connection } = useRuntime();
  return useCallback(
    ({ reason, source, contactId, about }) => {
      if (!connection.getState().online) return showToast({ message: t('drafts.needsConnection') });
      const params = { reason, collection: source.collection, sourceId: source.id };
      router.push({
        pathname: '/draft/new',
        params: { ...params, ...(contactId && { contactId }), ...(about && { about }) },
      });
    },
    [connection, t],
  );
}
