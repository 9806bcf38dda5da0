import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { LinkRow, RowGroup } from '@/components/ListRows';
import { Spinner } from '@/components/Spinner';
import { space } from '@/constants/theme';
import { useIsReady } from '@/hooks/use-records';
import { useOnline, useServices, useTrpc } from '@/hooks/use-runtime';
import { useTabBarSpace } from '@/hooks/use-tab-bar-space';
import { useErrorToast, useText } from '@/hooks/use-text';

import { FeedRow } from './FeedRow';
import { FirstFeedActions } from './FirstFeedActions';
import { useFeeds } from './use-feeds';

export function FeedList(): ReactElement {
  const t = useText();
  const feeds = useFeeds();
  const isReady = useIsReady('feeds');
  const paddingBottom = useTabBarSpace();
  if (feeds.length === 0 && !isReady) return <Spinner />;
  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
      {feeds.map((feed) => (
        <FeedRow key={feed.id} feed={feed} />
      ))}
      {feeds.length === 0 && (
        <EmptyState icon="rss" title={t('feeds.empty.title')} message={t('feeds.empty.message')}>
          <FirstFeedActions />
        </EmptyState>
      )}
      <OpmlRows canExport={feeds.some(({ url }) => url)} />
    </ScrollView>
  );
}

function OpmlRows({ canExport }: { canExport: boolean }): ReactElement {
  const t = useText();
  const online = useOnline();
  const { files } = useServices();
  const write = useMutation(
    useTrpc().feeds.writeOpml.mutationOptions({
      onSuccess: (text) =>
        files.share({ name: 'dayward-feeds.opml', mimeType: 'text/x-opml', text }),
      onError: useErrorToast(),
    }),
  );
  return (
    <RowGroup label={t('feeds.opml.label')}>
      <LinkRow
        icon="download"
        title={t('feeds.opml.import')}
        onPress={() => router.push('/feed-import')}
      />
      {canExport && (
        <LinkRow
          icon="share"
          title={t('feeds.opml.export')}
          disabled={!online || write.isPending}
          onPress={write.mutate}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ content: { gap: 12, paddingHorizontal: space.md } });
