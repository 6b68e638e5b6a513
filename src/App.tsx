import { useMemo } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { createLocalization } from './i18n/localization';
import { LocalizationContext } from './i18n/useLocalization';
import { AppServicesContext } from './queries/useServices';
import type { Services } from './services/services';
import { CrashScreen } from './startup/CrashScreen';
import { RegisterGate } from './startup/RegisterGate';
import { ThemedRoot } from './ui/ThemedRoot';

export function App({ services }: { services: Services }) {
  const appServices = useMemo(
    () => ({ ...services, localization: createLocalization(services.system.getLocale()) }),
    [services],
  );
  return (
    <AppServicesContext value={appServices}>
      <LocalizationContext value={appServices.localization}>
        <ThemedRoot>
          <ErrorBoundary FallbackComponent={CrashScreen}>
            <RegisterGate />
          </ErrorBoundary>
        </ThemedRoot>
      </LocalizationContext>
    </AppServicesContext>
  );
}
