import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, space } from '@/constants/theme';
import { useText } from '@/hooks/use-text';

export function Spinner(): ReactElement {
  const t = useText();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={colors.gold}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: space.lg } });
