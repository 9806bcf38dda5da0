import { memo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { space } from '@/constants/theme';
import { useText } from '@/hooks/use-text';
import type { Feed } from '@/types/feed';

interface FeedChipsProps {
  feeds: readonly Feed[];
  /** Null for all feeds. */
  chosenId: string | null;
  onChoose: (id: string | null) => void;
}

export function FeedChips({ feeds, chosenId, onChoose }: FeedChipsProps): ReactElement {
  const t = useText();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('feeds.tab')}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {[{ id: null, title: t('atlas.allFeeds') }, ...feeds].map(({ id, title }) => (
        <FeedChip key={id} id={id} title={title} isChosen={id === chosenId} onChoose={onChoose} />
      ))}
    </ScrollView>
  );
}

interface FeedChipProps extends Pick<FeedChipsProps, 'onChoose'> {
  id: string | null;
  title: string;
  isChosen: boolean;
}

const FeedChip = memo(function FeedChip({ id, title, isChosen, onChoose }: FeedChipProps) {
  return (
    <View style={styles.chip}>
      <Chip label={title} selected={isChosen} onPress={() => onChoose(id)} />
    </View>
  );
});

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.sm, paddingHorizontal: space.md },
  chip: { maxWidth: 200 },
});
