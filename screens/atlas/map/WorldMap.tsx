import { memo, useCallback, useEffect, useMemo, useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { IconButton } from '@/components/IconButton';
import { colors, radius, space } from '@/constants/theme';
import type { AtlasContent, Focus } from '@/domain/signals/atlas';
import { useText } from '@/hooks/use-text';
import { openRecord } from '@/lib/navigation';

import {
  isSameCamera,
  fittedTo,
  MAX_ZOOM,
  zoomedAt,
  type Camera,
  type Point,
  type Size,
} from './camera';
import { clustererFor, type Cluster } from './clusters';
import { Land } from './Land';
import { Pins } from './Pins';
import { useCamera } from './use-camera';
import { centreOf, countryAt, project } from './world';

/** A tap this near a small country's centre counts as on it. */
const THUMB_REACH = 16;

interface WorldMapProps {
  content: AtlasContent;
  /** The camera moves to show all the content whenever this changes. */
  subject: string;
  chosenCountry: string | null;
  frame: Size;
  /** How much of the frame's bottom the list covers at rest. */
  covered: number;
  onFocus: (focus: Focus | null) => void;
}

function overviewOf({ pinned, countries }: AtlasContent, view: Size): Camera {
  const places = pinned.map(({ lng, lat }) => project(lng, lat));
  return fittedTo([...places, ...[...countries.keys()].flatMap(centreOf)], view);
}

export const WorldMap = memo(function WorldMap(props: WorldMapProps) {
  const { content, subject, chosenCountry, frame, covered, onFocus } = props;
  const t = useText();
  const view = useMemo(() => ({ ...frame, height: frame.height - covered }), [frame, covered]);
  const clustersAt = useMemo(() => clustererFor(content.pinned), [content]);

  const tapLand = useCallback(
    (point: Point, zoom: number) => {
      const code = countryAt(point, [...content.countries.keys()], THUMB_REACH / zoom);
      onFocus(code ? { kind: 'country', code } : null);
    },
    [content, onFocus],
  );
  const overview = useMemo(() => overviewOf(content, view), [content, view]);
  const camera = useCamera(overview, view, tapLand);
  const { live, settled, goal, isDragged, glideTo, panAndPinch, taps } = camera;

  // The camera keeps everything in view until the user moves it, and again for a new subject.
  const followed = useRef({ overview, subject });
  useEffect(() => {
    const isMoved = isDragged.get() || !isSameCamera(goal.get(), followed.current.overview);
    if (isMoved && subject === followed.current.subject) return;
    followed.current = { overview, subject };
    if (!isSameCamera(goal.get(), overview)) glideTo(overview);
  }, [overview, subject, goal, isDragged, glideTo]);

  const open = useCallback(
    ({ pins }: Cluster) => {
      if (isDragged.get()) return;
      if (pins.length === 1 && pins[0])
        return openRecord({ collection: 'signals', id: pins[0].lead.id });
      onFocus({ kind: 'cluster', storyIds: new Set(pins.map(({ id }) => id)) });
      const places = pins.map(({ lng, lat }) => project(lng, lat));
      glideTo(fittedTo(places, view, MAX_ZOOM));
    },
    [isDragged, glideTo, onFocus, view],
  );
  const zoomBy = (factor: number): void => {
    glideTo(zoomedAt(goal.get(), factor, { x: view.width / 2, y: view.height / 2 }, view));
  };

  const layer = { live, settled, frame };
  return (
    <View role="group" aria-label={t('atlas.map.label')} style={styles.fill}>
      <GestureDetector gesture={panAndPinch}>
        <View collapsable={false} style={styles.fill}>
          <GestureDetector gesture={taps}>
            <View collapsable={false} style={styles.fill}>
              <Land counts={content.countries} chosenCountry={chosenCountry} {...layer} />
            </View>
          </GestureDetector>
          <Pins clusters={clustersAt(settled.zoom)} onOpen={open} {...layer} />
        </View>
      </GestureDetector>
      {content.stories.length > 0 && (
        <View style={[styles.zoom, { bottom: covered + space.sm }]}>
          <IconButton
            kind="bare"
            tone="muted"
            icon="plus"
            label={t('atlas.map.zoomIn')}
            onPress={() => zoomBy(2)}
          />
          <IconButton
            kind="bare"
            tone="muted"
            icon="minus"
            label={t('atlas.map.zoomOut')}
            onPress={() => zoomBy(0.5)}
          />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  // A browser scrolls hidden overflow to reach a focused pin, which would shift the map.
  fill: { flex: 1, overflow: Platform.OS === 'web' ? ('clip' as 'hidden') : 'hidden' },
  zoom: {
    position: 'absolute',
    left: space.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.scrim,
  },
});
