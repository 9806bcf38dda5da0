import type { ReactElement } from 'react';

import { useText } from '@/hooks/use-text';

import { Button } from './Button';
import { ErrorNotice } from './Notice';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
  busy?: boolean;
  error?: unknown;
}

/** Asks before something that cannot be undone. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
  busy,
  error,
}: ConfirmSheetProps): ReactElement {
  const t = useText();
  return (
    <Sheet title={title} onClose={onClose}>
      <Text tone="muted">{message}</Text>
      <ErrorNotice error={error} />
      <Button kind="danger" label={confirmLabel} busy={busy} onPress={onConfirm} />
      <Button kind="secondary" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
