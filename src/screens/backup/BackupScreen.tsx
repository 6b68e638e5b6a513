import { useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';

import { BackupStatusLine } from '../../components/backup/BackupStatusLine';
import { FailureNotice } from '../../components/FailureNotice';
import { ProgressScreen } from '../../components/ProgressScreen';
import { RestoreFailureNotice, RestoreSteps } from '../../components/backup/RestoreSteps';
import { useScreenHeader } from '../../components/useScreenHeader';
import type { ReplacedData } from '../../domain/restore/replacedData';
import { stageReplacedData } from '../../domain/restore/stageReplacedData';
import { useLocalization } from '../../i18n/useLocalization';
import { useCreateBackup } from '../../queries/backup';
import { useRestore } from '../../queries/restore';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { ScrollScreen } from '../../ui/ScrollScreen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useToast } from '../../ui/Toast';
import { ReplacedDataSection } from './ReplacedDataSection';
import { SaveBackupStep } from './SaveBackupStep';

export function BackupScreen() {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const showToast = useToast();
  const creation = useCreateBackup();
  const undo = useRestore();
  useScreenHeader({ title: t('backup.title') });

  function finishBackup() {
    creation.reset();
    showToast(t('backup.save.saved'));
  }

  function startUndo(replacedData: ReplacedData) {
    undo.staging.mutate((services, control) => stageReplacedData(services, replacedData, control));
  }

  if (creation.isPending) {
    const title = t('backup.create.running');
    return (
      <ProgressScreen
        icon={HardDriveDownload}
        title={title}
        progress={creation.progress}
        onCancel={creation.cancelJob}
      />
    );
  }
  if (creation.data) return <SaveBackupStep backupFile={creation.data} onSaved={finishBackup} />;
  return (
    <RestoreSteps restore={undo} source="replacedData">
      <ScrollScreen>
        <FailureNotice
          error={creation.error}
          title={t('backup.create.failedTitle')}
          fallbackKey="backup.create.failed"
        />
        <RestoreFailureNotice error={undo.staging.error} />
        <Card isPadded>
          <BackupStatusLine />
          <Text variant="detail" color="textSecondary">
            {t('backup.create.description')}
          </Text>
          <Button label={t('backup.create.action')} icon={HardDriveDownload} onPress={creation.mutate} />
        </Card>
        <Section title={t('backup.restore.title')}>
          <Card>
            <ListRow
              leading={<IconTile glyph={ArchiveRestore} />}
              label={t('backup.restore.action')}
              title={t('backup.restore.action')}
              subtitle={t('backup.restore.rowDescription')}
              onPress={() => navigation.navigate('Restore')}
            />
          </Card>
        </Section>
        <ReplacedDataSection onUndo={startUndo} />
      </ScrollScreen>
    </RestoreSteps>
  );
}
