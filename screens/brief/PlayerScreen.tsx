import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { PageHeader } from '@/components/Headers';
import { IconButton } from '@/components/IconButton';
import { MissingScreen } from '@/components/MissingScreen';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { statusOf } from '@/domain/briefs/status';
import { useNow } from '@/hooks/use-now';
import { useFetchedRecord, useTable } from '@/hooks/use-records';
import { useAccount } from '@/hooks/use-runtime';
import { useText } from '@/hooks/use-text';
import { isSpoken, savedQuery } from '@/lib/briefs/save-audio';
import type { Brief, BriefType } from '@/types/brief';

import { useBriefDate } from './brief-text';
import { Controls } from './Controls';
import { NoBriefs } from './NoBriefs';
import { switchBrief } from './open-brief';
import { Scrubber } from './Scrubber';
import { Transcript } from './Transcript';
import { useBriefRequest, useIsBriefAwaited } from './use-brief-request';

export function PlayerScreen(): ReactElement {
  const t = useText();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record: brief, isLoading } = useFetchedRecord('briefs', id);
  const hasAny = useTable('briefs', ({ all }) => all.length > 0);
  const isAwaited = useIsBriefAwaited(id, brief);
  if (isAwaited) {
    return (
      <Screen header={<PlayerHeader type="morning" />}>
        <EmptyState
          icon="sunrise"
          title={t('brief.preparing')}
          message={t('brief.preparingDetail')}
        >
          <Spinner />
        </EmptyState>
      </Screen>
    );
  }
  if (brief) return <BriefPlayer key={id} brief={brief} />;
  if (isLoading || hasAny)
    return <MissingScreen title={t('brief.list.title')} isLoading={isLoading} />;
  return (
    <Screen header={<PlayerHeader type="morning" />}>
      <NoBriefs show={switchBrief} />
    </Screen>
  );
}

function PlayerHeader({ type, children }: { type: BriefType; children?: ReactNode }): ReactElement {
  const t = useText();
  return (
    <>
      <PageHeader title={t(`brief.title.${type}`)} leave="collapse">
        <IconButton
          icon="list"
          label={t('brief.list.open')}
          onPress={() => router.push('/briefs')}
        />
      </PageHeader>
      <Text centered size="caption" tone="muted" style={styles.subtitle}>
        {children}
      </Text>
    </>
  );
}

function BriefPlayer({ brief }: { brief: Brief }): ReactElement {
  const t = useText();
  const date = useBriefDate(brief);
  const { data: isSaved } = useQuery(savedQuery(useAccount(), brief));
  return (
    <Screen
      scroll={false}
      offlineDetail={t(isSaved ? 'brief.offlineSaved' : 'brief.offlineUnsaved')}
      header={
        <PlayerHeader type={brief.type}>
          {isSaved ? `${date} · ${t('brief.saved')}` : date}
        </PlayerHeader>
      }
      footer={
        isSpoken(brief) ? (
          <>
            <Scrubber brief={brief} />
            <Controls brief={brief} />
          </>
        ) : (
          <WhySilent brief={brief} />
        )
      }
    >
      <Transcript brief={brief} />
    </Screen>
  );
}

function WhySilent({ brief }: { brief: Brief }): ReactElement {
  const t = useText();
  const { retry, isBusy, isDisabled } = useBriefRequest(switchBrief);
  const status = statusOf(brief, useNow());
  if (status === 'ready') return <Notice icon="archive">{t('brief.audioGone')}</Notice>;
  if (status === 'pending')
    return (
      <Notice tone="gold" icon="mic">
        {t('brief.recording')}
      </Notice>
    );
  return (
    <>
      <Notice tone="danger">{t('brief.unavailable')}</Notice>
      <Button
        icon="refresh-cw"
        label={t('common.retry')}
        busy={isBusy}
        disabled={isDisabled}
        onPress={() => retry(brief.id)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  subtitle: { marginTop: -12, marginBottom: 12, paddingHorizontal: space.md },
});
