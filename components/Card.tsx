import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radius, space } from '@/constants/theme';

import { Touchable, type TouchableProps } from './Touchable';

interface Look {
  /** A faint gold edge, for the card that matters now. */
  highlighted?: boolean;
}

export function Card({ highlighted, style, ...rest }: Look & ViewProps): ReactElement {
  return <View style={[styles.card, highlighted && styles.highlighted, style]} {...rest} />;
}

/** A card that is one control. It must not hold other controls. */
export function TouchableCard({
  highlighted,
  style,
  ...rest
}: Look & TouchableProps): ReactElement {
  return <Touchable style={[styles.card, highlighted && styles.highlighted, style]} {...rest} />;
}

const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  highlighted: { borderColor: colors.goldEdge },
});
