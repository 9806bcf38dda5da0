import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';

import { ChatButton } from '@/components/ChatButton';
import { TabHeader } from '@/components/Headers';
import { IconButton } from '@/components/IconButton';
import { ListControls } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { SegmentedTabs } from '@/components/SegmentedTabs';
import { commitmentGrouper } from '@/domain/commitments';
import { isUndecided } from '@/domain/drafts/approval';
import { groupBy } from '@/domain/lists';
import { useNow } from '@/hooks/use-now';
import { useProfile } from '@/hooks/use-profile';
import { useRecord, useRecords, useTable } from '@/hooks/use-records';
import { useText } from '@/hooks/use-text';

import { addCommitment, KeeperList, keeperTabs, type KeeperTab } from './KeeperList';

/** A link chooses the tab until the user picks another. */
function useTab(linked: KeeperTab | undefined): [KeeperTab, (tab: KeeperTab) => void] {
  const [picked, setPicked] = useState<KeeperTab>('owe');
  function pick(tab: KeeperTab): void {
    setPicked(tab);
    if (linked) router.setParams({ tab: undefined, suggestion: undefined });
  }
  return [linked ?? picked, pick];
}

function useSummary(): string {
  const t = useText();
  const now = useNow();
  const { timezone } = useProfile();
  const commitments = useRecords('commitments');
  return useMemo(() => {
    const groups = groupBy(commitments, commitmentGrouper(now, timezone));
    const parts = (['overdue', 'thisWeek'] as const).flatMap((group) => {
      const number = groups.get(group)?.length;
      return number ? t(`keeper.summary.${group}`, { number }) : [];
    });
    return parts.join(' · ') || t('keeper.summary.clear');
  }, [commitments, now, t, timezone]);
}

export function KeeperScreen(): ReactElement {
  const t = useText();
  const params = useLocalSearchParams<{ tab?: string; suggestion?: string }>();
  const suggestion = useRecord('suggestions', params.suggestion);
  const [tab, pickTab] = useTab(
    keeperTabs.find((name) => name === params.tab) ?? suggestion?.direction,
  );
  const waiting = useTable('drafts', ({ all }) => all.filter(isUndecided).length);
  const options = keeperTabs.map((value) => ({
    value,
    label: t(`keeper.tabs.${value}`) + (value === 'drafts' && waiting > 0 ? ` · ${waiting}` : ''),
  }));

  return (
    <Screen
      inTabs
      scroll={false}
      header={
        <TabHeader overline={useSummary()} title={t('common.tabs.keeper')}>
          <IconButton icon="plus" label={t('keeper.add')} onPress={() => addCommitment(tab)} />
          <ChatButton label={t('keeper.ask')} pillar="keeper" />
        </TabHeader>
      }
    >
      <ListControls>
        <SegmentedTabs options={options} value={tab} onChange={pickTab} />
      </ListControls>
      <KeeperList tab={tab} firstSuggestionId={params.suggestion} />
    </Screen>
  );
}
