import * as expoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createDeviceNotifications } from './deviceNotifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  cancelAllScheduledNotificationsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const nativeModule = jest.mocked(expoNotifications);

const NOTIFICATION = { date: '2026-03-19', hour: 8, title: 'Due', body: 'Tap', url: 'docregister://due' };

let pendingRequests: expoNotifications.NotificationRequestInput[];

function replaceSchedule() {
  return createDeviceNotifications().replaceSchedule({
    channelName: 'Deadlines',
    notifications: [NOTIFICATION],
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Date, 'now').mockReturnValue(new Date(2026, 2, 18, 9).getTime());
  pendingRequests = [];
  nativeModule.scheduleNotificationAsync.mockImplementation(async (request) =>
    String(pendingRequests.push(request)),
  );
  nativeModule.cancelAllScheduledNotificationsAsync.mockImplementation(
    async () => void pendingRequests.splice(0),
  );
});

test('schedules a notification at its local hour, with its link', async () => {
  await replaceSchedule();

  expect(pendingRequests).toMatchObject([
    {
      content: { title: 'Due', body: 'Tap', data: { url: 'docregister://due' } },
      trigger: { type: 'date', date: new Date(2026, 2, 19, 8) },
    },
  ]);
});

test('skips a notification whose time has passed', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(new Date(2026, 2, 19, 8).getTime());

  await replaceSchedule();

  expect(pendingRequests).toEqual([]);
});

test('cancels the earlier schedule', async () => {
  await replaceSchedule();

  await replaceSchedule();

  expect(pendingRequests).toHaveLength(1);
});

test('creates the named channel on Android only', async () => {
  await replaceSchedule();

  const channelNames = nativeModule.setNotificationChannelAsync.mock.calls.map(([, { name }]) => name);
  expect(channelNames).toEqual(Platform.select({ android: ['Deadlines'], ios: [] }));
});

test.each([true, false])('reports a permission prompt answered with granted: %s', async (granted) => {
  nativeModule.requestPermissionsAsync.mockResolvedValue({
    granted,
  } as expoNotifications.NotificationPermissionsStatus);

  expect(await createDeviceNotifications().requestPermission()).toBe(granted);
});

test('checks the permission without a prompt', async () => {
  nativeModule.getPermissionsAsync.mockResolvedValue({
    granted: true,
  } as expoNotifications.NotificationPermissionsStatus);

  expect(await createDeviceNotifications().hasPermission()).toBe(true);
  expect(nativeModule.requestPermissionsAsync).not.toHaveBeenCalled();
});
