import { memo, type ReactElement } from 'react';

import { TouchableCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useNow } from '@/hooks/use-now';
import { useFormat } from '@/hooks/use-profile';
import { useRecordLayer } from '@/hooks/use-records';
import { useText } from '@/hooks/use-text';
import { openRecord } from '@/lib/navigation';
import type { Alert } from '@/types/alert';

import { kindIcons } from './kind-icons';

export const AlertRow = memo(function AlertRow({ alert }: { alert: Alert }): ReactElement {
  const t = useText();
  const records = useRecordLayer();
  const { id, kind, title, body, subject, read } = alert;
  const ago = useFormat().ago(alert.showAt, useNow());
  const when = read ? ago : t('alerts.unread', { ago });

  function open(): void {
    records.update('alerts', id, { read: true });
    openRecord(subject);
  }

  return (
    <TouchableCard highlighted={!read} label={`${title}, ${body}, ${when}`} onPress={open}>
      <Row gap="md">
        <IconTile icon={kindIcons[kind]} tone={read ? 'muted' : 'gold'} />
        <Column grow>
          <Text weight={read ? 'regular' : 'semibold'} numberOfLines={3}>
            {title}
          </Text>
          {body !== '' && (
            <Text size="caption" tone="muted" numberOfLines={3}>
              {body}
            </Text>
          )}
          <Text size="caption" tone={read ? 'muted' : 'gold'}>
            {when}
          </Text>
        </Column>
      </Row>
    </TouchableCard>
  );
});
