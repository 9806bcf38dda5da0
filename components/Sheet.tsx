import { useIsFocused } from 'expo-router';
import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radius, space } from '@/constants/theme';
import { useKeyboardHeight } from '@/hooks/use-keyboard-height';
import { useIsLocked } from '@/hooks/use-runtime';
import { useText } from '@/hooks/use-text';

import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A short question or choice over the screen. It is open for as long as it is rendered. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement | null {
  const t = useText();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const isFocused = useIsFocused();
  const isLocked = useIsLocked();

  useLayoutEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);

  // It would otherwise lie above the lock, or above a screen that a notification has opened.
  if (isLocked || !isFocused) return null;
  return (
    <Overlay fadesIn label={title} onEscape={onClose}>
      <View
        style={[styles.scrim, { paddingTop: insets.top + space.lg, paddingBottom: keyboardHeight }]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <Row style={styles.header}>
            <Text role="heading" aria-level={2} size="title" weight="bold" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="x" tone="text" label={t('common.close')} onPress={onClose} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 480,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
  },
  header: { padding: space.md, paddingLeft: space.lg, paddingBottom: space.sm },
  title: { flex: 1 },
  content: { gap: 12, paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.lg },
});
