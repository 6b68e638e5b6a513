import { useEffect } from 'react';

import { RegisterLifecycleContext, useAppServices } from '../queries/useServices';
import { LoadingState } from '../ui/LoadingState';
import { OpenRegisterApp } from './OpenRegisterApp';
import { QueryProvider } from './QueryProvider';
import { StartupErrorScreen } from './StartupErrorScreen';
import { usePendingAppLink } from './usePendingAppLink';
import { useRegisterConnection } from './useRegisterConnection';

/** Shows the app once the register is open, or the blocking error screen. */
export function RegisterGate() {
  const appServices = useAppServices();
  const { connection, lifecycle } = useRegisterConnection(appServices);
  const pendingLink = usePendingAppLink(appServices.links);

  useEffect(() => {
    if (connection.state !== 'opening') appServices.system.hideSplashScreen();
  }, [appServices, connection.state]);

  return (
    <RegisterLifecycleContext value={lifecycle}>
      {connection.state === 'opening' && <LoadingState />}
      {connection.state === 'open' && (
        <OpenRegisterApp register={connection.register} pendingLink={pendingLink} />
      )}
      {connection.state === 'failed' && (
        <QueryProvider>
          <StartupErrorScreen error={connection.error} />
        </QueryProvider>
      )}
    </RegisterLifecycleContext>
  );
}
