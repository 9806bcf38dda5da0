import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { PageHeader } from '@/components/Headers';
import { IconButton } from '@/components/IconButton';
import { ListControls } from '@/components/Layout';
import { List } from '@/components/List';
import { Screen } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import { SegmentedTabs } from '@/components/SegmentedTabs';
import { Spinner } from '@/components/Spinner';
import { space } from '@/constants/theme';
import { localDateOf, localDaysBetween, startOfLocalDay } from '@/domain/local-time';
import { meetingsByDate } from '@/domain/meetings';
import { useNow } from '@/hooks/use-now';
import { useFormat, useProfile } from '@/hooks/use-profile';
import { useIsReady, useRecords, useTable } from '@/hooks/use-records';
import { useText } from '@/hooks/use-text';
import type { Meeting } from '@/types/meeting';

import { MeetingRow } from './MeetingRow';

const sides = ['upcoming', 'past'] as const;
type Side = (typeof sides)[number];

function DayLabel({ date }: { date: string }): ReactElement {
  const now = useNow();
  const format = useFormat();
  const { timezone } = useProfile();
  const at = startOfLocalDay(date, timezone);
  const isNear = Math.abs(localDaysBetween(now, at, timezone)) <= 1;
  return (
    <SectionLabel style={styles.day}>
      {isNear ? format.day(at, now) : format.longDate(at)}
    </SectionLabel>
  );
}

function renderItem({ item }: { item: string | Meeting }): ReactElement {
  return typeof item === 'string' ? <DayLabel date={item} /> : <MeetingRow meeting={item} />;
}

function NoMeetings({ side }: { side: Side }): ReactElement {
  const t = useText();
  const isReady = useIsReady('meetings');
  const isLinked = useTable('accounts', ({ all }) => all.some(({ kind }) => kind === 'calendar'));
  if (!isReady) return <Spinner />;
  return (
    <EmptyState
      icon="calendar"
      title={t(`meetings.empty.${side}`)}
      message={t(isLinked ? 'meetings.empty.add' : 'meetings.empty.connect')}
    >
      <Button
        label={t(isLinked ? 'meetings.add' : 'calendar.title')}
        onPress={() => router.push(isLinked ? '/meeting/new' : '/connect-calendar')}
      />
    </EmptyState>
  );
}

export function MeetingsScreen(): ReactElement {
  const t = useText();
  const { timezone } = useProfile();
  const today = localDateOf(useNow(), timezone);
  const meetings = useRecords('meetings');
  const [side, setSide] = useState<Side>('upcoming');
  const items = useMemo(
    () => meetingsByDate(meetings, side, today, timezone).flat(2),
    [meetings, side, today, timezone],
  );
  return (
    <Screen
      scroll={false}
      header={
        <PageHeader title={t('meetings.title')}>
          <IconButton
            icon="plus"
            label={t('meetings.form.new')}
            onPress={() => router.push('/meeting/new')}
          />
        </PageHeader>
      }
    >
      <ListControls>
        <SegmentedTabs
          options={sides.map((value) => ({ value, label: t(`meetings.${value}`) }))}
          value={side}
          onChange={setSide}
        />
      </ListControls>
      {items.length === 0 ? (
        <NoMeetings side={side} />
      ) : (
        <List
          key={side}
          data={items}
          renderItem={renderItem}
          keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
          getItemType={(item) => typeof item}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  day: { paddingTop: space.sm, paddingHorizontal: space.xs },
});
