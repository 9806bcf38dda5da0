import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useRuntime } from '@/hooks/use-runtime';
import { useText } from '@/hooks/use-text';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const t = useText();
  const { reportCrash } = useRuntime();
  useEffect(() => reportCrash(error), [error, reportCrash]);
  return (
    <EmptyState
      icon="alert-triangle"
      title={t('common.crash.title')}
      message={t('common.crash.message')}
    >
      <Button label={t('common.retry')} onPress={() => void retry()} />
    </EmptyState>
  );
}
