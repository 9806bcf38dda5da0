import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { size } from '@/constants/theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** What a screen reader says. */
  label: string;
  /** False for a disabled control that shows its state in another way. */
  dimmed?: boolean | null;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a role, a label, a thumb-sized target and a pressed look. */
export function Touchable({
  label,
  role = 'button',
  disabled,
  dimmed = disabled,
  style,
  ...rest
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        dimmed && styles.dimmed,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch },
  pressed: { opacity: 0.65 },
  dimmed: { opacity: 0.4 },
});
