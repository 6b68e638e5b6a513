import { useMutation } from '@tanstack/react-query';

import { getBackupStatus } from '../domain/backup/backupStatus';
import { createBackup, type BackupFile } from '../domain/backup/createBackup';
import { confirmSharedBackup, saveBackup, shareBackup } from '../domain/backup/saveBackup';
import { dismissBackupReminder } from '../domain/reminders/backupReminder';
import { useJob } from './useJob';
import { useRegisterMutation } from './useRegisterMutation';
import { useRegisterQuery } from './useRegisterQuery';
import { useServices } from './useServices';
import { useWakeLock } from './useWakeLock';

export function useBackupStatus() {
  return useRegisterQuery(['backupStatus'], ({ database }) => getBackupStatus(database));
}

export function useDismissBackupReminder() {
  return useRegisterMutation(dismissBackupReminder);
}

export function useCreateBackup() {
  const services = useServices();
  const { startJob, ...job } = useJob();
  const mutation = useMutation({
    mutationFn: () => createBackup(services, startJob()),
    // A cancelled backup deletes the directory that the next one writes to, so they run in turn.
    scope: { id: 'backup' },
  });
  return { ...mutation, ...job };
}

export function useSaveBackup() {
  const { startJob, ...job } = useJob();
  const mutation = useRegisterMutation((services, backupFile: BackupFile) =>
    saveBackup(services, backupFile, startJob()),
  );
  // The copy to the chosen location is slow, and precedes the progress screen.
  useWakeLock({ isEnabled: mutation.isPending });
  return { ...mutation, ...job };
}

/** `confirmSaved` asks the user whether the shared file arrived. Resolves to the answer. */
export function useShareBackup(confirmSaved: () => Promise<boolean>) {
  return useRegisterMutation(async (services, backupFile: BackupFile) => {
    await shareBackup(services, backupFile);
    const isSaved = await confirmSaved();
    if (isSaved) await confirmSharedBackup(services, backupFile);
    return isSaved;
  });
}
