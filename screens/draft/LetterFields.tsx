import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Divider, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { GrowingInput, type InputProps } from '@/components/TextField';
import { typeScale } from '@/constants/theme';

/** Shows all of its text, since that is what gets approved. Without `onChangeText` it is read-only. */
export function WholeText({ style, ...input }: InputProps): ReactElement {
  if (!input.onChangeText)
    return (
      <Text selectable size="reading" style={[styles.text, style]}>
        {input.value}
      </Text>
    );
  return <GrowingInput scrollEnabled={false} style={[styles.text, style]} {...input} />;
}

export function HeaderField({
  note,
  onChangeText,
  ...input
}: InputProps & { note?: string }): ReactElement {
  return (
    <>
      <Row style={styles.header}>
        <Text size="caption" tone="muted" style={styles.label}>
          {input.label}
        </Text>
        <Column grow>
          <WholeText
            submitBehavior="blurAndSubmit"
            returnKeyType="done"
            onChangeText={onChangeText && ((text) => onChangeText(text.replace(/[\r\n]+/g, ' ')))}
            style={styles.value}
            {...input}
          />
          {note !== undefined && (
            <Text size="caption" tone="muted" style={styles.note}>
              {note}
            </Text>
          )}
        </Column>
      </Row>
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({
  text: { paddingVertical: 12 },
  header: { alignItems: 'flex-start' },
  label: { minWidth: 56, paddingVertical: 14 },
  value: typeScale.body,
  note: { marginTop: -10, paddingBottom: 12 },
});
