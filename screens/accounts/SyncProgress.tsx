import type { ReactElement } from 'react';

import { Column } from '@/components/Layout';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { useText } from '@/hooks/use-text';
import type { Account } from '@/types/account';

export function SyncProgress({
  account: { status, progress },
}: {
  account: Account;
}): ReactElement | null {
  const t = useText();
  if (status !== 'connected' || progress === null) return null;
  const label = t('accounts.progress', { percent: Math.floor(progress * 100) });
  return (
    <Column gap="sm">
      <ProgressBar label={label} fraction={progress} />
      <Text aria-hidden size="caption" tone="muted">
        {label}
      </Text>
    </Column>
  );
}
