import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { colors } from '@/constants/theme';

export const WAVEFORM_HEIGHT = 56;
const BAR_WIDTH = 3;
const LOUDEST = 99;
const FLOOR_SHARE = 0.85;

interface WaveformProps {
  levels: number[];
  playedBars: number;
  width: number;
}

/** Two paths, played and unplayed, redrawn only when playback reaches another bar. */
export const Waveform = memo(function Waveform({
  levels,
  playedBars,
  width,
}: WaveformProps): ReactElement {
  // Speech is even over seconds, so the scale starts near the quietest bar to show its shape.
  const floor = FLOOR_SHARE * Math.min(...levels);
  const bars = levels.map((level, index) => {
    const x = ((index + 0.5) * width) / levels.length;
    const height = 2 + ((level - floor) / (LOUDEST - floor)) * (WAVEFORM_HEIGHT - 2 * BAR_WIDTH);
    return `M${x.toFixed(1)} ${((WAVEFORM_HEIGHT - height) / 2).toFixed(1)}v${height.toFixed(1)}`;
  });
  return (
    <Svg
      aria-hidden
      width={width}
      height={WAVEFORM_HEIGHT}
      strokeWidth={BAR_WIDTH}
      strokeLinecap="round"
    >
      <Path d={bars.slice(0, playedBars).join('')} stroke={colors.gold} />
      <Path d={bars.slice(playedBars).join('')} stroke={colors.muted} strokeOpacity={0.55} />
    </Svg>
  );
});
