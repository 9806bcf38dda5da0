import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ChatButton } from '@/components/ChatButton';
import { Chip } from '@/components/Chip';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { PageHeader } from '@/components/Headers';
import { ChipRow } from '@/components/Layout';
import { MissingScreen } from '@/components/MissingScreen';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useNow } from '@/hooks/use-now';
import { useFormat } from '@/hooks/use-profile';
import { useFetchedRecord, useRecordLayer } from '@/hooks/use-records';
import { useText } from '@/hooks/use-text';
import { goBack } from '@/lib/navigation';

import { Headlines } from './Headlines';
import { OutcomeCard } from './OutcomeCard';
import { WatchSheet } from './WatchSheet';

export function ScenarioScreen(): ReactElement {
  const t = useText();
  const format = useFormat();
  const now = useNow();
  const records = useRecordLayer();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record: scenario, isLoading } = useFetchedRecord('scenarios', id);
  const [editedSign, setEditedSign] = useState<string | null>(null);
  const [isRemoving, setRemoving] = useState(false);
  if (!scenario) return <MissingScreen title={t('scenarios.title')} isLoading={isLoading} />;

  return (
    <Screen
      header={
        <PageHeader title={t('scenarios.title')}>
          <ChatButton
            label={t('scenarios.ask')}
            pillar="cartographer"
            about={{ collection: 'scenarios', id }}
          />
        </PageHeader>
      }
    >
      <Text size="title">{scenario.premise}</Text>
      <ChipRow>
        <Chip emphasis label={t(`scenarios.horizon.${scenario.horizon}`)} />
        {scenario.factors.map((factor, index) => (
          <Chip key={index} label={factor} />
        ))}
      </ChipRow>
      {scenario.outcomes.map((outcome, index) => (
        <OutcomeCard
          key={index}
          scenario={scenario}
          outcome={outcome}
          isLikeliest={index === 0}
          onEditSign={setEditedSign}
        />
      ))}
      {scenario.basis.length > 0 && (
        <Card>
          <Headlines label={t('scenarios.basis')} headlines={scenario.basis} />
        </Card>
      )}
      <Text centered size="caption" tone="muted">
        {t('scenarios.estimate', { date: format.shortDate(scenario.createdAt, now) })}
      </Text>
      <Button
        kind="secondary"
        icon="trash-2"
        label={t('scenarios.remove.action')}
        onPress={() => setRemoving(true)}
      />
      {editedSign !== null && (
        <WatchSheet scenario={scenario} sign={editedSign} onClose={() => setEditedSign(null)} />
      )}
      {isRemoving && (
        <ConfirmSheet
          title={t('scenarios.remove.title')}
          message={t('scenarios.remove.message')}
          confirmLabel={t('common.delete')}
          onClose={() => setRemoving(false)}
          onConfirm={() => {
            goBack();
            records.remove('scenarios', id);
          }}
        />
      )}
    </Screen>
  );
}
