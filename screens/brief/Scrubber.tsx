import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { SECOND } from '@/constants/time';
import { useText } from '@/hooks/use-text';
import type { SpokenBrief } from '@/lib/briefs/save-audio';

import { clockText } from './brief-text';
import { usePlayer, usePosition } from './PlayerProvider';
import { Waveform, WAVEFORM_HEIGHT } from './Waveform';

const SCREEN_READER_STEP_MS = 10 * SECOND;
const steps = [{ name: 'increment' }, { name: 'decrement' }];

export function Scrubber({ brief }: { brief: SpokenBrief }): ReactElement {
  const t = useText();
  const player = usePlayer();
  const { durationMs, waveform } = brief;
  const [width, setWidth] = useState(0);
  const [draggedMs, setDraggedMs] = useState<number | null>(null);
  const leftEdge = useRef(0);
  const second = usePosition(brief, (positionMs) => Math.floor(positionMs / SECOND));
  const shownMs = draggedMs ?? second * SECOND;

  function touchedMs({ nativeEvent }: GestureResponderEvent): number {
    return durationMs * Math.min(Math.max((nativeEvent.pageX - leftEdge.current) / width, 0), 1);
  }

  return (
    <View>
      <View
        accessible
        // iOS makes nothing of role="slider".
        accessibilityRole="adjustable"
        aria-label={t('brief.player.position')}
        aria-valuemin={0}
        aria-valuemax={Math.ceil(durationMs / SECOND)}
        aria-valuenow={second}
        aria-valuetext={clockText(second * SECOND)}
        accessibilityActions={steps}
        onAccessibilityAction={({ nativeEvent }) => {
          const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
          player.seek(brief, shownMs + direction * SCREEN_READER_STEP_MS);
        }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => width > 0}
        onResponderTerminationRequest={() => false}
        onResponderGrant={(event) => {
          leftEdge.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
          setDraggedMs(touchedMs(event));
        }}
        onResponderMove={(event) => setDraggedMs(touchedMs(event))}
        onResponderRelease={(event) => {
          player.seek(brief, touchedMs(event));
          setDraggedMs(null);
        }}
        onResponderTerminate={() => setDraggedMs(null)}
        style={styles.track}
      >
        <Waveform
          levels={waveform}
          playedBars={Math.round((shownMs / durationMs) * waveform.length)}
          width={width}
        />
      </View>
      <Row aria-hidden style={styles.times}>
        {[shownMs, durationMs].map((ms, index) => (
          <Text key={index} size="caption" tone="muted" style={styles.time}>
            {clockText(ms)}
          </Text>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: WAVEFORM_HEIGHT, pointerEvents: 'box-only', userSelect: 'none' },
  times: { justifyContent: 'space-between' },
  time: { fontVariant: ['tabular-nums'] },
});
