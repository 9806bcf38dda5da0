import Feather from '@expo/vector-icons/Feather';
import type { ComponentProps, ReactElement } from 'react';

import { colors, type Tone } from '@/constants/theme';

export type IconName = ComponentProps<typeof Feather>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Always decoration: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, tone = 'gold' }: IconProps): ReactElement {
  return <Feather aria-hidden name={name} size={size} color={colors[tone]} />;
}
