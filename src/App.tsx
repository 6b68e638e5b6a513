import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createLocalization } from './i18n/localization';
import { LocalizationContext } from './i18n/useLocalization';
import { AppServicesContext } from './queries/useServices';
import type { Services } from './services/services';
import { CrashScreen } from './startup/CrashScreen';
import { RegisterGate } from './startup/RegisterGate';
import { useColors } from './ui/theme';
import { ToastProvider } from './ui/Toast';

export function App({ services }: { services: Services }) {
  const colors = useColors();
  const appServices = useMemo(
    () => ({ ...services, localization: createLocalization(services.system.getLocale()) }),
    [services],
  );
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AppServicesContext value={appServices}>
            <LocalizationContext value={appServices.localization}>
              <ToastProvider>
                <StatusBar style="auto" />
                <ErrorBoundary FallbackComponent={CrashScreen}>
                  <RegisterGate />
                </ErrorBoundary>
              </ToastProvider>
            </LocalizationContext>
          </AppServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
