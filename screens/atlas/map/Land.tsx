import { memo, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';

import { colors } from '@/constants/theme';

import { LAND, WORLD, type Camera, type Size } from './camera';
import type { LiveCamera } from './use-camera';
import { outlineOf } from './world';

const ALL_LAND = outlineOf(() => true);
/** From a country that one story names to the one that most do. */
const SHADES = ['#332B00', '#4F4300', '#806C00'];
/** How much is drawn beyond each edge of the view, as a share of its size. */
const OVERSCAN = 0.4;

interface LandProps {
  /** How many stories name each country. */
  counts: ReadonlyMap<string, number>;
  /** The country that the list is filtered by. */
  chosenCountry: string | null;
  live: LiveCamera;
  settled: Camera;
  frame: Size;
}

/**
 * Two pictures that a gesture only moves: a coarse one of the whole world, and over it a sharp one
 * of what was in view when the camera last came to rest.
 */
export const Land = memo(function Land({ counts, chosenCountry, live, settled, frame }: LandProps) {
  const { x, y, zoom } = live;
  const moving = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: zoom.get() }],
  }));
  const shading = useMemo(() => {
    const most = Math.max(SHADES.length, ...counts.values());
    const levelOf = (code: string): number =>
      Math.round((Math.log(counts.get(code) ?? 0) / Math.log(most)) * (SHADES.length - 1));
    const shades = SHADES.map((shade, level) => (
      <Path key={shade} fill={shade} d={outlineOf((code) => levelOf(code) === level)} />
    ));
    const chosen = outlineOf((code) => code === chosenCountry);
    return [
      ...shades,
      <Path key="chosen" fill={colors.goldDeep} stroke={colors.gold} d={chosen} />,
    ];
  }, [counts, chosenCountry]);

  const [width, height] = [frame.width / settled.zoom, frame.height / settled.zoom];
  return (
    <Animated.View aria-hidden style={[styles.layer, moving]}>
      <Picture left={0} top={0} width={WORLD} height={LAND.bottom} zoom={1}>
        {shading}
      </Picture>
      <Picture
        left={-settled.x / settled.zoom - width * OVERSCAN}
        top={-settled.y / settled.zoom - height * OVERSCAN}
        width={width * (1 + 2 * OVERSCAN)}
        height={height * (1 + 2 * OVERSCAN)}
        zoom={settled.zoom}
      >
        {shading}
      </Picture>
    </Animated.View>
  );
});

interface PictureProps extends Size {
  left: number;
  top: number;
  /** The zoom at which it is sharp. */
  zoom: number;
  children: ReactNode;
}

function Picture({ left, top, width, height, zoom, children }: PictureProps): ReactElement {
  const transform = [{ translateX: left }, { translateY: top }, { scale: 1 / zoom }];
  const size = { width: width * zoom, height: height * zoom };
  return (
    <View style={[styles.layer, styles.sea, size, { transform }]}>
      <Svg {...size} viewBox={`${left} ${top} ${width} ${height}`}>
        <G stroke={colors.border} strokeWidth={0.5 / zoom}>
          <Path d={ALL_LAND} fill={colors.card} />
          {children}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: 0,
    top: 0,
    width: WORLD,
    height: WORLD,
    transformOrigin: 'left top',
    pointerEvents: 'none',
  },
  // Without `willChange`, a browser draws every outline again on each frame of a pan.
  sea: { backgroundColor: colors.ground, willChange: 'transform' },
});
