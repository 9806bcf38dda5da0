import BottomSheet, { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Divider, Row } from '@/components/Layout';
import { List } from '@/components/List';
import { SectionLabel } from '@/components/SectionLabel';
import { Touchable } from '@/components/Touchable';
import { colors, radius, size, space } from '@/constants/theme';
import type { Story } from '@/domain/signals/stories';
import { useTabBarSpace } from '@/hooks/use-tab-bar-space';
import { useText } from '@/hooks/use-text';

import { StoryRow } from './StoryRow';

const [RESTING, RAISED] = [1, 2];

interface StorySheetProps {
  title: string;
  stories: Story[];
  restingHeight: number;
  raisedHeight: number;
  empty: ReactElement;
  /** Buttons beside the title. */
  children: ReactNode;
}

export function SheetGround({ style, children }: ViewProps): ReactElement {
  return <View style={[style, styles.ground]}>{children}</View>;
}

function drawRow({ item }: { item: Story }): ReactElement {
  return <StoryRow lead={item.lead} sourceCount={item.sourceNames.length} />;
}

/** The list under the map. It slides down to free the map, and up to cover it. */
export function StorySheet(props: StorySheetProps): ReactElement {
  const { title, stories, restingHeight, raisedHeight, empty, children } = props;
  const t = useText();
  const sheet = useRef<BottomSheet>(null);
  const list = useRef<FlashListRef<Story>>(null);
  const [isRaised, setRaised] = useState(false);
  const lowest = useTabBarSpace() + size.touch;
  const stops = useMemo(() => [lowest, restingHeight, '100%'], [lowest, restingHeight]);
  const scrollable = useBottomSheetScrollableCreator();
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [title]);

  const heading = `${title} · ${stories.length}`;
  return (
    <BottomSheet
      ref={sheet}
      index={RESTING}
      snapPoints={stops}
      animateOnMount={false}
      enableDynamicSizing={false}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      handleComponent={null}
      backgroundComponent={SheetGround}
      onChange={(stop) => setRaised(stop === RAISED)}
    >
      <View style={styles.grip} />
      <Row gap="xs" style={styles.header}>
        <Touchable
          label={t(isRaised ? 'atlas.list.lower' : 'atlas.list.raise', { heading })}
          aria-expanded={isRaised}
          onPress={() => sheet.current?.snapToIndex(isRaised ? RESTING : RAISED)}
          style={styles.title}
        >
          <SectionLabel aria-live="polite" numberOfLines={1}>
            {heading}
          </SectionLabel>
        </Touchable>
        {children}
      </Row>
      {/* Until the sheet has measured itself it has no height, and the list would draw every row. */}
      <View style={[styles.list, { maxHeight: raisedHeight }]}>
        <List
          inTabs
          ref={list}
          data={stories}
          keyExtractor={({ id }) => id}
          renderItem={drawRow}
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={empty}
          renderScrollComponent={scrollable}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  ground: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
  },
  grip: {
    position: 'absolute',
    top: space.sm,
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.muted,
    opacity: 0.5,
  },
  header: { marginTop: space.sm, marginBottom: -6, paddingLeft: space.md, paddingRight: space.xs },
  list: { flex: 1 },
  title: { flex: 1, justifyContent: 'center' },
});
