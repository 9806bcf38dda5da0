import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** The action that leads on. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.empty}>
      <IconTile icon={icon} side={64} />
      <Text centered role="heading" aria-level={2} size="title" weight="bold" style={styles.spaced}>
        {title}
      </Text>
      <Text centered tone="muted">
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.lg,
  },
  spaced: { marginTop: space.sm },
  actions: { maxWidth: '100%', gap: space.sm, marginTop: space.md },
});
