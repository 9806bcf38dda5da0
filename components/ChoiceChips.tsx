import type { ReactElement } from 'react';

import { Chip } from './Chip';
import { ChipRow } from './Layout';

export interface ChoiceChipsProps<Value> {
  /** What a screen reader calls the group. */
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceChips<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceChipsProps<Value>): ReactElement {
  return (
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
  );
}
