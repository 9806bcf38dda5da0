import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/constants/theme';
import { useTable } from '@/hooks/use-records';
import { useText } from '@/hooks/use-text';

import { Chip } from './Chip';
import { ContactSheet } from './ContactSheet';
import { ChipRow, Column } from './Layout';
import { Text } from './Text';

type ContactPickerProps = { label: string } & (
  | { multiple?: false; value: string | null; onChange: (contactId: string | null) => void }
  | { multiple: true; value: readonly string[]; onChange: (contactIds: string[]) => void }
);

/** A form field for one contact or several. */
export function ContactPicker(props: ContactPickerProps): ReactElement {
  const t = useText();
  const [isOpen, setOpen] = useState(false);
  const ids = [props.value ?? []].flat();
  const chosen = useTable('contacts', ({ byId }) => ids.flatMap((id) => byId.get(id) ?? []));
  const again = props.multiple ? 'common.add' : 'arbiter.picker.change';
  const action = t(chosen.length === 0 ? 'arbiter.picker.choose' : again);

  function pick(id: string): void {
    setOpen(false);
    if (props.multiple) props.onChange([...new Set([...ids, id])]);
    else props.onChange(id);
  }

  function drop(id: string): void {
    if (props.multiple) props.onChange(ids.filter((other) => other !== id));
    else props.onChange(null);
  }

  return (
    <Column gap="xs">
      <Text size="caption" tone="muted" style={styles.label}>
        {props.label}
      </Text>
      <ChipRow>
        {chosen.map(({ id, name }) => (
          <Chip
            key={id}
            emphasis
            icon="x"
            label={name}
            spokenLabel={t('arbiter.picker.remove', { name })}
            onPress={() => drop(id)}
          />
        ))}
        <Chip
          icon="user-plus"
          label={action}
          spokenLabel={`${action}, ${props.label}`}
          onPress={() => setOpen(true)}
        />
      </ChipRow>
      {isOpen && (
        <ContactSheet
          canAdd
          title={props.label}
          chosenIds={ids}
          onPick={pick}
          onClose={() => setOpen(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ label: { paddingHorizontal: space.xs } });
