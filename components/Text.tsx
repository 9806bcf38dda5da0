import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { colors, typeScale, weights, type Tone } from '@/constants/theme';

export interface TextProps extends NativeTextProps {
  size?: keyof typeof typeScale;
  tone?: Tone;
  weight?: keyof typeof weights;
  centered?: boolean;
}

export function Text({
  size = 'body',
  tone = 'text',
  weight = 'regular',
  centered,
  style,
  ...rest
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[sizes[size], styles[tone], styles[weight], centered && styles.centered, style]}
      {...rest}
    />
  );
}

const sizes = StyleSheet.create(typeScale);

const styles = StyleSheet.create({
  text: { color: colors.text },
  muted: { color: colors.muted },
  gold: { color: colors.gold },
  onGold: { color: colors.onGold },
  danger: { color: colors.danger },
  success: { color: colors.success },
  regular: { fontWeight: weights.regular },
  semibold: { fontWeight: weights.semibold },
  bold: { fontWeight: weights.bold },
  centered: { textAlign: 'center' },
});
