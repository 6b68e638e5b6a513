import { useRef, useState } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useConfirmation } from '../../components/useDialogs';
import type { Draft } from '../../domain/drafts/drafts';
import { assignsNumber, type RecordFormValues } from '../../domain/drafts/formValues';
import { describeError } from '../../domain/errors/domainError';
import { listNumberingWarnings } from '../../domain/numbering/numberingWarnings';
import { isTakenNumberError } from '../../domain/numbering/takenNumbers';
import type { RegisterRecord } from '../../domain/records/record';
import { useCommitDraft } from '../../queries/drafts';
import { useServices } from '../../queries/useServices';
import type { RecordFormControl } from './recordFormControl';
import type { DraftStorage } from './useDraftStorage';

interface RecordSubmissionOptions {
  form: RecordFormControl;
  draft: Draft;
  draftStorage: DraftStorage;
  onInvalid: (errors: FieldErrors<RecordFormValues>) => void;
}

/** Validates the form, confirms a suspicious number, and saves it at most once. */
export function useRecordSubmission({ form, draft, draftStorage, onInvalid }: RecordSubmissionOptions) {
  const services = useServices();
  const requestConfirmation = useConfirmation();
  const commitDraft = useCommitDraft();
  const [isSaving, setIsSaving] = useState(false);
  const [saveError, setSaveError] = useState<Error | null>(null);
  // A second tap can arrive before `isSaving` has rendered and disabled the buttons.
  const isLocked = useRef(false);

  async function confirmNumber(values: RecordFormValues): Promise<boolean> {
    if (!assignsNumber(values)) return true;
    const candidate = { ...values, registerNo: values.manualNumber ?? undefined };
    for (const warning of await listNumberingWarnings(services, candidate)) {
      if (!(await requestConfirmation(warning))) return false;
    }
    return true;
  }

  async function saveValidValues(values: RecordFormValues): Promise<RegisterRecord | undefined> {
    try {
      if (!(await confirmNumber(values))) return undefined;
      return await draftStorage.consumeDraft(() => commitDraft.mutateAsync({ ...draft, values }));
    } catch (error) {
      if (isTakenNumberError(error)) {
        const message = describeError(services.localization.t, error);
        form.setError('manualNumber', { message }, { shouldFocus: true });
      } else {
        setSaveError(error as Error);
      }
      return undefined;
    }
  }

  /** After a successful save the form stays locked, because `onSaved` replaces it. */
  async function submit(onSaved: (record: RegisterRecord) => void) {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsSaving(true);
    setSaveError(null);
    let record: RegisterRecord | undefined;
    await form.handleSubmit(async (values) => {
      record = await saveValidValues(values);
    }, onInvalid)();
    if (!record) {
      isLocked.current = false;
      setIsSaving(false);
      return;
    }
    Keyboard.dismiss();
    services.system.playHaptic();
    onSaved(record);
  }

  return { submit, isSaving, saveError };
}
