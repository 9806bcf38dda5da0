import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { Input } from '@/components/TextField';
import { size, typeScale } from '@/constants/theme';

interface GrowingInputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

/** Grows with its text up to six lines. An unseen copy of the text gives it its height. */
export function GrowingInput({ label, value, onChangeText }: GrowingInputProps): ReactElement {
  return (
    <View style={styles.box}>
      <Text aria-hidden style={[styles.text, styles.copy]}>
        {`${value || label} `}
      </Text>
      <Input
        multiline
        label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        style={[styles.text, StyleSheet.absoluteFill]}
      />
    </View>
  );
}

const { lineHeight } = typeScale.body;

const styles = StyleSheet.create({
  box: { flex: 1, maxHeight: size.touch + 5 * lineHeight, overflow: 'hidden' },
  text: { ...typeScale.body, paddingHorizontal: 0, paddingVertical: (size.touch - lineHeight) / 2 },
  copy: { opacity: 0 },
});
