import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TabHeader } from '@/components/Headers';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { SegmentedTabs } from '@/components/SegmentedTabs';
import { limits } from '@/constants/limits';
import { space } from '@/constants/theme';
import { useTable } from '@/hooks/use-records';
import { useText } from '@/hooks/use-text';
import { chatHref } from '@/lib/links';

import { ScenarioList } from '../scenarios/ScenarioList';
import { FeedList } from './FeedList';

export function CartographerScreen(): ReactElement {
  const t = useText();
  const [segment, setSegment] = useState<'feeds' | 'scenarios'>('feeds');
  const used = useTable('feeds', ({ all }) => all.length);
  const showsFeeds = segment === 'feeds';
  const header = (
    <TabHeader
      overline={t('feeds.overline', { used, most: limits.feeds })}
      title={t('common.tabs.cartographer')}
    >
      {showsFeeds && (
        <IconButton icon="plus" label={t('feeds.new')} onPress={() => router.push('/feed/new')} />
      )}
      <IconButton
        icon="message-circle"
        label={t('feeds.chat')}
        onPress={() => router.push(chatHref('cartographer'))}
      />
    </TabHeader>
  );
  return (
    <Screen inTabs scroll={false} header={header}>
      <View style={styles.segments}>
        <SegmentedTabs
          value={segment}
          onChange={setSegment}
          options={[
            { value: 'feeds', label: t('feeds.tab') },
            { value: 'scenarios', label: t('feeds.scenariosTab') },
          ]}
        />
      </View>
      {showsFeeds ? <FeedList /> : <ScenarioList />}
    </Screen>
  );
}

const styles = StyleSheet.create({ segments: { paddingHorizontal: space.md, paddingBottom: 12 } });
