import { router } from 'expo-router';
import { memo, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TouchableCard } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Column } from '@/components/Layout';
import { sourceIcons } from '@/components/source-icons';
import { Text } from '@/components/Text';
import { hitOf, type SearchHit } from '@/domain/search/hit';
import type { Query } from '@/domain/search/query';
import { splitAtMatches } from '@/domain/search/snippet';
import type { ResultType } from '@/domain/search/sources';
import { useNow } from '@/hooks/use-now';
import { useFormat } from '@/hooks/use-profile';
import { sourceHref } from '@/lib/links';
import type { Result } from '@/lib/search/merge-results';

const typeIcons: Partial<Record<ResultType, IconName>> = {
  memo: 'edit-3',
  attachment: 'paperclip',
};

/** The screen of the hit's record, told where the match is when the record can be long. */
function hrefOf(hit: SearchHit, query: Query): string {
  const href = sourceHref(hit);
  if (hit.collection === 'briefs') return `${href}?section=${hit.part + 1}`;
  const isLong = hit.collection === 'notes' || hit.collection === 'chatMessages';
  return isLong ? `${href}?find=${encodeURIComponent(query.text)}` : href;
}

export const ResultRow = memo(function ResultRow({
  result,
  query,
}: {
  result: Result;
  query: Query;
}): ReactElement {
  const format = useFormat();
  const now = useNow();
  const hit = useMemo(() => ('record' in result ? hitOf(query, result) : result), [result, query]);
  const date = hit.at === null ? '' : format.day(hit.at, now);
  const origin = [hit.author, date].filter(Boolean).join(' · ');

  const marked = (text: string, size: 'body' | 'caption'): ReactNode =>
    splitAtMatches(query, text).map((piece, place) =>
      place % 2 === 0 ? (
        piece
      ) : (
        <Text key={place} size={size} tone="gold" weight="bold">
          {piece}
        </Text>
      ),
    );

  return (
    <TouchableCard
      label={[hit.title, hit.snippet, origin].filter(Boolean).join(', ')}
      onPress={() => router.push(hrefOf(hit, query))}
      style={styles.row}
    >
      <IconTile icon={typeIcons[hit.type] ?? sourceIcons[hit.collection]} />
      <Column grow style={styles.texts}>
        <Text weight={hit.title ? 'semibold' : 'regular'} numberOfLines={2}>
          {marked(hit.title || hit.snippet, 'body')}
        </Text>
        {hit.title !== '' && hit.snippet !== '' && (
          <Text size="caption" tone="muted" numberOfLines={2}>
            {marked(hit.snippet, 'caption')}
          </Text>
        )}
        {origin !== '' && (
          <Text size="micro" tone="muted" numberOfLines={1}>
            {origin}
          </Text>
        )}
      </Column>
    </TouchableCard>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { gap: 3 },
});
