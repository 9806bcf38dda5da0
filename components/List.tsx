import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
import { useTabBarSpace } from '@/hooks/use-tab-bar-space';

interface ListProps<Item> extends FlashListProps<Item> {
  /** The list ends under the floating tab bar. */
  inTabs?: boolean;
  ref?: Ref<FlashListRef<Item>>;
}

const NEW_ROWS_SHOW = { disabled: true };
/** How far beyond the view rows are drawn ahead, in points. */
const DRAW_DISTANCE = 200;

function Gap(): ReactElement {
  return <View style={styles.gap} />;
}

/** A list of cards that stays quick at any length. Give it memoised rows. */
export function List<Item>({ inTabs, ...rest }: ListProps<Item>): ReactElement {
  const tabBarSpace = useTabBarSpace();
  return (
    <FlashList
      ItemSeparatorComponent={Gap}
      drawDistance={DRAW_DISTANCE}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NEW_ROWS_SHOW}
      contentContainerStyle={{
        paddingHorizontal: space.md,
        paddingBottom: inTabs ? tabBarSpace : space.md,
      }}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ gap: { height: 12 } });
