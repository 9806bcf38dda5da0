import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { colors } from '@/constants/theme';
import { useSession } from '@/hooks/use-runtime';

const theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.ground, primary: colors.gold },
};

export function RootLayout(): ReactElement {
  const isSignedIn = useSession(({ account }) => account !== null);
  return (
    <ThemeProvider value={theme}>
      <StatusBar style="light" />
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(app)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
