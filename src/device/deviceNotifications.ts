import {
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { LocalNotification, Notifications } from '../services/notifications';

const CHANNEL_ID = 'deadlines';

async function scheduleNotification({ date, hour, title, body, url }: LocalNotification) {
  // A date and time without an offset is local.
  const localTime = new Date(`${date}T${String(hour).padStart(2, '0')}:00:00`);
  // iOS rejects a time that has passed, as 8:00 can have since the plan was read.
  if (localTime.getTime() <= Date.now()) return;
  await scheduleNotificationAsync({
    content: { title, body, data: { url }, sound: true },
    trigger: { type: SchedulableTriggerInputTypes.DATE, date: localTime, channelId: CHANNEL_ID },
  });
}

/** Local notifications only. Nothing here requests a push token. */
export function createDeviceNotifications(): Notifications {
  // Without a handler, a notification that fires while the app is open is dropped.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return {
    hasPermission: async () => (await getPermissionsAsync()).granted,
    requestPermission: async () =>
      (await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })).granted,
    async replaceSchedule({ channelName, notifications }) {
      if (Platform.OS === 'android') {
        await setNotificationChannelAsync(CHANNEL_ID, {
          name: channelName,
          importance: AndroidImportance.DEFAULT,
        });
      }
      await cancelAllScheduledNotificationsAsync();
      await Promise.all(notifications.map(scheduleNotification));
    },
  };
}
