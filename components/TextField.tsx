import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps, type TextStyle } from 'react-native';

import { colors, radius, size, space, typeScale } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';

import { Column, Row } from './Layout';
import { Text } from './Text';

export interface InputProps extends TextInputProps {
  label: string;
  ref?: Ref<TextInput>;
}

/** Editable text with no box and no visible label, for composers and editors. */
export function Input({ label, multiline, style, ...rest }: InputProps): ReactElement {
  return (
    <TextInput
      aria-label={label}
      multiline={multiline}
      keyboardAppearance="dark"
      placeholderTextColor={colors.muted}
      selectionColor={colors.goldDeep}
      cursorColor={colors.gold}
      maxFontSizeMultiplier={2}
      style={[styles.input, multiline && styles.multiline, style]}
      {...rest}
    />
  );
}

/** As tall as its text, up to any `maxHeight`. */
export function GrowingInput({ style, ...rest }: InputProps): ReactElement {
  return <Input multiline style={[styles.growing, style]} {...rest} />;
}

export interface TextFieldProps extends InputProps {
  hint?: string;
  error?: string;
  trailing?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  trailing,
  onFocus,
  onBlur,
  style,
  ...rest
}: TextFieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  useAnnouncement(error);
  return (
    <Column gap="xs">
      <Text aria-hidden size="caption" tone="muted" style={styles.note}>
        {label}
      </Text>
      <Row style={[styles.box, focused && styles.focused, Boolean(error) && styles.invalid]}>
        <Input
          label={label}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.boxed, rest.multiline && styles.tall, style]}
          {...rest}
        />
        {trailing}
      </Row>
      {error ? (
        <Text role="alert" aria-live="polite" size="caption" tone="danger" style={styles.note}>
          {error}
        </Text>
      ) : (
        Boolean(hint) && (
          <Text size="caption" tone="muted" style={styles.note}>
            {hint}
          </Text>
        )
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    minHeight: size.touch,
    color: colors.text,
    fontSize: typeScale.reading.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {
    lineHeight: typeScale.reading.lineHeight,
    paddingVertical: 10,
    textAlignVertical: 'top',
  },
  // A phone's field grows by itself, and on iOS one with a set height never reports its growth.
  growing: Platform.OS === 'web' ? ({ fieldSizing: 'content' } as TextStyle) : {},
  box: {
    paddingRight: space.xs,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  boxed: { flex: 1, minHeight: size.button - 2, paddingHorizontal: space.md },
  tall: { minHeight: 112, paddingVertical: 14 },
  focused: { borderColor: colors.gold },
  invalid: { borderColor: colors.danger },
  note: { paddingHorizontal: space.xs },
});
