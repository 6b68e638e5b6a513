import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { AppState } from 'react-native';

import { useUnsavedChangesGuard } from '../../components/useUnsavedChangesGuard';
import { discardDraft, saveDraft, type Draft } from '../../domain/drafts/drafts';
import { listEditedFields } from '../../domain/drafts/formValues';
import { useAttachments, useIsAddingDraftPhotos } from '../../queries/attachments';
import { useServices } from '../../queries/useServices';
import type { RecordFormControl } from './recordFormControl';

const AUTOSAVE_DEBOUNCE_MS = 400;

export type DraftStorage = ReturnType<typeof useDraftStorage>;

/** A failed draft write loses nothing while the form is open, and Save reports the same failure. */
function ignoreStorageFailure() {}

/** Keeps a stored copy of the form until it is saved or discarded, and asks before a discard. */
export function useDraftStorage(form: RecordFormControl, draft: Draft) {
  const services = useServices();
  const navigation = useNavigation();
  // A write after the save would bring back the draft of a registered record.
  const isSuspended = useRef(false);
  const hasPhotos = Boolean(useAttachments(null).data?.length);
  const hasEdits = useWatch({
    control: form.control,
    compute: (values) => listEditedFields(draft.initialValues, values).length > 0,
  });
  const hasUnsavedChanges = useIsAddingDraftPhotos() || hasEdits || hasPhotos;

  async function saveNow() {
    if (!isSuspended.current) await saveDraft(services, { ...draft, values: form.getValues() });
  }

  function discard() {
    isSuspended.current = true;
    discardDraft(services).catch(ignoreStorageFailure);
  }

  const { allowLeaving } = useUnsavedChangesGuard({ hasUnsavedChanges, onDiscard: discard });

  const autosave = useEffectEvent(() => void saveNow().catch(ignoreStorageFailure));
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = form.subscribe({
      formState: { values: true },
      callback: () => {
        clearTimeout(timer);
        timer = setTimeout(autosave, AUTOSAVE_DEBOUNCE_MS);
      },
    });
    // The system can end the process in the background before the timer fires.
    const appStateSubscription = AppState.addEventListener('change', () => {
      if (timer !== undefined) autosave();
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
      appStateSubscription.remove();
    };
  }, [form]);

  // A form without changes can still have a stored draft, from text that was typed and then erased.
  const discardIfUnchanged = useEffectEvent(() => {
    if (!hasUnsavedChanges) discard();
  });
  useEffect(() => navigation.addListener('beforeRemove', discardIfUnchanged), [navigation]);

  /** Runs the write that consumes the draft. After a failure the draft is kept up to date again. */
  async function consumeDraft<Result>(write: () => Promise<Result>): Promise<Result> {
    isSuspended.current = true;
    try {
      const result = await write();
      allowLeaving();
      return result;
    } catch (error) {
      isSuspended.current = false;
      saveNow().catch(ignoreStorageFailure);
      throw error;
    }
  }

  return { saveNow, consumeDraft };
}
