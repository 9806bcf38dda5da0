import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useNow } from '@/hooks/use-now';
import { useFormat } from '@/hooks/use-profile';
import { useText } from '@/hooks/use-text';
import { openRecord } from '@/lib/navigation';
import type { SignalItem } from '@/types/signal';

interface StoryRowProps {
  lead: SignalItem;
  sourceCount: number;
}

export const StoryRow = memo(function StoryRow({ lead, sourceCount }: StoryRowProps) {
  const t = useText();
  const ago = useFormat().ago(lead.publishedAt, useNow());
  const source = sourceCount > 1 ? t('atlas.sources', { count: sourceCount }) : lead.sourceName;
  const name = `${lead.title}, ${source}, ${ago}`;
  const isHigh = lead.priority === 'high';
  return (
    <Touchable
      label={isHigh ? t('atlas.highPriorityItem', { name }) : name}
      onPress={() => openRecord({ collection: 'signals', id: lead.id })}
      style={styles.row}
    >
      <Text weight="semibold" numberOfLines={2}>
        {lead.title}
      </Text>
      <Row gap="xs">
        {isHigh && <Icon name="zap" size={12} />}
        <Text size="caption" tone="muted" numberOfLines={1} style={styles.source}>
          {source}
        </Text>
        <Text size="caption" tone="muted" numberOfLines={1}>{`· ${ago}`}</Text>
      </Row>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: 11 },
  source: { flexShrink: 1 },
});
