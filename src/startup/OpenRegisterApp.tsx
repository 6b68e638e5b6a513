import { NavigationContainer } from '@react-navigation/native';
import { useState } from 'react';

import { RestoreGate } from '../components/backup/RestoreGate';
import { DraftRecovery } from '../components/drafts/DraftRecovery';
import { ReminderScheduler } from '../components/reminders/ReminderScheduler';
import type { OpenedRegister } from '../domain/register/openRegister';
import { RootNavigator } from '../navigation/RootNavigator';
import { useNavigationTheme } from '../navigation/useNavigationTheme';
import { RegisterServicesContext } from '../queries/useServices';
import { AppLinkOpener } from './AppLinkOpener';
import { QueryProvider } from './QueryProvider';
import { StartupMaintenance } from './StartupMaintenance';
import type { PendingAppLink } from './usePendingAppLink';

interface OpenRegisterAppProps {
  register: OpenedRegister;
  pendingLink: PendingAppLink;
}

export function OpenRegisterApp({ register, pendingLink }: OpenRegisterAppProps) {
  const navigationTheme = useNavigationTheme();
  const [isNavigatorReady, setIsNavigatorReady] = useState(false);
  return (
    <RegisterServicesContext value={register.services}>
      <QueryProvider>
        <RestoreGate>
          <NavigationContainer theme={navigationTheme} onReady={() => setIsNavigatorReady(true)}>
            <RootNavigator />
            {isNavigatorReady && (
              <>
                <DraftRecovery />
                <ReminderScheduler />
                <AppLinkOpener {...pendingLink} />
                <StartupMaintenance isNewRegister={register.isNew} />
              </>
            )}
          </NavigationContainer>
        </RestoreGate>
      </QueryProvider>
    </RegisterServicesContext>
  );
}
