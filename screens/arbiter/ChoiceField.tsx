import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/Chip';
import { ChipRow, Column } from '@/components/Layout';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';

interface ChoiceFieldProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceField<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceFieldProps<Value>): ReactElement {
  return (
    <Column>
      <Text aria-hidden size="caption" tone="muted" style={styles.label}>
        {label}
      </Text>
      <ChipRow role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipRow>
    </Column>
  );
}

const styles = StyleSheet.create({ label: { paddingHorizontal: space.xs } });
