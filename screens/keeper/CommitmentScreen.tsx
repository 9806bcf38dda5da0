import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { PageHeader } from '@/components/Headers';
import { IconButton } from '@/components/IconButton';
import { ChipRow } from '@/components/Layout';
import { LinkRow, RowGroup } from '@/components/ListRows';
import { MissingScreen } from '@/components/MissingScreen';
import { Screen } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import { SourceChip } from '@/components/SourceChip';
import { Text } from '@/components/Text';
import { isOpen, isSnoozed } from '@/domain/commitments';
import { describeDueDate } from '@/domain/due-dates/describe';
import { useCommitmentActions } from '@/hooks/use-commitment-actions';
import { useNow } from '@/hooks/use-now';
import { useFormat } from '@/hooks/use-profile';
import { useFetchedRecord, useRecord, useRecordLayer } from '@/hooks/use-records';
import { useText } from '@/hooks/use-text';
import { goBack } from '@/lib/navigation';
import type { Commitment } from '@/types/commitment';

import { Details } from './PersonRow';
import { SnoozeSheet } from './SnoozeSheet';
import { useCommitmentDetails } from './use-commitment-details';

const sourceCollections = { mail: 'messages', debrief: 'debriefs', chat: 'chatMessages' } as const;

function edit(id: string): void {
  router.push({ pathname: '/commitment/edit', params: { id } });
}

function Summary({ commitment }: { commitment: Commitment }): ReactElement {
  const t = useText();
  const now = useNow();
  const format = useFormat();
  const { id, direction, text, dueAt, sourceType, sourceId } = commitment;
  const contact = useRecord('contacts', commitment.contactId);
  return (
    <Card highlighted>
      <SectionLabel>{t(`keeper.commitment.${direction}`)}</SectionLabel>
      <Text selectable size="title" weight="semibold">
        {text}
      </Text>
      <Details details={useCommitmentDetails(commitment)} />
      <ChipRow>
        {contact && (
          <SourceChip source={{ collection: 'contacts', id: contact.id }} label={contact.name} />
        )}
        <Chip
          icon="calendar"
          label={dueAt === null ? t('keeper.noDueDate') : describeDueDate(dueAt, now, format)}
          onPress={() => edit(id)}
        />
        {sourceType !== 'manual' && sourceId && (
          <SourceChip
            source={{ collection: sourceCollections[sourceType], id: sourceId }}
            label={t(`keeper.commitment.source.${sourceType}`)}
          />
        )}
      </ChipRow>
    </Card>
  );
}

function CommitmentPage({ commitment }: { commitment: Commitment }): ReactElement {
  const t = useText();
  const now = useNow();
  const records = useRecordLayer();
  const actions = useCommitmentActions();
  const [isSnoozing, setIsSnoozing] = useState(false);
  const { id, direction } = commitment;

  function leaveAfter(action: (id: string) => void): void {
    setIsSnoozing(false);
    goBack();
    action(id);
  }

  return (
    <Screen
      header={
        <PageHeader title={t('keeper.commitment.title')}>
          <IconButton icon="edit-2" label={t('common.edit')} onPress={() => edit(id)} />
        </PageHeader>
      }
      footer={
        isOpen(commitment) ? (
          <Button
            icon="check"
            label={t('keeper.actions.done')}
            onPress={() => leaveAfter(actions.done)}
          />
        ) : (
          <Button
            kind="secondary"
            icon="rotate-ccw"
            label={t('keeper.actions.reopen')}
            onPress={() => actions.reopen(id)}
          />
        )
      }
    >
      <Summary commitment={commitment} />
      {isOpen(commitment) && (
        <RowGroup>
          <LinkRow
            icon="send"
            title={t('keeper.actions.chase')}
            detail={t(`keeper.actions.chaseDetail.${direction}`)}
            onPress={() => actions.chase(id)}
          />
          {isSnoozed(commitment, now) ? (
            <LinkRow
              icon="bell"
              title={t('keeper.actions.wake')}
              onPress={() => records.update('commitments', id, { snoozedUntil: null })}
            />
          ) : (
            <LinkRow
              icon="clock"
              title={t('keeper.actions.snooze')}
              detail={t('keeper.actions.snoozeDetail')}
              onPress={() => setIsSnoozing(true)}
            />
          )}
          <LinkRow
            icon="slash"
            title={t('keeper.actions.cancel')}
            detail={t('keeper.actions.cancelDetail')}
            onPress={() => leaveAfter(actions.cancel)}
          />
        </RowGroup>
      )}
      <RowGroup>
        <LinkRow
          icon="trash-2"
          tone="danger"
          title={t('common.delete')}
          onPress={() => leaveAfter(actions.remove)}
        />
      </RowGroup>
      {isSnoozing && (
        <SnoozeSheet
          onPick={(days) => leaveAfter(() => actions.snooze(id, days))}
          onClose={() => setIsSnoozing(false)}
        />
      )}
    </Screen>
  );
}

export function CommitmentScreen(): ReactElement {
  const t = useText();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record, isLoading } = useFetchedRecord('commitments', id);
  if (!record) return <MissingScreen title={t('keeper.commitment.title')} isLoading={isLoading} />;
  return <CommitmentPage commitment={record} />;
}
