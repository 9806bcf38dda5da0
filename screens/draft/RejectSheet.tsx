import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { useTrpc } from '@/hooks/use-runtime';
import { useText } from '@/hooks/use-text';
import { draftLimits } from '@/types/draft';

export function RejectSheet({ id, onClose }: { id: string; onClose: () => void }): ReactElement {
  const t = useText();
  const [reason, setReason] = useState('');
  const rejection = useMutation(useTrpc().drafts.reject.mutationOptions({ onSuccess: onClose }));
  return (
    <Sheet title={t('drafts.reject.title')} onClose={onClose}>
      <TextField
        label={t('drafts.reject.reason')}
        hint={t('drafts.reject.hint')}
        value={reason}
        onChangeText={setReason}
        maxLength={draftLimits.rejectReason}
      />
      <ErrorNotice error={rejection.error} />
      <Button
        kind="danger"
        label={t('drafts.reject.confirm')}
        busy={rejection.isPending}
        onPress={() => rejection.mutate({ id, reason })}
      />
    </Sheet>
  );
}
