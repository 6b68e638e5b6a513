import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FolderOpen from 'lucide-react-native/icons/folder-open';

import { stageBackup } from '../../domain/restore/stageBackup';
import { useLocalization } from '../../i18n/useLocalization';
import { usePickBackupFile, useRestore } from '../../queries/restore';
import type { PickedFile } from '../../services/sharing';
import { Button } from '../../ui/Button';
import { Message } from '../../ui/Message';
import { ScrollScreen } from '../../ui/ScrollScreen';
import { RestoreAssurances } from './RestoreAssurances';
import { RestoreFailureNotice, RestoreSteps } from './RestoreSteps';

/** Needs neither an open register nor a navigator, so the start-up error screen can show it. */
export function RestoreFlow({ isRegisterOpen }: { isRegisterOpen: boolean }) {
  const { t } = useLocalization();
  const restore = useRestore();
  const picker = usePickBackupFile();
  const error = picker.error ?? restore.staging.error;

  function stagePickedFile(file: PickedFile | null) {
    if (file) restore.staging.mutate((services, control) => stageBackup(services, file, control));
  }

  const footer = (
    <>
      <RestoreFailureNotice error={error} />
      <Button
        label={t(error ? 'backup.restore.chooseAnotherFile' : 'backup.restore.chooseFile')}
        icon={FolderOpen}
        isBusy={picker.isPending}
        onPress={() => picker.mutate(undefined, { onSuccess: stagePickedFile })}
      />
    </>
  );
  return (
    <RestoreSteps restore={restore} source="backup">
      <ScrollScreen footer={footer}>
        <Message
          icon={ArchiveRestore}
          title={t('backup.restore.action')}
          description={t('backup.restore.introDescription')}
        />
        <RestoreAssurances isRegisterReadable={isRegisterOpen} />
      </ScrollScreen>
    </RestoreSteps>
  );
}
