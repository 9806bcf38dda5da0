import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, goldGlow, radius, size, space } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const tones = { primary: 'onGold', secondary: 'text', danger: 'danger', quiet: 'gold' } as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** `primary` is for the one main action of a screen. */
  kind?: keyof typeof tones;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  busy,
  disabled,
  style,
}: ButtonProps): ReactElement {
  const isUnlit = kind === 'primary' && disabled && !busy;
  const tone = isUnlit ? 'muted' : tones[kind];
  return (
    <Touchable
      label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      dimmed={kind !== 'primary' && disabled}
      onPress={() => onPress()}
      style={[styles.button, styles[isUnlit ? 'unlit' : kind], style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon name={icon} size={18} tone={tone} />
      )}
      <Text centered tone={tone} weight="bold" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.gold, ...goldGlow },
  unlit: { backgroundColor: colors.raised },
  secondary: { borderWidth: 1, borderColor: colors.border },
  danger: { borderWidth: 1, borderColor: colors.danger },
  quiet: { minHeight: size.touch, paddingHorizontal: space.sm },
});
