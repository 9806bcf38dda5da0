import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { ProgressBar } from '@/components/ProgressBar';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { space } from '@/constants/theme';
import { watchedEvidence } from '@/domain/scenarios/evidence';
import { useText } from '@/hooks/use-text';
import type { Translate } from '@/locales';
import type { Outcome, Scenario } from '@/types/scenario';

import { Headlines } from './Headlines';

interface OutcomeCardProps {
  scenario: Scenario;
  outcome: Outcome;
  isLikeliest: boolean;
  onEditSign: (sign: string) => void;
}

function watchLabel(t: Translate, times: number): string {
  const named = (['active', 'seenOnce', 'seenTwice'] as const)[times];
  return t(`scenarios.watch.${named ?? 'seenOften'}`, { times });
}

export function OutcomeCard({
  scenario,
  outcome,
  isLikeliest,
  onEditSign,
}: OutcomeCardProps): ReactElement {
  const t = useText();
  const evidence = watchedEvidence(scenario).filter(({ sign }) => outcome.signs.includes(sign));
  const [isOpen, setOpen] = useState(isLikeliest || evidence.length > 0);
  const percent = t('scenarios.percent', { value: outcome.likelihood });

  return (
    <Card style={styles.card}>
      <Column>
        <Touchable
          label={`${outcome.title}, ${percent}`}
          aria-expanded={isOpen}
          onPress={() => setOpen(!isOpen)}
          style={styles.head}
        >
          <Column grow>
            <Text weight="semibold">{outcome.title}</Text>
          </Column>
          <Text size="title" tone="gold" weight="bold">
            {percent}
          </Text>
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone="muted" />
        </Touchable>
        <ProgressBar label={t('scenarios.likelihood')} fraction={outcome.likelihood / 100} />
      </Column>
      {isOpen && (
        <>
          <Column gap="sm">
            <SectionLabel>{t('scenarios.signs')}</SectionLabel>
            {outcome.signs.map((sign, index) => {
              const isWatched = scenario.watches.some((watch) => watch.sign === sign);
              const label = isWatched
                ? watchLabel(t, evidence.filter((entry) => entry.sign === sign).length)
                : t('scenarios.watch.start');
              return (
                <Row key={index}>
                  <Column grow>
                    <Text>{sign}</Text>
                  </Column>
                  <Chip
                    label={label}
                    spokenLabel={`${label}: ${sign}`}
                    emphasis={isWatched}
                    onPress={() => onEditSign(sign)}
                  />
                </Row>
              );
            })}
          </Column>
          {evidence.length > 0 && (
            <Headlines label={t('scenarios.evidence')} headlines={evidence} />
          )}
          <Column gap="sm">
            <SectionLabel>{t('scenarios.risks')}</SectionLabel>
            {outcome.risks.map((risk, index) => (
              <Text key={index}>{risk}</Text>
            ))}
          </Column>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, paddingTop: space.sm, paddingBottom: 20 },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.sm },
});
