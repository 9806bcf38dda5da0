import type { ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';

import { space } from '@/constants/theme';
import { useDictation, useDictationAccess } from '@/hooks/use-dictation';
import { useText } from '@/hooks/use-text';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Calls `onText` with each spoken phrase. Hidden without a microphone: put `DictationHint` near it. */
export function DictationButton({
  onText,
}: {
  onText: (text: string) => void;
}): ReactElement | null {
  const t = useText();
  const { isListening, toggle } = useDictation(onText);
  if (useDictationAccess() !== 'allowed') return null;
  return (
    <IconButton
      kind={isListening ? 'round' : 'bare'}
      icon={isListening ? 'stop-circle' : 'mic'}
      tone={isListening ? 'danger' : 'muted'}
      label={t(isListening ? 'chat.dictation.stop' : 'chat.dictation.start')}
      onPress={toggle}
    />
  );
}

/** Points to the system's settings while the microphone is denied. */
export function DictationHint(): ReactElement | null {
  const t = useText();
  if (useDictationAccess() !== 'denied') return null;
  return (
    <Touchable
      role="link"
      label={t('chat.dictation.denied')}
      onPress={() => void Linking.openSettings?.()}
      style={styles.hint}
    >
      <Icon name="mic-off" size={16} tone="muted" />
      <Text size="caption" tone="muted" style={styles.text}>
        {t('chat.dictation.denied')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: space.sm },
  text: { flex: 1 },
});
