import { useState, useSyncExternalStore } from 'react';
import { StyleSheet, Text, TextInput } from 'react-native';
import { z } from 'zod';

import type { DatePickerProps, DialogRequest, Dialogs } from '../../src/services/dialogs';
import { DialogCard, useDialogPalette } from './DialogCard';

interface OpenDialog {
  request: DialogRequest;
  resolve: (actionId: string | null) => void;
}

function TextDatePicker({ title, initialDate, onSelect, onDismiss }: DatePickerProps) {
  const palette = useDialogPalette();
  const [text, setText] = useState(initialDate);
  const cancelButton = { label: 'Cancel', onPress: onDismiss };
  const confirmButton = { label: 'OK', onPress: () => onSelect(text) };
  const isValid = z.iso.date().safeParse(text).success;
  return (
    <DialogCard
      testID="date-picker"
      title={title}
      buttons={isValid ? [confirmButton, cancelButton] : [cancelButton]}
    >
      <TextInput
        aria-label="YYYY-MM-DD"
        placeholder="YYYY-MM-DD"
        value={text}
        onChangeText={setText}
        style={[styles.input, { color: palette.text, borderColor: palette.divider }]}
      />
    </DialogCard>
  );
}

/** Alerts and the date picker as ordinary views. Render `DialogHost` once, beside the app. */
export function createOnScreenDialogs() {
  const queue: OpenDialog[] = [];
  const listeners = new Set<() => void>();

  function subscribe(listener: () => void) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }

  function notifyListeners() {
    listeners.forEach((listener) => listener());
  }

  function closeDialog(actionId: string | null) {
    queue.shift()?.resolve(actionId);
    notifyListeners();
  }

  function DialogHost() {
    const palette = useDialogPalette();
    const request = useSyncExternalStore(subscribe, () => queue[0]?.request);
    if (!request) return null;
    const buttons = [
      ...request.actions.map((action) => ({ ...action, onPress: () => closeDialog(action.id) })),
      { label: request.cancelLabel, onPress: () => closeDialog(null) },
    ];
    return (
      <DialogCard testID="dialog" title={request.title} buttons={buttons}>
        <Text style={[styles.message, { color: palette.text }]}>{request.message}</Text>
      </DialogCard>
    );
  }

  const dialogs: Dialogs = {
    showDialog: <ActionId extends string>(request: DialogRequest<ActionId>) =>
      new Promise<ActionId | null>((resolve) => {
        queue.push({ request, resolve: (actionId) => resolve(actionId as ActionId | null) });
        notifyListeners();
      }),
    DatePicker: TextDatePicker,
  };
  return { dialogs, DialogHost };
}

const styles = StyleSheet.create({
  message: { fontSize: 13, lineHeight: 18, textAlign: 'center' },
  input: { padding: 8, borderWidth: 1, borderRadius: 8, fontSize: 17, textAlign: 'center' },
});
