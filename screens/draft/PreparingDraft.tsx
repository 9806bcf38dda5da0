import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback, useEffect, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { PageHeader } from '@/components/Headers';
import { Screen } from '@/components/Screen';
import { Spinner } from '@/components/Spinner';
import type { CollectionName } from '@/constants/collections';
import { useTrpc } from '@/hooks/use-runtime';
import { useErrorText, useText } from '@/hooks/use-text';
import type { DraftRequest } from '@/types/draft';

type Params = Pick<DraftRequest, 'reason' | 'about'> & {
  collection: CollectionName;
  sourceId: string;
  contactId?: string;
};

/** Asks for the draft that the address describes, then becomes that draft's screen. */
export function PreparingDraft(): ReactElement {
  const t = useText();
  const errorText = useErrorText();
  const navigation = useNavigation<{ replaceParams: (params: { id: string }) => void }>();
  const { reason, collection, sourceId, contactId, about } = useLocalSearchParams<Params>();
  const { mutate, error } = useMutation(useTrpc().drafts.prepare.mutationOptions());

  const prepare = useCallback(
    () =>
      mutate(
        { reason, source: { collection, id: sourceId }, contactId, about },
        { onSuccess: (id) => navigation.replaceParams({ id }) },
      ),
    [about, collection, contactId, mutate, navigation, reason, sourceId],
  );
  useEffect(prepare, [prepare]);

  return (
    <Screen
      header={<PageHeader title={t('drafts.title')} />}
      offlineDetail={t('drafts.needsConnection')}
    >
      {error ? (
        <EmptyState
          icon="alert-circle"
          title={t('drafts.preparing.failed')}
          message={errorText(error)}
        >
          <Button label={t('common.retry')} onPress={prepare} />
        </EmptyState>
      ) : (
        <EmptyState icon="edit-3" title={t('drafts.preparing.title')} message={t('drafts.promise')}>
          <Spinner />
        </EmptyState>
      )}
    </Screen>
  );
}
