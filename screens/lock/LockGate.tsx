import { useEffect, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { useStore } from 'zustand';

import { colors } from '@/constants/theme';
import { useRuntime } from '@/hooks/use-runtime';

import { BrandPage } from '../sign-in/BrandPage';
import { LockScreen } from './LockScreen';

/**
 * Sits above the router, so that no link or notification shows content first. The app stays
 * mounted underneath: a brief plays on, and a half-typed form is still there afterwards.
 */
export function LockGate({ children }: { children: ReactNode }): ReactElement {
  const { lock, services } = useRuntime();
  const { isEnabled, isAdmitted, isInFront } = useStore(lock);
  const isLocked = isEnabled && !isAdmitted;
  const isCovered = isLocked || (isEnabled && !isInFront);

  useEffect(() => void services.biometrics.hideFromSwitcher(isEnabled), [services, isEnabled]);
  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  return (
    <>
      <View aria-hidden={isLocked} style={[styles.fill, isLocked && styles.hidden]}>
        {children}
      </View>
      {isCovered && (
        <AboveEverything>
          <SafeAreaProvider style={styles.fill}>
            {isLocked ? <LockScreen /> : <BrandPage title="Dayward" />}
          </SafeAreaProvider>
        </AboveEverything>
      )}
    </>
  );
}

/** Modals live in windows of their own, and iOS cannot present one over another from the root. */
function AboveEverything({ children }: { children: ReactNode }): ReactElement {
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal
      aria-label="Dayward"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={BackHandler.exitApp}
    >
      {children}
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, backgroundColor: colors.ground },
  // It keeps its layout: a list whose rows measure nothing would draw them all.
  hidden: { opacity: 0, pointerEvents: 'none', visibility: 'hidden' },
});
