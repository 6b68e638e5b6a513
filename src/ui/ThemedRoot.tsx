import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DARK_COLORS, LIGHT_COLORS } from './colors';
import { IsDarkThemeContext } from './theme';
import { ToastProvider } from './Toast';

/** The providers that the design system needs, on the background of the system's theme. */
export function ThemedRoot({ children }: { children: ReactNode }) {
  const isDark = useColorScheme() === 'dark';
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  return (
    <IsDarkThemeContext value={isDark}>
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <StatusBar style="auto" />
            <ToastProvider>{children}</ToastProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </IsDarkThemeContext>
  );
}
