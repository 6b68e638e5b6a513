import { useNavigation, usePreventRemove } from '@react-navigation/native';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FolderDown from 'lucide-react-native/icons/folder-down';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Share from 'lucide-react-native/icons/share';

import { FailureNotice } from '../../components/FailureNotice';
import { ProgressScreen } from '../../components/ProgressScreen';
import { useConfirmation } from '../../components/useDialogs';
import type { BackupFile } from '../../domain/backup/createBackup';
import { discardBackupFile } from '../../domain/backup/saveBackup';
import { useLocalization } from '../../i18n/useLocalization';
import { useSaveBackup, useShareBackup } from '../../queries/backup';
import { useAppServices } from '../../queries/useServices';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Message } from '../../ui/Message';
import { Notice } from '../../ui/Notice';
import { ScrollScreen } from '../../ui/ScrollScreen';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { describeContents } from './describeContents';

function useQuestion(name: 'confirmShared' | 'leave') {
  const { t } = useLocalization();
  const requestConfirmation = useConfirmation();
  return () =>
    requestConfirmation({
      title: t(`backup.save.${name}.title`),
      message: t(`backup.save.${name}.message`),
      confirmLabel: t(`backup.save.${name}.confirm`),
      cancelLabel: t(`backup.save.${name}.cancel`),
    });
}

function useUnsavedBackupGuard() {
  const services = useAppServices();
  const navigation = useNavigation();
  const confirmLeaving = useQuestion('leave');
  usePreventRemove(true, async ({ data }) => {
    if (!(await confirmLeaving())) return;
    await discardBackupFile(services);
    navigation.dispatch(data.action);
  });
}

export function SaveBackupStep({ backupFile, onSaved }: { backupFile: BackupFile; onSaved: () => void }) {
  const localization = useLocalization();
  const { t } = localization;
  const saving = useSaveBackup();
  const sharing = useShareBackup(useQuestion('confirmShared'));
  const { name, summary, byteCount, missingPhotoCount } = backupFile;
  useUnsavedBackupGuard();
  useAnnouncement(t('backup.save.title'));

  function saveToLocation() {
    sharing.reset();
    saving.mutate(backupFile, { onSuccess: (outcome) => outcome === 'saved' && onSaved() });
  }

  function shareFile() {
    saving.reset();
    sharing.mutate(backupFile, { onSuccess: (isSaved) => isSaved && onSaved() });
  }

  if (saving.isPending && saving.progress) {
    return (
      <ProgressScreen
        icon={FolderDown}
        title={t('backup.save.running')}
        progress={saving.progress}
        onCancel={saving.cancelJob}
      />
    );
  }
  const footer = (
    <>
      <FailureNotice
        error={saving.error ?? sharing.error}
        title={t('backup.save.failedTitle')}
        fallbackKey="backup.save.failed"
      />
      <ButtonRow>
        <Button
          label={t('common.share')}
          icon={Share}
          variant="secondary"
          isBusy={sharing.isPending}
          isDisabled={saving.isPending}
          onPress={shareFile}
        />
        <Button
          label={t('backup.save.toLocation')}
          icon={FolderDown}
          isBusy={saving.isPending}
          isDisabled={sharing.isPending}
          onPress={saveToLocation}
        />
      </ButtonRow>
    </>
  );
  return (
    <ScrollScreen footer={footer}>
      <Message
        icon={HardDriveDownload}
        title={t('backup.save.title')}
        description={t('backup.save.description')}
      />
      {missingPhotoCount > 0 && (
        <Notice tone="warning" message={t('backup.save.missingPhotos', { count: missingPhotoCount })} />
      )}
      <Card>
        <ListRow
          leading={<IconTile glyph={FileArchive} size="medium" />}
          title={name}
          subtitle={describeContents(localization, summary, byteCount)}
        />
      </Card>
      <Notice icon={LockOpen} message={t('backup.save.notEncrypted')} />
    </ScrollScreen>
  );
}
