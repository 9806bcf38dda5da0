import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { Column } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useText } from '@/hooks/use-text';
import { openRecord } from '@/lib/navigation';
import type { Feed } from '@/types/feed';

import { useEditFeed, useFeedStatus } from './use-feeds';

export const FeedRow = memo(function FeedRow({ feed }: { feed: Feed }) {
  const t = useText();
  const { id, title, paused } = feed;
  const edit = useEditFeed(id);
  const status = useFeedStatus(feed);
  const filter = feed.keywords.join(', ') || t('feeds.everyItem');
  return (
    <Card style={styles.row}>
      <Touchable
        label={`${title}, ${filter}, ${status.text}`}
        onPress={() => openRecord({ collection: 'feeds', id })}
        style={[styles.row, styles.main]}
      >
        <IconTile icon={feed.url ? 'rss' : 'globe'} tone={paused ? 'muted' : 'gold'} />
        <Column grow>
          <Text weight="semibold" numberOfLines={2}>
            {title}
          </Text>
          <Text
            size="caption"
            tone={feed.keywords.length > 0 && !paused ? 'gold' : 'muted'}
            numberOfLines={1}
          >
            {filter}
          </Text>
          <Text size="caption" tone={status.tone}>
            {status.text}
          </Text>
        </Column>
      </Touchable>
      <IconButton
        icon={paused ? 'play' : 'pause'}
        tone={paused ? 'gold' : 'muted'}
        label={t(paused ? 'feeds.resume' : 'feeds.pause', { title })}
        onPress={() => edit({ paused: !paused })}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: { flex: 1, gap: 12 },
});
