import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { colors } from '@/constants/theme';
import { ClockProvider } from '@/hooks/use-now';
import { RuntimeContext } from '@/hooks/use-runtime';
import { TextProvider } from '@/hooks/use-text';
import type { Runtime } from '@/lib/runtime';

import { LockGate } from '../lock/LockGate';

/** Everything above the router. The splash screen stays until the session is known. */
export function Providers({
  runtime,
  children,
}: {
  runtime: Runtime;
  children: ReactNode;
}): ReactElement {
  const isSessionKnown = useStore(runtime.session.store, ({ isKnown }) => isKnown);
  return (
    <RuntimeContext value={runtime}>
      <I18nextProvider i18n={runtime.texts}>
        <QueryClientProvider client={runtime.queries}>
          <TextProvider>
            <ClockProvider>
              <GestureHandlerRootView style={styles.ground}>
                {isSessionKnown && <LockGate>{children}</LockGate>}
              </GestureHandlerRootView>
            </ClockProvider>
          </TextProvider>
        </QueryClientProvider>
      </I18nextProvider>
    </RuntimeContext>
  );
}

const styles = StyleSheet.create({ ground: { flex: 1, backgroundColor: colors.ground } });
