import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { ChatButton } from '@/components/ChatButton';
import { TabHeader } from '@/components/Headers';
import { IconButton } from '@/components/IconButton';
import { ListControls } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { SegmentedTabs } from '@/components/SegmentedTabs';
import { limits } from '@/constants/limits';
import { useTable } from '@/hooks/use-records';
import { useText } from '@/hooks/use-text';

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
      <ChatButton label={t('feeds.chat')} pillar="cartographer" />
    </TabHeader>
  );
  return (
    <Screen inTabs scroll={false} header={header}>
      <ListControls>
        <SegmentedTabs
          value={segment}
          onChange={setSegment}
          options={[
            { value: 'feeds', label: t('feeds.tab') },
            { value: 'scenarios', label: t('feeds.scenariosTab') },
          ]}
        />
      </ListControls>
      {showsFeeds ? <FeedList /> : <ScenarioList />}
    </Screen>
  );
}
