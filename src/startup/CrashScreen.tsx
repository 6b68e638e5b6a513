import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useLocalization } from '../i18n/useLocalization';
import { useAppServices } from '../queries/useServices';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { TechnicalDetails } from './TechnicalDetails';

export function CrashScreen({ error, resetErrorBoundary }: FallbackProps) {
  const { t } = useLocalization();
  const { system } = useAppServices();
  // An error in the first render would otherwise leave this screen behind the splash screen.
  useEffect(() => {
    system.hideSplashScreen();
  }, [system]);
  return (
    <SafeAreaView style={{ flex: 1 }}>
      <EmptyState
        icon={TriangleAlert}
        tone="danger"
        title={t('startup.crash.title')}
        description={t('startup.crash.description')}
      >
        <Button label={t('common.retry')} onPress={resetErrorBoundary} />
        <TechnicalDetails error={error} />
      </EmptyState>
    </SafeAreaView>
  );
}
