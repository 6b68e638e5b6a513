import { Alert, Platform, type AlertButton } from 'react-native';

import type { DialogRequest } from '../services/dialogs';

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
    Alert.alert(
      request.title,
      request.message,
      [{ text: request.cancelLabel, style: 'cancel', onPress: cancel }, ...actionButtons],
      { cancelable: true, onDismiss: cancel },
    );
  });
}
