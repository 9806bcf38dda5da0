import { useCallback, useMemo, useRef, useState, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';

import { SECOND } from '@/constants/time';

/** After scrolling by hand, the reader is left alone for this long. */
const HANDS_OFF_MS = 5 * SECOND;
const ROOM_ABOVE = 56;

interface FollowVoice {
  scroller: RefObject<ScrollView | null>;
  content: RefObject<View | null>;
  scrollProps: ScrollViewProps;
  /** Scrolls to a sentence, unless all of it is in view. */
  reveal: (sentence: View) => void;
}

export function useFollowVoice(): FollowVoice {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const view = useRef({ top: 0, draggedAt: 0 });
  const [viewHeight, setViewHeight] = useState(0);

  const reveal = useCallback(
    (sentence: View) => {
      const isReading = Date.now() - view.current.draggedAt < HANDS_OFF_MS;
      if (!content.current || viewHeight === 0 || isReading) return;
      sentence.measureLayout(content.current, (_left, top, _width, height) => {
        const offset = top - view.current.top;
        if (offset < 0 || offset + height > viewHeight)
          scroller.current?.scrollTo({ y: Math.max(top - ROOM_ABOVE, 0) });
      });
    },
    [viewHeight],
  );

  const scrollProps = useMemo<ScrollViewProps>(
    () => ({
      scrollEventThrottle: 100,
      onLayout: ({ nativeEvent }) => setViewHeight(nativeEvent.layout.height),
      onScroll: ({ nativeEvent }) => (view.current.top = nativeEvent.contentOffset.y),
      onScrollBeginDrag: () => (view.current.draggedAt = Date.now()),
    }),
    [],
  );
  return { scroller, content, scrollProps, reveal };
}
