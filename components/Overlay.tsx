import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { FullWindowOverlay } from 'react-native-screens';

interface OverlayProps {
  label: string;
  fadesIn?: boolean;
  /** The back key, or a screen reader's escape gesture. */
  onEscape: () => void;
  children: ReactNode;
}

/** Covers the whole window for as long as it is rendered. A later one lies above an earlier one. */
export function Overlay({ label, fadesIn, onEscape, children }: OverlayProps): ReactElement {
  // iOS drops a Modal that opens or closes while another does, which can leave the screen dead.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay>
        <Animated.View
          entering={fadesIn ? FadeIn : undefined}
          onAccessibilityEscape={onEscape}
          style={StyleSheet.absoluteFill}
        >
          {children}
        </Animated.View>
      </FullWindowOverlay>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={fadesIn ? 'fade' : 'none'}
      aria-label={label}
      onRequestClose={onEscape}
    >
      {children}
    </Modal>
  );
}
