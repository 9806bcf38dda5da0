import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { describeRefusal } from '@/domain/records/refusal';
import { useRecordLayer } from '@/hooks/use-records';
import { useText } from '@/hooks/use-text';

/** Says why an edit was rolled back, and hands back what the user had typed. */
export function RefusedEditSheet(): ReactElement | null {
  const t = useText();
  const records = useRecordLayer();
  const edit = useStore(records.store, ({ refused }) => refused[0]);
  if (!edit) return null;

  const { reason, typedText } = describeRefusal(edit);
  const dismiss = (): void => records.dismissRefused(edit);
  return (
    <Sheet title={t('common.refused.title')} onClose={dismiss}>
      <Text tone="muted">{t(`common.refused.${reason}`)}</Text>
      {typedText !== '' && (
        <>
          <Card>
            <Text selectable numberOfLines={8}>
              {typedText}
            </Text>
          </Card>
          <Button
            icon="copy"
            label={t('common.refused.copy')}
            onPress={() => void setStringAsync(typedText).then(dismiss)}
          />
        </>
      )}
    </Sheet>
  );
}
