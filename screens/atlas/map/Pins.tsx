import { memo, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, radius, size } from '@/constants/theme';
import { useText } from '@/hooks/use-text';

import { isInView, MAX_ZOOM, WORLD, type Camera, type Size } from './camera';
import type { Cluster } from './clusters';
import type { LiveCamera } from './use-camera';

/** Pins this far outside the view are drawn too, so that a pan finds them in place. */
const MARGIN = 200;

interface PinsProps {
  clusters: Cluster[];
  live: LiveCamera;
  settled: Camera;
  frame: Size;
  onOpen: (cluster: Cluster) => void;
}

export function Pins({ clusters, live, settled, frame, onOpen }: PinsProps): ReactElement {
  const { x, y, zoom } = live;
  const moving = useAnimatedStyle(() => ({
    transform: [{ perspective: 1_000 }, { translateX: x.get() }, { translateY: y.get() }],
  }));
  return (
    <Animated.View style={[styles.layer, moving]}>
      {clusters
        .filter((cluster) => isInView(cluster, settled, frame, MARGIN))
        .map((cluster) => (
          <Pin
            key={cluster.key}
            cluster={cluster}
            zoom={zoom}
            isShown={isInView(cluster, settled, frame)}
            onOpen={onOpen}
          />
        ))}
    </Animated.View>
  );
}

interface PinProps {
  cluster: Cluster;
  zoom: SharedValue<number>;
  isShown: boolean;
  onOpen: (cluster: Cluster) => void;
}

const Pin = memo(function Pin({ cluster, zoom, isShown, onOpen }: PinProps) {
  const t = useText();
  const { x, y, pins } = cluster;
  const placed = useAnimatedStyle(() => ({
    transform: [{ translateX: x * zoom.get() }, { translateY: y * zoom.get() }],
  }));
  const isHigh = pins.some(({ lead }) => lead.priority === 'high');
  const title = pins.length === 1 ? pins[0]?.lead.title : undefined;
  const name = title ?? t('atlas.map.cluster', { count: pins.length });
  return (
    <Animated.View aria-hidden={!isShown} style={[styles.place, placed]}>
      <Touchable
        label={isHigh ? t('atlas.highPriorityItem', { name }) : name}
        tabIndex={isShown ? 0 : -1}
        onPress={() => onOpen(cluster)}
        style={styles.centred}
      >
        <View style={[styles.halo, isHigh && styles.highHalo]}>
          <View
            style={[
              styles.centred,
              title ? styles.dot : styles.count,
              isHigh ? styles.high : styles.low,
            ]}
          >
            {!title && (
              <Text
                size="micro"
                weight="bold"
                tone={isHigh ? 'onGold' : 'gold'}
                maxFontSizeMultiplier={1.2}
              >
                {pins.length}
              </Text>
            )}
          </View>
        </View>
      </Touchable>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  // Android passes touches only to what lies inside its parent.
  layer: {
    position: 'absolute',
    width: WORLD * MAX_ZOOM,
    height: WORLD * MAX_ZOOM,
    // In a browser an animated view's style is plain CSS, which has no "box-none".
    pointerEvents: Platform.OS === 'web' ? 'none' : 'box-none',
  },
  place: {
    position: 'absolute',
    left: -size.touch / 2,
    top: -size.touch / 2,
    pointerEvents: 'auto',
  },
  centred: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  halo: { padding: 4, borderRadius: radius.pill, backgroundColor: colors.goldTint },
  highHalo: { padding: 8, backgroundColor: colors.goldEdge },
  dot: { width: 12, height: 12 },
  count: { minWidth: 26, height: 26, paddingHorizontal: 3 },
  high: { backgroundColor: colors.gold },
  low: { borderWidth: 2, borderColor: colors.gold, backgroundColor: colors.ground },
});
