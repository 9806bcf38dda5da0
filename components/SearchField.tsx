import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radius, space, typeScale } from '@/constants/theme';
import { useText } from '@/hooks/use-text';

import { verbatimField } from './field-kinds';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Input, type InputProps } from './TextField';

interface SearchFieldProps extends InputProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const t = useText();
  return (
    <Row style={styles.pill}>
      <Icon name="search" size={18} tone="muted" />
      <Input
        role="searchbox"
        placeholder={props.label}
        {...verbatimField}
        enterKeyHint="search"
        style={styles.input}
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          kind="bare"
          icon="x"
          tone="muted"
          label={t('common.clear')}
          onPress={() => props.onChangeText('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  input: { flex: 1, fontSize: typeScale.body.fontSize },
});
