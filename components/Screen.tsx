import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, space } from '@/constants/theme';
import { useTabBarSpace } from '@/hooks/use-tab-bar-space';

import { OfflineBanner } from './OfflineBanner';
import { ToastHost } from './ToastHost';

interface ScreenProps {
  header?: ReactNode;
  /** Stays in view under the content, and above the keyboard. */
  footer?: ReactNode;
  /** False for content that scrolls by itself, such as a list. It then sets its own padding. */
  scroll?: boolean;
  /** The screen sits under the floating tab bar. */
  inTabs?: boolean;
  /** What being offline means on this screen. */
  offlineDetail?: string;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  scroll = true,
  inTabs,
  offlineDetail,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const tabBarSpace = useTabBarSpace();
  const endSpace = inTabs ? tabBarSpace : space.md;
  return (
    <View
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: inTabs ? 0 : insets.bottom }]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header}
        <OfflineBanner detail={offlineDetail} />
        <View style={styles.fill}>
          {scroll ? (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, { paddingBottom: endSpace }]}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          <ToastHost bottom={endSpace} />
        </View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.ground },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: 12, paddingHorizontal: space.md },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingTop: space.sm,
    paddingBottom: space.md,
  },
});
