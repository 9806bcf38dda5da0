import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useTrpc } from '@/hooks/use-runtime';
import { useText } from '@/hooks/use-text';
import type { Account } from '@/types/account';

export function DisconnectSheet({
  account,
  onClose,
}: {
  account: Account;
  onClose: () => void;
}): ReactElement {
  const t = useText();
  const disconnect = useMutation(
    useTrpc().accounts.disconnect.mutationOptions({ onSuccess: onClose }),
  );
  return (
    <ConfirmSheet
      title={t('accounts.disconnect.title')}
      message={t(`accounts.disconnect.${account.kind}`, { label: account.label })}
      confirmLabel={t('accounts.disconnect.action')}
      busy={disconnect.isPending}
      error={disconnect.error}
      onConfirm={() => disconnect.mutate({ accountId: account.id })}
      onClose={onClose}
    />
  );
}
