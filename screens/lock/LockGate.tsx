import { useEffect, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Overlay } from '@/components/Overlay';
import { colors } from '@/constants/theme';
import { useIsLocked, useRuntime } from '@/hooks/use-runtime';

import { BrandPage } from '../sign-in/BrandPage';
import { LockScreen } from './LockScreen';

/**
 * Sits above the router, so that no link or notification shows content first. The app stays
 * mounted underneath: a brief plays on, and a half-typed form is still there afterwards.
 */
export function LockGate({ children }: { children: ReactNode }): ReactElement {
  const { lock, services } = useRuntime();
  const { isEnabled, isInFront } = useStore(lock);
  const isLocked = useIsLocked();
  const isCovered = isLocked || (isEnabled && !isInFront);

  useEffect(() => void services.biometrics.hideFromSwitcher(isEnabled), [services, isEnabled]);
  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isLocked}
        style={[styles.fill, isLocked && styles.hidden]}
      >
        {children}
      </View>
      {isCovered && (
        <Overlay label="Dayward" onEscape={BackHandler.exitApp}>
          <SafeAreaProvider style={styles.fill}>
            {isLocked ? <LockScreen /> : <BrandPage title="Dayward" />}
          </SafeAreaProvider>
        </Overlay>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, backgroundColor: colors.ground },
  // It keeps its layout: a list whose rows measure nothing would draw them all.
  hidden: { opacity: 0, pointerEvents: 'none', visibility: 'hidden' },
});
