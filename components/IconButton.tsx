import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, goldGlow, radius, size, type Tone } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  kind?: 'round' | 'primary' | 'bare';
  tone?: Tone;
  diameter?: number;
  /** A dot for something new. Say what in `label`. */
  marked?: boolean;
  disabled?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  kind = 'round',
  tone,
  diameter = size.touch,
  marked,
  disabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, styles[kind], { width: diameter, height: diameter }]}
    >
      <Icon
        name={icon}
        size={Math.round(diameter * 0.45)}
        tone={kind === 'primary' ? 'onGold' : tone}
      />
      {marked && <View style={styles.mark} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  round: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  primary: { backgroundColor: colors.gold, ...goldGlow },
  bare: {},
  mark: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: 12,
    height: 12,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.ground,
    backgroundColor: colors.gold,
  },
});
