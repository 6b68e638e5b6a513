import { useMutation } from '@tanstack/react-query';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { RestoreFlow } from '../components/backup/RestoreFlow';
import { useErrorDialog } from '../components/useDialogs';
import { shareDatabaseFile } from '../domain/backup/shareDatabaseFile';
import { describeError } from '../domain/errors/domainError';
import { useLocalization } from '../i18n/useLocalization';
import { useAppServices, useRegisterLifecycle } from '../queries/useServices';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { HeaderButton } from '../ui/HeaderButton';
import { TechnicalDetails } from './TechnicalDetails';

/** Blocks the app when the register cannot be opened or migrated. Nothing here deletes data. */
export function StartupErrorScreen({ error }: { error: unknown }) {
  const { t } = useLocalization();
  const appServices = useAppServices();
  const { reopenRegister } = useRegisterLifecycle();
  const showError = useErrorDialog();
  const [isRestoring, setIsRestoring] = useState(false);
  const databaseExport = useMutation({
    mutationFn: () => shareDatabaseFile(appServices),
    onError: (exportError) => showError(exportError, { fallbackKey: 'startup.openFailed.exportFailed' }),
  });

  if (isRestoring) {
    return (
      <SafeAreaView edges={['top']} style={styles.screen}>
        <View style={styles.header}>
          <HeaderButton label={t('common.back')} onPress={() => setIsRestoring(false)} />
        </View>
        <RestoreFlow isRegisterOpen={false} />
      </SafeAreaView>
    );
  }
  return (
    <SafeAreaView style={styles.screen}>
      <EmptyState
        icon={DatabaseZap}
        tone="danger"
        title={t('startup.openFailed.title')}
        description={describeError(t, error, 'startup.openFailed.description')}
      >
        <Button label={t('common.retry')} onPress={reopenRegister} />
        <Button
          label={t('startup.openFailed.exportDatabase')}
          variant="secondary"
          isBusy={databaseExport.isPending}
          onPress={databaseExport.mutate}
        />
        <Button label={t('backup.restore.action')} variant="plain" onPress={() => setIsRestoring(true)} />
        <TechnicalDetails error={error} />
      </EmptyState>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 }, header: { alignItems: 'flex-start' } });
