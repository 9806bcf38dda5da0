import { router } from 'expo-router';
import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { TouchableCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { PageHeader } from '@/components/Headers';
import { Column, Row } from '@/components/Layout';
import { List } from '@/components/List';
import { Screen } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { wantsDebrief } from '@/domain/meetings';
import { useNow } from '@/hooks/use-now';
import { useFormat } from '@/hooks/use-profile';
import { useIsReady, useRecord, useRecords, useTable } from '@/hooks/use-records';
import { useText } from '@/hooks/use-text';
import { openRecord } from '@/lib/navigation';
import type { Debrief } from '@/types/debrief';
import type { Meeting } from '@/types/meeting';

import { MeetingRow } from '../meetings/MeetingRow';

type Item = string | Meeting | Debrief;

const DebriefRow = memo(function DebriefRow({ debrief }: { debrief: Debrief }): ReactElement {
  const t = useText();
  const title = useRecord('meetings', debrief.meetingId)?.title || t('debrief.title');
  const day = useFormat().day(debrief.writtenAt, useNow());
  const opening = debrief.text.slice(0, 200);
  return (
    <TouchableCard
      label={`${title}, ${day}, ${opening}`}
      onPress={() => openRecord({ collection: 'debriefs', id: debrief.id })}
    >
      <Row>
        <Column grow>
          <Text weight="semibold" numberOfLines={1}>
            {title}
          </Text>
        </Column>
        <Text size="caption" tone="muted">
          {day}
        </Text>
      </Row>
      <Text size="caption" tone="muted" numberOfLines={2}>
        {opening}
      </Text>
    </TouchableCard>
  );
});

function renderItem({ item }: { item: Item }): ReactElement {
  if (typeof item === 'string') return <SectionLabel style={styles.label}>{item}</SectionLabel>;
  return 'text' in item ? <DebriefRow debrief={item} /> : <MeetingRow showsDay meeting={item} />;
}

function useItems(): Item[] {
  const t = useText();
  const now = useNow();
  const debriefs = useRecords('debriefs');
  const finished = useTable('meetings', ({ all }) => all.filter((each) => wantsDebrief(each, now)));
  return useMemo(() => {
    const written = debriefs
      .filter(({ text }) => text.trim() !== '')
      .sort((a, b) => b.writtenAt - a.writtenAt);
    const toRecord = finished
      .filter(({ id }) => !written.some(({ meetingId }) => meetingId === id))
      .sort((a, b) => b.endAt - a.endAt);
    const groups: [string, Item[]][] = [
      [t('debrief.groups.kept'), written.filter(({ savedAt }) => savedAt === null)],
      [t('debrief.groups.toRecord'), toRecord],
      [t('debrief.groups.saved'), written.filter(({ savedAt }) => savedAt !== null)],
    ];
    return groups.filter(([, items]) => items.length > 0).flat(2);
  }, [debriefs, finished, t]);
}

export function DebriefsScreen(): ReactElement {
  const t = useText();
  const items = useItems();
  const isReady = useIsReady('debriefs');
  const start = (
    <Button icon="mic" label={t('debrief.new')} onPress={() => router.push('/debrief/new')} />
  );
  return (
    <Screen
      scroll={false}
      header={<PageHeader title={t('debrief.title')} />}
      footer={items.length > 0 && start}
    >
      {items.length > 0 ? (
        <List
          data={items}
          renderItem={renderItem}
          keyExtractor={(item) => (typeof item === 'string' ? item : `${'text' in item}${item.id}`)}
          getItemType={(item) => (typeof item === 'string' ? 'label' : String('text' in item))}
        />
      ) : isReady ? (
        <EmptyState
          icon="mic"
          title={t('debrief.empty.title')}
          message={t('debrief.empty.message')}
        >
          {start}
        </EmptyState>
      ) : (
        <Spinner />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ label: { paddingTop: space.sm, paddingHorizontal: space.xs } });
