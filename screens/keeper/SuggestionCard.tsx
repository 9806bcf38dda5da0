import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { ChipRow, Column, Row } from '@/components/Layout';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { describeDueDate } from '@/domain/due-dates/describe';
import type { CommitmentActions } from '@/hooks/use-commitment-actions';
import { useNow } from '@/hooks/use-now';
import { useFormat } from '@/hooks/use-profile';
import { useText } from '@/hooks/use-text';
import { openRecord } from '@/lib/navigation';
import type { Suggestion } from '@/types/suggestion';

interface SuggestionCardProps {
  suggestion: Suggestion;
  actions: CommitmentActions;
}

export const SuggestionCard = memo(function SuggestionCard({
  suggestion: { id, direction, quote, text, personName, dueAt, messageId },
  actions,
}: SuggestionCardProps): ReactElement {
  const t = useText();
  const now = useNow();
  const format = useFormat();
  const quoted = t('keeper.suggestion.quote', { quote });
  return (
    <Card highlighted style={styles.card}>
      <SectionLabel>{t(`keeper.suggestion.found.${direction}`)}</SectionLabel>
      <Touchable
        role="link"
        label={`${quoted} ${t('keeper.suggestion.openMail')}`}
        onPress={() => openRecord({ collection: 'messages', id: messageId })}
        style={styles.quote}
      >
        <Text numberOfLines={5}>{quoted}</Text>
      </Touchable>
      <ChipRow style={styles.foot}>
        <Column style={styles.person}>
          <Text size="caption" tone="muted" numberOfLines={2}>
            {t(`keeper.suggestion.person.${direction}`, { name: personName })}
          </Text>
          <Text size="caption" tone="muted">
            {dueAt === null ? t('keeper.noDueDate') : describeDueDate(dueAt, now, format)}
          </Text>
        </Column>
        <Row>
          {(['dismiss', 'track'] as const).map((action) => (
            <Chip
              key={action}
              emphasis={action === 'track'}
              label={t(`keeper.suggestion.${action}`)}
              spokenLabel={`${t(`keeper.suggestion.${action}`)}: ${text}`}
              onPress={() => actions[action](id)}
            />
          ))}
        </Row>
      </ChipRow>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 2, paddingBottom: 12 },
  quote: { justifyContent: 'center' },
  foot: { justifyContent: 'flex-end' },
  person: { flexGrow: 1, flexBasis: 120 },
});
