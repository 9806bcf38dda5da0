import { LinearGradient } from 'expo-linear-gradient';
import { useCallback, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';

import { colors, space } from '@/constants/theme';
import { atlasContentOf, type Focus } from '@/domain/signals/atlas';
import { useIsReady, useRecords } from '@/hooks/use-records';
import { useTabBarSpace } from '@/hooks/use-tab-bar-space';

import { useFeeds } from '../cartographer/use-feeds';
import { FeedChips } from './FeedChips';
import { FirstFeed } from './FirstFeed';
import type { Size } from './map/camera';
import { WorldMap } from './map/WorldMap';
import { StoryList } from './StoryList';

/** The share of the screen that the list shows above the tab bar, at rest. */
const LIST_SHARE = 0.2;

/** The feed chips, and the map and list that they filter. */
export function NewsMap(): ReactElement {
  const feeds = useFeeds();
  const signals = useRecords('signals');
  const hasNoFeed = useIsReady('feeds') && feeds.length === 0;
  const [wantedId, setWantedId] = useState<string | null>(null);
  const [focus, setFocus] = useState<Focus | null>(null);
  const [frame, setFrame] = useState<Size | null>(null);
  const tabBarSpace = useTabBarSpace();
  const restingHeight = tabBarSpace + Math.round(useWindowDimensions().height * LIST_SHARE);

  const chosenId = feeds.find(({ id }) => id === wantedId)?.id ?? null;
  const subject = chosenId ?? feeds.map(({ id }) => id).join('/');
  const content = useMemo(() => {
    const feedIds = new Set(subject.split('/'));
    return atlasContentOf(signals.filter(({ feedId }) => feedIds.has(feedId)));
  }, [signals, subject]);
  const wanted = useMemo(() => frame && { frame, content, subject }, [frame, content, subject]);
  // The map is drawn before the list's hidden rows. After that it lags, so as not to hold up a tap.
  const lagging = useDeferredValue(wanted);
  const map = lagging ?? wanted;

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const { width, height } = layout;
    // A screen under another measures nothing.
    if (height > 0 && (width !== frame?.width || height !== frame.height))
      setFrame({ width, height });
  }

  const choose = useCallback((id: string | null) => {
    setWantedId(id);
    setFocus(null);
  }, []);

  return (
    <>
      {feeds.length > 0 && <FeedChips feeds={feeds} chosenId={chosenId} onChoose={choose} />}
      <View style={styles.stage} onLayout={measure}>
        {map && (
          <WorldMap
            {...map}
            chosenCountry={focus?.kind === 'country' ? focus.code : null}
            covered={restingHeight}
            onFocus={setFocus}
          />
        )}
        <LinearGradient colors={[colors.ground, 'transparent']} style={styles.fade} />
        {hasNoFeed ? (
          <FirstFeed />
        ) : (
          <StoryList
            content={content}
            focus={focus}
            onFocus={setFocus}
            restingHeight={restingHeight}
            raisedHeight={lagging?.frame.height ?? restingHeight}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  fade: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: space.md,
    pointerEvents: 'none',
  },
});
