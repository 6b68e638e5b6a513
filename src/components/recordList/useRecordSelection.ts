import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Keyboard } from 'react-native';

import { extendSelection } from '../../domain/lists/recordSelection';
import type { RecordFilter } from '../../domain/records/recordFilter';
import { useServices } from '../../queries/useServices';
import { useErrorDialog } from '../useDialogs';

export type RecordSelection = ReturnType<typeof useRecordSelection>;

const NO_IDS: ReadonlySet<string> = new Set();

/** A list is selecting while it has a selected record. Android's back button, or leaving the screen, ends that. */
export function useRecordSelection() {
  const { database, system } = useServices();
  const showError = useErrorDialog();
  const [selectedIds, setSelectedIds] = useState(NO_IDS);
  const isSelecting = selectedIds.size > 0;

  const clearSelection = useCallback(() => setSelectedIds(NO_IDS), []);

  const toggleRecord = useCallback(({ id }: { id: string }) => {
    setSelectedIds((previousIds) => {
      const nextIds = new Set(previousIds);
      if (!nextIds.delete(id)) nextIds.add(id);
      return nextIds;
    });
  }, []);

  const startSelection = useCallback(
    (record: { id: string }) => {
      Keyboard.dismiss();
      system.playHaptic();
      toggleRecord(record);
    },
    [system, toggleRecord],
  );

  async function selectMatching(filter: RecordFilter) {
    try {
      setSelectedIds(await extendSelection(database, { selectedIds, filter }));
    } catch (error) {
      showError(error);
    }
  }

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        clearSelection();
        return true;
      });
      return () => {
        subscription.remove();
        clearSelection();
      };
    }, [isSelecting, clearSelection]),
  );

  return { selectedIds, isSelecting, startSelection, toggleRecord, selectMatching, clearSelection };
}
