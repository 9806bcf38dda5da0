import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, radius, space } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  /** What a screen reader says, where the label alone is ambiguous. Start it with the label. */
  spokenLabel?: string;
  /** Without it the chip is a plain tag. */
  onPress?: () => void;
  /** Gold, for the likeliest action. */
  emphasis?: boolean;
  /** Makes the chip a choice, which is gold when true. */
  selected?: boolean;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
}

export function Chip({
  label,
  spokenLabel = label,
  onPress,
  emphasis,
  selected,
  icon,
  busy,
  disabled,
}: ChipProps): ReactElement {
  const tone = emphasis || selected ? 'gold' : 'muted';
  const pill = (
    <View style={[styles.pill, tone === 'gold' && styles.gold]}>
      {busy ? (
        <ActivityIndicator aria-hidden size={14} color={colors[tone]} />
      ) : (
        icon && <Icon name={icon} size={14} tone={tone} />
      )}
      <Text
        size="caption"
        tone={tone}
        weight={tone === 'gold' ? 'semibold' : 'regular'}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
  if (!onPress) return pill;
  return (
    <Touchable
      label={spokenLabel}
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={styles.target}
    >
      {pill}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', justifyContent: 'center' },
  pill: {
    minHeight: 36,
    maxWidth: '100%',
    marginVertical: space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  gold: { borderColor: colors.gold, backgroundColor: colors.goldTint },
  label: { flexShrink: 1 },
});
