import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { SheetRow } from '@/components/SheetRow';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { DELETE_WORD } from '@/constants/privacy';
import { useRuntime } from '@/hooks/use-runtime';
import { useText } from '@/hooks/use-text';

export function DeleteAllSetting(): ReactElement {
  const t = useText();
  return (
    <SheetRow icon="trash-2" tone="danger" title={t('privacy.delete.title')}>
      {(close) => <DeleteAllSheet onClose={close} />}
    </SheetRow>
  );
}

function DeleteAllSheet({ onClose }: { onClose: () => void }): ReactElement {
  const t = useText();
  const { trpc, session } = useRuntime();
  const [typed, setTyped] = useState('');
  const deleteAll = useMutation(
    trpc.privacy.deleteAll.mutationOptions({ onSuccess: () => session.signOut() }),
  );
  return (
    <Sheet title={t('privacy.delete.title')} onClose={onClose}>
      <Text tone="muted">{t('privacy.delete.warning')}</Text>
      <TextField
        label={t('privacy.delete.prompt', { word: DELETE_WORD })}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <ErrorNotice error={deleteAll.error} />
      <Button
        kind="danger"
        label={t('privacy.delete.confirm')}
        disabled={typed.trim() !== DELETE_WORD}
        busy={deleteAll.isPending}
        onPress={() => deleteAll.mutate({ confirmation: DELETE_WORD })}
      />
    </Sheet>
  );
}
