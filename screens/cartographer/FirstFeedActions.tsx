import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/Notice';
import { useOnline, useTrpc } from '@/hooks/use-runtime';
import { useText } from '@/hooks/use-text';
import { confirmByTouch } from '@/lib/haptics';

export function FirstFeedActions(): ReactElement {
  const t = useText();
  const online = useOnline();
  const add = useMutation(useTrpc().feeds.add.mutationOptions({ onSuccess: confirmByTouch }));
  return (
    <>
      <ErrorNotice error={add.error} />
      <Button
        icon="globe"
        label={t('feeds.watchCurrentEvents')}
        busy={add.isPending}
        disabled={!online}
        onPress={() => add.mutate({ sourceType: 'currentEvents', url: null, keywords: [] })}
      />
      <Button
        kind="secondary"
        icon="plus"
        label={t('feeds.add')}
        onPress={() => router.push('/feed/new')}
      />
    </>
  );
}
