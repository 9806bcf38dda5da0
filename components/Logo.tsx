import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { logoPaths } from '@/constants/logo';
import { colors } from '@/constants/theme';

export function Logo({ side = 72 }: { side?: number }): ReactElement {
  return (
    <Svg aria-hidden width={side} height={side} viewBox="0 0 96 96">
      <Path d={logoPaths.sun} fill={colors.gold} />
      <Path d={logoPaths.lines} stroke={colors.gold} strokeWidth={5} strokeLinecap="round" />
    </Svg>
  );
}
