import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { Spinner } from '@/components/Spinner';
import { space } from '@/constants/theme';
import { useIsReady } from '@/hooks/use-records';
import { useTabBarSpace } from '@/hooks/use-tab-bar-space';
import { useText } from '@/hooks/use-text';

import { FeedRow } from './FeedRow';
import { FirstFeedActions } from './FirstFeedActions';
import { OpmlRows } from './OpmlRows';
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

const styles = StyleSheet.create({ content: { gap: 12, paddingHorizontal: space.md } });
