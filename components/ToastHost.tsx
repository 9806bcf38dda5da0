import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { colors, radius, size, space } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { hideToast, toastStore, type Toast } from '@/lib/toast';

import { Button } from './Button';
import { Row } from './Layout';
import { Text } from './Text';

/** Part of each screen, so that it stays clear of that screen's footer and of the keyboard. */
export function ToastHost({ bottom }: { bottom: number }): ReactElement | null {
  const { toast } = useStore(toastStore);
  return toast && <FocusedToast toast={toast} bottom={bottom} />;
}

function FocusedToast({
  toast: { message, action },
  bottom,
}: {
  toast: Toast;
  bottom: number;
}): ReactElement | null {
  const isFocused = useIsFocused();
  useAnnouncement(isFocused ? message : undefined);
  if (!isFocused) return null;
  return (
    <Row role="status" aria-live="polite" style={[styles.toast, { bottom }]}>
      <Text style={styles.message}>{message}</Text>
      {action && (
        <Button
          kind="quiet"
          label={action.label}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    minHeight: size.button,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.goldEdge,
    backgroundColor: colors.raised,
  },
  message: { flex: 1, paddingVertical: space.sm },
});
