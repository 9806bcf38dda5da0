import { router } from 'expo-router';
import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { TouchableCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Column, Row } from '@/components/Layout';
import { List } from '@/components/List';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import { watchedEvidence } from '@/domain/scenarios/evidence';
import { useNow } from '@/hooks/use-now';
import { useFormat } from '@/hooks/use-profile';
import { useIsReady, useRecords } from '@/hooks/use-records';
import { useText } from '@/hooks/use-text';
import { openRecord } from '@/lib/navigation';
import type { Scenario } from '@/types/scenario';

function openForm(): void {
  router.push('/scenario/new');
}

export function ScenarioList(): ReactElement {
  const t = useText();
  const isReady = useIsReady('scenarios');
  const all = useRecords('scenarios');
  const scenarios = useMemo(() => [...all].sort((a, b) => b.createdAt - a.createdAt), [all]);

  const empty = (
    <EmptyState
      icon="git-branch"
      title={t('scenarios.empty.title')}
      message={t('scenarios.empty.message')}
    >
      <Button icon="plus" label={t('scenarios.new')} onPress={openForm} />
    </EmptyState>
  );
  const add = (
    <Button
      kind="secondary"
      icon="plus"
      label={t('scenarios.new')}
      onPress={openForm}
      style={styles.add}
    />
  );
  return (
    <List
      inTabs
      data={scenarios}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ScenarioRow scenario={item} />}
      ListHeaderComponent={scenarios.length > 0 ? add : null}
      ListEmptyComponent={isReady ? empty : <Spinner />}
    />
  );
}

const ScenarioRow = memo(function ScenarioRow({ scenario }: { scenario: Scenario }) {
  const t = useText();
  const format = useFormat();
  const now = useNow();
  const [likeliest] = scenario.outcomes;
  const found = watchedEvidence(scenario).length;
  const details = [
    t(`scenarios.horizon.${scenario.horizon}`),
    format.shortDate(scenario.createdAt, now),
    scenario.watches.length > 0 && t('scenarios.watchedSigns', { count: scenario.watches.length }),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <TouchableCard
      label={`${scenario.premise}, ${details}`}
      highlighted={found > 0}
      onPress={() => openRecord({ collection: 'scenarios', id: scenario.id })}
    >
      <Column>
        <Text weight="semibold" numberOfLines={3}>
          {scenario.premise}
        </Text>
        <Text size="caption" tone="muted">
          {details}
        </Text>
      </Column>
      {likeliest && (
        <Row>
          <Column grow>
            <Text numberOfLines={2}>{likeliest.title}</Text>
          </Column>
          <Text size="reading" tone="gold" weight="bold">
            {t('scenarios.percent', { value: likeliest.likelihood })}
          </Text>
        </Row>
      )}
      {found > 0 && (
        <Text size="caption" tone="gold">
          {t('scenarios.found', { count: found })}
        </Text>
      )}
    </TouchableCard>
  );
});

const styles = StyleSheet.create({ add: { marginBottom: 12 } });
