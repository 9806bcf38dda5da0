import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, space } from '@/constants/theme';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its siblings leave, and lets long text wrap. */
  grow?: boolean;
}

export function Column({ gap, grow, style, ...rest }: LayoutProps): ReactElement {
  return <View style={[gap && gaps[gap], grow && styles.grow, style]} {...rest} />;
}

export function Row({ gap = 'sm', style, ...rest }: LayoutProps): ReactElement {
  return <Column gap={gap} style={[styles.row, style]} {...rest} />;
}

/** Chips side by side, wrapping onto further lines. */
export function ChipRow({ style, ...rest }: ViewProps): ReactElement {
  return <View style={[styles.row, styles.wrapping, style]} {...rest} />;
}

/** Tabs or a search field, above a list that sets its own padding. */
export function ListControls({ children }: Pick<ViewProps, 'children'>): ReactElement {
  return <View style={styles.listControls}>{children}</View>;
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

const gaps = StyleSheet.create({
  xs: { gap: space.xs },
  sm: { gap: space.sm },
  md: { gap: space.md },
  lg: { gap: space.lg },
  xl: { gap: space.xl },
  xxl: { gap: space.xxl },
});

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap', columnGap: space.sm },
  listControls: { gap: space.sm, paddingHorizontal: space.md, paddingBottom: 12 },
  divider: { height: 1, backgroundColor: colors.border },
});
