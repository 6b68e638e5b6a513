import { Alert, AppState, Platform, type AlertButton } from 'react-native';

import type { DialogRequest } from '../services/dialogs';

/** React Native drops an alert that is requested while the Android activity is paused, and calls no callback. */
function runInForeground(action: () => void) {
  if (AppState.currentState !== 'background') return action();
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    subscription.remove();
    action();
  });
}

export function showAlert<ActionId extends string>(
  request: DialogRequest<ActionId>,
): Promise<ActionId | null> {
  return new Promise((resolve) => {
    const actionButtons = request.actions.map<AlertButton>(({ id, label, isDestructive }) => ({
      text: label,
      style: isDestructive ? 'destructive' : 'default',
      onPress: () => resolve(id),
    }));
    // Android gives the last button the primary position. iOS lists the buttons in order.
    if (Platform.OS === 'android') actionButtons.reverse();
    const cancel = () => resolve(null);
    const cancelButton: AlertButton = { text: request.cancelLabel, style: 'cancel', onPress: cancel };
    const options = { cancelable: true, onDismiss: cancel };
    runInForeground(() =>
      Alert.alert(request.title, request.message, [cancelButton, ...actionButtons], options),
    );
  });
}
