import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { ChipRow, Column, Row } from '@/components/Layout';
import { SourceChip } from '@/components/SourceChip';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { space } from '@/constants/theme';
import { useNow } from '@/hooks/use-now';
import { useFormat } from '@/hooks/use-profile';
import { useRecordLayer } from '@/hooks/use-records';
import { useText } from '@/hooks/use-text';
import type { Translate } from '@/locales';
import type { Fact } from '@/types/fact';

import { sourceName } from '../meetings/source-name';

interface FactRowProps {
  fact: Fact;
  highlighted: boolean;
  onEdit: (fact: Fact) => void;
}

function standingOf({ markedWrong, userCorrected, confidence }: Fact, t: Translate): string {
  if (markedWrong) return t('facts.markedWrong');
  if (userCorrected) return t('facts.corrected');
  return t('facts.confidence', { percent: Math.round(confidence * 100) });
}

export const FactRow = memo(function FactRow({
  fact,
  highlighted,
  onEdit,
}: FactRowProps): ReactElement {
  const t = useText();
  const records = useRecordLayer();
  const date = useFormat().shortDate(fact.createdAt, useNow());
  const { id, statement, markedWrong, source } = fact;
  return (
    <Card highlighted={highlighted} style={styles.card}>
      <Row>
        <Column grow>
          <Text
            weight="semibold"
            tone={markedWrong ? 'muted' : 'text'}
            style={markedWrong && styles.struck}
          >
            {statement}
          </Text>
          <Text size="caption" tone="muted">
            {standingOf(fact, t)}
          </Text>
        </Column>
        <IconButton
          kind="bare"
          icon="edit-2"
          label={`${t('common.edit')}, ${statement}`}
          onPress={() => onEdit(fact)}
        />
      </Row>
      <ChipRow>
        {source && <SourceChip source={source} label={`${sourceName(source, t)} · ${date}`} />}
        <Touchable
          role="switch"
          aria-checked={markedWrong}
          label={`${t('facts.markWrong')}, ${statement}`}
          onPress={() => records.update('facts', id, { markedWrong: !markedWrong })}
        >
          <Chip icon="slash" emphasis={markedWrong} label={t('facts.markWrong')} />
        </Touchable>
      </ChipRow>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingRight: space.sm, paddingBottom: 12 },
  struck: { textDecorationLine: 'line-through' },
});
