import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { useTabBarSpace } from '@/hooks/use-tab-bar-space';
import { useText } from '@/hooks/use-text';

import { FirstFeedActions } from '../cartographer/FirstFeedActions';
import { SheetGround } from './StorySheet';

/** Takes the list's place until there is a feed. */
export function FirstFeed(): ReactElement {
  const t = useText();
  const paddingBottom = useTabBarSpace();
  return (
    <SheetGround style={styles.sheet}>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <Text
          centered
          role="heading"
          aria-level={2}
          size="reading"
          weight="bold"
          style={styles.title}
        >
          {t('atlas.empty')}
        </Text>
        <FirstFeedActions />
      </ScrollView>
    </SheetGround>
  );
}

const styles = StyleSheet.create({
  sheet: { position: 'absolute', left: 0, right: 0, bottom: 0, maxHeight: '100%' },
  content: { gap: space.sm, padding: space.lg },
  title: { marginBottom: space.sm },
});
