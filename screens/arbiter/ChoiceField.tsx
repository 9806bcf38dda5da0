import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ChoiceChips, type ChoiceChipsProps } from '@/components/ChoiceChips';
import { Column } from '@/components/Layout';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';

export function ChoiceField<Value>(props: ChoiceChipsProps<Value>): ReactElement {
  return (
    <Column>
      <Text aria-hidden size="caption" tone="muted" style={styles.label}>
        {props.label}
      </Text>
      <ChoiceChips {...props} />
    </Column>
  );
}

const styles = StyleSheet.create({ label: { paddingHorizontal: space.xs } });
