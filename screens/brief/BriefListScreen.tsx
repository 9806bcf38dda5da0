import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TouchableCard } from '@/components/Card';
import { PageHeader } from '@/components/Headers';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Column } from '@/components/Layout';
import { List } from '@/components/List';
import { Screen } from '@/components/Screen';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import { limits } from '@/constants/limits';
import { newestFirst, statusOf } from '@/domain/briefs/status';
import { useNow } from '@/hooks/use-now';
import { useIsReady, useTable } from '@/hooks/use-records';
import { useText } from '@/hooks/use-text';
import type { Brief } from '@/types/brief';

import { useBriefDate, useBriefSummary } from './brief-text';
import { BriefNowButton } from './BriefNowButton';
import { NoBriefs } from './NoBriefs';
import { returnToBrief } from './open-brief';
import { usePlayerState } from './PlayerProvider';

const icons = { morning: 'sunrise', evening: 'sunset' } as const;

const BriefRow = memo(function BriefRow({ brief }: { brief: Brief }): ReactElement {
  const title = useText()(`brief.title.${brief.type}`);
  const date = useBriefDate(brief);
  const summary = useBriefSummary(brief);
  const hasFailed = statusOf(brief, useNow()) === 'failed';
  const isCurrent = usePlayerState(({ current }) => current?.id === brief.id);
  return (
    <TouchableCard
      highlighted={isCurrent}
      label={`${title}, ${date}, ${summary}`}
      onPress={() => returnToBrief(brief.id)}
      style={styles.row}
    >
      <IconTile icon={icons[brief.type]} />
      <Column grow>
        <Text weight="semibold">{title}</Text>
        <Text size="caption">{date}</Text>
        <Text size="caption" tone={hasFailed ? 'danger' : 'muted'}>
          {summary}
        </Text>
      </Column>
      <Icon name={isCurrent ? 'volume-2' : 'chevron-right'} tone={isCurrent ? 'gold' : 'muted'} />
    </TouchableCard>
  );
});

export function BriefListScreen(): ReactElement {
  const t = useText();
  const briefs = useTable('briefs', ({ all }) => newestFirst(all).slice(0, limits.briefsListed));
  const isReady = useIsReady('briefs');
  const header = <PageHeader title={t('brief.list.title')} />;
  if (briefs.length === 0)
    return (
      <Screen header={header}>{isReady ? <NoBriefs show={returnToBrief} /> : <Spinner />}</Screen>
    );
  return (
    <Screen
      scroll={false}
      header={header}
      footer={<BriefNowButton kind="secondary" show={returnToBrief} />}
    >
      <List
        data={briefs}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <BriefRow brief={item} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: 12 } });
