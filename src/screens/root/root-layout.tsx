import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { SheetProvider } from '@/components/sheet-provider';
import { ToastHost } from '@/components/toast-host';
import { fontAssets } from '@/constants/fonts';
import { colors } from '@/constants/theme';
import { createQueryClient } from '@/services/account/query-client';
import { useSessionStore } from '@/stores/session-store';

import { STACK_OPTIONS } from './stack-options';

// Serves onboarding and sign-in. Each account has a client of its own.
const signedOutQueryClient = createQueryClient();

const navigationTheme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background },
};

export function RootLayout() {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isRestored = useSessionStore((state) => state.isRestored);
  const isSignedIn = useSessionStore((state) => state.session !== null);
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <ThemeProvider value={navigationTheme}>
        <QueryClientProvider client={signedOutQueryClient}>
          <SheetProvider>
            <Stack screenOptions={STACK_OPTIONS}>
              <Stack.Protected guard={isSignedIn}>
                <Stack.Screen name="(signed-in)" />
              </Stack.Protected>
              <Stack.Protected guard={!isSignedIn}>
                <Stack.Screen name="sign-in" />
                <Stack.Screen name="onboarding" />
              </Stack.Protected>
            </Stack>
          </SheetProvider>
        </QueryClientProvider>
      </ThemeProvider>
      <ToastHost />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.background } });
