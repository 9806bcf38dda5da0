import type { FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/Chip';
import { Row } from '@/components/Layout';
import { List } from '@/components/List';
import { SectionLabel } from '@/components/SectionLabel';
import { size, space } from '@/constants/theme';
import type { Query } from '@/domain/search/query';
import type { ResultType } from '@/domain/search/sources';
import { useText } from '@/hooks/use-text';
import { recordKey } from '@/lib/records/edit-queue';
import type { Result, ResultGroup } from '@/lib/search/merge-results';

import { ResultRow } from './ResultRow';

const SHOWN_PER_GROUP = 3;

type Item = ResultGroup | Result;

function keyOf(item: Item): string {
  if ('results' in item) return item.type;
  return recordKey(item.collection, 'record' in item ? item.record.id : item.id);
}

const kindOf = (item: Item): string => ('results' in item ? 'heading' : 'result');

interface ResultListProps {
  groups: ResultGroup[];
  query: Query;
  /** One type is shown, with all of its results. */
  isNarrowed: boolean;
  onNarrow: (type: ResultType) => void;
}

export const ResultList = memo(function ResultList({
  groups,
  query,
  isNarrowed,
  onNarrow,
}: ResultListProps): ReactElement {
  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, isNarrowed]);

  const items = groups.flatMap((group): Item[] => [
    group,
    ...(isNarrowed ? group.results : group.results.slice(0, SHOWN_PER_GROUP)),
  ]);

  const renderItem = useCallback(
    ({ item }: { item: Item }) =>
      'results' in item ? (
        <GroupHeading
          type={item.type}
          onMore={!isNarrowed && item.results.length > SHOWN_PER_GROUP ? onNarrow : undefined}
        />
      ) : (
        <ResultRow result={item} query={query} />
      ),
    [query, isNarrowed, onNarrow],
  );

  return (
    <List
      ref={list}
      data={items}
      renderItem={renderItem}
      keyExtractor={keyOf}
      getItemType={kindOf}
      // Each keystroke replaces every row, so hardly any is drawn ahead.
      drawDistance={size.touch}
    />
  );
});

const GroupHeading = memo(function GroupHeading({
  type,
  onMore,
}: {
  type: ResultType;
  onMore?: (type: ResultType) => void;
}): ReactElement {
  const t = useText();
  const name = t(`search.types.${type}`);
  return (
    <Row style={styles.heading}>
      <SectionLabel style={styles.name}>{name}</SectionLabel>
      {onMore && (
        <Chip
          label={t('search.more')}
          spokenLabel={`${t('search.more')}: ${name}`}
          onPress={() => onMore(type)}
        />
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  heading: { minHeight: size.touch, marginBottom: -space.sm, paddingLeft: space.xs },
  name: { flex: 1 },
});
