import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Column } from '@/components/Layout';
import { Logo } from '@/components/Logo';
import { Text } from '@/components/Text';
import { colors, space } from '@/constants/theme';

interface BrandPageProps {
  title: string;
  subtitle?: string;
  children?: ReactNode;
}

/** The page of whatever comes before the user's content. It works above the router too. */
export function BrandPage({ title, subtitle, children }: BrandPageProps): ReactElement {
  return (
    <SafeAreaView style={styles.page}>
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Column gap="sm" style={styles.brand}>
            <Logo side={88} />
            <Text centered role="heading" size="heading" weight="bold">
              {title}
            </Text>
            {subtitle !== undefined && (
              <Text centered tone="muted">
                {subtitle}
              </Text>
            )}
          </Column>
          {children}
        </ScrollView>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.ground },
  content: { flexGrow: 1, justifyContent: 'center', gap: 12, padding: space.lg },
  brand: { alignItems: 'center', marginBottom: space.md },
});
