import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text, type TextProps } from './Text';

export function SectionLabel({ style, ...rest }: TextProps): ReactElement {
  return (
    <Text
      role="heading"
      aria-level={2}
      size="caption"
      tone="gold"
      weight="semibold"
      style={[styles.label, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ label: { letterSpacing: 1, textTransform: 'uppercase' } });
