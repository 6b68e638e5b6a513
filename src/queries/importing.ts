import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { discardFiles } from '../domain/cleanup/discardFiles';
import { importRecords, type ImportResult } from '../domain/importing/importRecords';
import {
  changeTextFormat,
  openSession,
  reviewSession,
  type ImportSession,
} from '../domain/importing/importSession';
import type { ImportPlan } from '../domain/importing/planImport';
import { saveRejectedRows } from '../domain/importing/saveRejectedRows';
import { undoImport } from '../domain/importing/undoImport';
import type { JobControl } from '../domain/jobs/jobControl';
import { UnknownEncodingError } from '../domain/spreadsheets/encodingChoices';
import type { TextEncoding, TextFormat } from '../domain/spreadsheets/textFormat';
import type { PickedFile } from '../services/sharing';
import { useJob } from './useJob';
import { useRegisterMutation } from './useRegisterMutation';
import { useServices } from './useServices';

type ImportActivity = 'reading' | 'checking' | 'importing' | 'undoing';

interface Transition {
  activity: ImportActivity;
  /** The session that a `checking` transition plans for. */
  reviewedSession?: ImportSession;
  run: (control: JobControl) => Promise<ImportSession>;
}

/** The session of the Import screen. A transition that fails or is cancelled leaves it as it was. */
export function useImportFlow() {
  const services = useServices();
  const { progress, startJob, cancelJob } = useJob();
  const [session, setSession] = useState<ImportSession | null>(null);
  const [pickedFile, setPickedFile] = useState<PickedFile | null>(null);
  const transition = useMutation({
    mutationFn: ({ run }: Transition) => {
      // Only the latest transition may set the session.
      cancelJob();
      return run(startJob());
    },
    onSuccess: setSession,
  });
  const write = useRegisterMutation((_, runWrite: () => Promise<ImportSession>) => runWrite());

  // The copy stays for as long as another encoding can be chosen.
  useEffect(() => {
    if (pickedFile) return () => void discardFiles(services.files, [pickedFile.path]);
  }, [pickedFile, services.files]);

  function startReading(file: PickedFile, encoding?: TextEncoding) {
    transition.mutate({ activity: 'reading', run: () => openSession(services, file, { encoding }) });
  }

  const pickMutation = useMutation({
    mutationFn: () => services.documentPicker.pickFile(),
    onMutate: () => transition.reset(),
    onSuccess: (file) => {
      if (!file) return;
      setPickedFile(file);
      startReading(file);
    },
  });

  function updateSession(nextSession: ImportSession | null) {
    transition.reset();
    setSession(nextSession);
  }

  function startReview(nextSession: ImportSession) {
    transition.mutate({
      activity: 'checking',
      reviewedSession: nextSession,
      run: (control) => reviewSession(services, nextSession, control),
    });
  }

  function startRereading(currentSession: ImportSession, chosenFormat: Partial<TextFormat>) {
    transition.mutate({
      activity: 'reading',
      run: (control) => changeTextFormat(services, { session: currentSession, chosenFormat }, control),
    });
  }

  function startImport(currentSession: ImportSession, plan: ImportPlan) {
    async function runImport(control: JobControl): Promise<ImportSession> {
      const result = await importRecords(services, plan, control);
      services.system.playHaptic();
      return { ...currentSession, step: { name: 'result', plan, result } };
    }
    transition.mutate({
      activity: 'importing',
      run: (control) => write.mutateAsync(() => runImport(control)),
    });
  }

  function startUndo(
    currentSession: ImportSession,
    { result, onUndone }: { result: ImportResult; onUndone: () => void },
  ) {
    async function runUndo({ onProgress }: JobControl): Promise<ImportSession> {
      await undoImport(services, result, { onProgress });
      return { ...currentSession, step: { name: 'columns' } };
    }
    transition.mutate(
      { activity: 'undoing', run: (control) => write.mutateAsync(() => runUndo(control)) },
      { onSuccess: onUndone },
    );
  }

  return {
    session,
    activity: transition.isPending ? transition.variables.activity : null,
    reviewedSession: transition.isPending ? transition.variables.reviewedSession : undefined,
    progress,
    error: transition.error ?? pickMutation.error,
    /** Set while the picked file waits for `chooseEncoding`. */
    encodingChoices: transition.error instanceof UnknownEncodingError ? transition.error.choices : null,
    isPicking: pickMutation.isPending,
    pickFile: () => pickMutation.mutate(),
    chooseEncoding: (encoding: TextEncoding) => pickedFile && startReading(pickedFile, encoding),
    cancelActivity: cancelJob,
    updateSession,
    startReview,
    startRereading,
    startImport,
    startUndo,
  };
}

export type ImportFlow = ReturnType<typeof useImportFlow>;

export function useSaveRejectedRows() {
  const services = useServices();
  return useMutation({
    mutationFn: ({ session, plan }: { session: ImportSession; plan: ImportPlan }) =>
      saveRejectedRows(services, {
        ...session,
        reports: plan.reports.rejected,
        fileName: session.source.file.name,
      }),
  });
}
