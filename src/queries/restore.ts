import { useMutation } from '@tanstack/react-query';
import { use, useEffect } from 'react';

import type { RegisterSummary } from '../domain/backup/registerSummary';
import type { JobControl } from '../domain/jobs/jobControl';
import { findLiveRegisterDirectory } from '../domain/register/registerDirectories';
import type { AppServices } from '../domain/register/registerServices';
import { commitRestore } from '../domain/restore/commitRestore';
import { confirmNextNumbers, needsNumberConfirmation } from '../domain/restore/numberConfirmation';
import { findRegisterSummary } from '../domain/restore/readRegister';
import { discardReplacedData, listReplacedData } from '../domain/restore/replacedData';
import { discardStagedRestore, type StagedRestore } from '../domain/restore/stagedRestore';
import { useJob } from './useJob';
import { useRegisterMutation } from './useRegisterMutation';
import { useRegisterQuery } from './useRegisterQuery';
import { RegisterServicesContext, useAppServices, useRegisterLifecycle } from './useServices';

/** There is one staging directory, so the steps of all restores run in turn. */
const RESTORE_SCOPE = { id: 'restore' };

type StageRestore = (services: AppServices, control: JobControl) => Promise<StagedRestore>;

export interface RestorePreview {
  staged: StagedRestore;
  /** Null when the register on this phone cannot be read. */
  currentSummary: RegisterSummary | null;
}

/** The steps of a restore or an undo. Works without an open register. Unmounting discards what was staged. */
export function useRestore() {
  const appServices = useAppServices();
  const services = use(RegisterServicesContext) ?? appServices;
  const { reopenRegister } = useRegisterLifecycle();
  const { progress, startJob, cancelJob } = useJob();

  const staging = useMutation({
    scope: RESTORE_SCOPE,
    mutationFn: async (stageRestore: StageRestore): Promise<RestorePreview> => ({
      staged: await stageRestore(services, startJob()),
      currentSummary: await findRegisterSummary(services, await findLiveRegisterDirectory(services.files)),
    }),
  });
  const commit = useMutation({
    scope: RESTORE_SCOPE,
    mutationFn: () => commitRestore(services),
    onSuccess: reopenRegister,
  });
  const { mutate: discardStaged } = useMutation({
    scope: RESTORE_SCOPE,
    mutationFn: () => discardStagedRestore(services),
  });

  const isStarted = !staging.isIdle;
  useEffect(() => (isStarted ? () => discardStaged() : undefined), [isStarted, discardStaged]);

  function cancelRestore() {
    cancelJob();
    staging.reset();
    commit.reset();
  }

  return { staging, commit, progress, cancelRestore };
}

export type RestoreController = ReturnType<typeof useRestore>;

export function usePickBackupFile() {
  const { documentPicker } = useAppServices();
  return useMutation({ mutationFn: () => documentPicker.pickFile() });
}

export function useReplacedData() {
  return useRegisterQuery(['replacedData'], listReplacedData);
}

export function useDiscardReplacedData() {
  return useRegisterMutation(discardReplacedData);
}

export function useNeedsNumberConfirmation() {
  return useRegisterQuery(['needsNumberConfirmation'], ({ database }) => needsNumberConfirmation(database));
}

export function useConfirmNextNumbers() {
  return useRegisterMutation(confirmNextNumbers);
}
