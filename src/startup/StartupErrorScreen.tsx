import DatabaseZap from 'lucide-react-native/icons/database-zap';
import { SafeAreaView } from 'react-native-safe-area-context';

import { describeError } from '../domain/errors/domainError';
import { useLocalization } from '../i18n/useLocalization';
import { useRegisterLifecycle } from '../queries/useServices';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

export function StartupErrorScreen({ error }: { error: unknown }) {
  const { t } = useLocalization();
  const { reopenRegister } = useRegisterLifecycle();
  return (
    <SafeAreaView style={{ flex: 1 }}>
      <EmptyState
        icon={DatabaseZap}
        tone="danger"
        title={t('startup.openFailed.title')}
        description={describeError(t, error, 'startup.openFailed.description')}
      >
        <Button label={t('common.retry')} onPress={reopenRegister} />
      </EmptyState>
    </SafeAreaView>
  );
}
