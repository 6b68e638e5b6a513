import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  type NotificationResponse,
} from 'expo-notifications';
import { Linking } from 'react-native';

import type { Links } from '../services/system';

/** The module keeps the last tap until it is cleared, and a remount must not open its link again. */
function takeNotificationUrl(response: NotificationResponse | null): string | null {
  clearLastNotificationResponse();
  const url = response?.notification.request.content.data?.url;
  return typeof url === 'string' ? url : null;
}

export const deviceLinks: Links = {
  getInitialUrl: async () => takeNotificationUrl(getLastNotificationResponse()) ?? Linking.getInitialURL(),

  subscribe(listener) {
    const subscriptions = [
      Linking.addEventListener('url', ({ url }) => listener(url)),
      addNotificationResponseReceivedListener((response) => {
        const url = takeNotificationUrl(response);
        if (url) listener(url);
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
