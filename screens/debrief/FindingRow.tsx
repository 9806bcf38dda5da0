import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Column } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { space } from '@/constants/theme';
import { describeDueDate } from '@/domain/due-dates/describe';
import { useNow } from '@/hooks/use-now';
import { useFormat } from '@/hooks/use-profile';
import { useRecord } from '@/hooks/use-records';
import { useText } from '@/hooks/use-text';

import { lacksRecipient, type ReviewItem } from './review-items';

interface FindingRowProps {
  item: ReviewItem;
  onChange: (item: ReviewItem) => void;
  onEdit: (item: ReviewItem) => void;
}

function useDetail(item: ReviewItem): string | undefined {
  const t = useText();
  const now = useNow();
  const format = useFormat();
  const name = useRecord('contacts', item.kind === 'notes' ? null : item.contactId)?.name;
  switch (item.kind) {
    case 'commitments': {
      const due = item.dueAt ? describeDueDate(item.dueAt, now, format) : t('debrief.noDueDate');
      return [t(`debrief.${item.direction}`), name, due].filter(Boolean).join(' · ');
    }
    case 'followUps':
      return name ? t('debrief.draftTo', { name }) : t('debrief.errors.noRecipient');
    case 'facts':
      return name ?? t('facts.you');
    case 'notes':
      return undefined;
  }
}

export const FindingRow = memo(function FindingRow({
  item,
  onChange,
  onEdit,
}: FindingRowProps): ReactElement {
  const t = useText();
  const detail = useDetail(item);
  const { text, ticked } = item;
  return (
    <Card style={styles.card}>
      <Touchable
        role="checkbox"
        aria-checked={ticked}
        label={detail ? `${text}, ${detail}` : text}
        onPress={() =>
          lacksRecipient(item) ? onEdit(item) : onChange({ ...item, ticked: !ticked })
        }
        style={styles.choice}
      >
        <Icon
          name={ticked ? 'check-square' : 'square'}
          tone={ticked ? 'gold' : 'muted'}
          size={22}
        />
        <Column grow gap="xs">
          <Text tone={ticked ? 'text' : 'muted'} weight={'quote' in item ? 'semibold' : 'regular'}>
            {text}
          </Text>
          {detail !== undefined && (
            <Text size="caption" tone={ticked ? 'gold' : 'muted'}>
              {detail}
            </Text>
          )}
          {'quote' in item && (
            <Text size="caption" tone="muted">
              {t('debrief.quote', { quote: item.quote })}
            </Text>
          )}
        </Column>
      </Touchable>
      <IconButton
        kind="bare"
        icon="edit-2"
        tone="muted"
        label={`${t('common.edit')}, ${text}`}
        onPress={() => onEdit(item)}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: 12,
    paddingRight: space.sm,
  },
  choice: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
});
