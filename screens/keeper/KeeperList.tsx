import type { FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/List';
import { Spinner } from '@/components/Spinner';
import { useCommitmentActions } from '@/hooks/use-commitment-actions';
import { useNow } from '@/hooks/use-now';
import { useProfile } from '@/hooks/use-profile';
import { useIsReady, useRecords, useTable } from '@/hooks/use-records';
import { useText } from '@/hooks/use-text';

import { CommitmentRow } from './CommitmentRow';
import { DraftRow } from './DraftRow';
import { GroupFold, GroupLabel } from './GroupHeadings';
import { commitmentItems, draftItems, suggestionItems, type Group, type Item } from './items';
import { SuggestionCard } from './SuggestionCard';

export const keeperTabs = ['owe', 'owed', 'drafts'] as const;
export type KeeperTab = (typeof keeperTabs)[number];

export function addCommitment(tab: KeeperTab): void {
  router.push(tab === 'owed' ? '/commitment/new?direction=owed' : '/commitment/new');
}

function NothingYet({ tab }: { tab: KeeperTab }): ReactElement {
  const t = useText();
  if (!useIsReady(tab === 'drafts' ? 'drafts' : 'commitments')) return <Spinner />;
  return (
    <EmptyState
      icon={tab === 'drafts' ? 'send' : 'check-square'}
      title={t(`keeper.empty.${tab}.title`)}
      message={t(`keeper.empty.${tab}.message`)}
    >
      {tab === 'drafts' ? (
        <Button
          label={t('keeper.empty.drafts.action')}
          onPress={() => router.push('/correspondent')}
        />
      ) : (
        <Button icon="plus" label={t('keeper.form.newTitle')} onPress={() => addCommitment(tab)} />
      )}
    </EmptyState>
  );
}

interface KeeperListProps {
  tab: KeeperTab;
  firstSuggestionId?: string;
}

function useItems({ tab, firstSuggestionId }: KeeperListProps, unfolded: Group[]): Item[] {
  const now = useNow();
  const { timezone } = useProfile();
  const drafts = useRecords('drafts');
  const commitments = useTable('commitments', ({ all }) =>
    all.filter(({ direction }) => direction === tab),
  );
  const suggestions = useTable('suggestions', ({ all }) =>
    all.filter(({ direction, status }) => direction === tab && status === 'open'),
  );
  return useMemo(
    () =>
      tab === 'drafts'
        ? draftItems(drafts)
        : [
            ...suggestionItems(suggestions, unfolded, firstSuggestionId),
            ...commitmentItems(commitments, unfolded, now, timezone),
          ],
    [commitments, drafts, firstSuggestionId, now, suggestions, tab, timezone, unfolded],
  );
}

const keyOf = ({ type, id }: Item): string => `${type} ${id}`;
const typeOf = ({ type }: Item): string => type;

export function KeeperList(props: KeeperListProps): ReactElement {
  const actions = useCommitmentActions();
  const [unfolded, setUnfolded] = useState<Group[]>([]);
  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => list.current?.scrollToTop(), [props.tab, props.firstSuggestionId]);

  const renderItem = useCallback(
    ({ item }: { item: Item }): ReactElement => {
      const toggle = (group: Group): void =>
        setUnfolded((all) =>
          all.includes(group) ? all.filter((one) => one !== group) : [...all, group],
        );
      switch (item.type) {
        case 'label':
          return <GroupLabel group={item.id} />;
        case 'fold':
          return (
            <GroupFold
              group={item.id}
              count={item.count}
              isUnfolded={item.isUnfolded}
              onToggle={toggle}
            />
          );
        case 'commitment':
          return <CommitmentRow commitment={item.commitment} actions={actions} />;
        case 'suggestion':
          return <SuggestionCard suggestion={item.suggestion} actions={actions} />;
        case 'draft':
          return <DraftRow draft={item.draft} />;
      }
    },
    [actions],
  );

  return (
    <List
      inTabs
      ref={list}
      data={useItems(props, unfolded)}
      keyExtractor={keyOf}
      getItemType={typeOf}
      renderItem={renderItem}
      ListEmptyComponent={<NothingYet tab={props.tab} />}
    />
  );
}
