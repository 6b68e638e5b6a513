import type { LocalNotification, Notifications } from '../../src/services/notifications';
import type { Clock, DeviceLocale, Links, System } from '../../src/services/system';

/** The time stands still until `setNow`. An ISO 8601 string without an offset is local time. */
export function createSettableClock(initialNow: string) {
  let now = initialNow;
  const clock = {
    getNow: () => new Date(now),
    setNow(nextNow: string) {
      now = nextNow;
    },
  };
  return clock satisfies Clock;
}

export function createFakeNotifications() {
  const notifications = {
    isPermissionGranted: false,
    /** The user's answer to the system's permission prompt. */
    isPromptAccepted: true,
    scheduled: [] as LocalNotification[],
    hasPermission: async (): Promise<boolean> => notifications.isPermissionGranted,
    async requestPermission(): Promise<boolean> {
      notifications.isPermissionGranted ||= notifications.isPromptAccepted;
      return notifications.isPermissionGranted;
    },
    async replaceSchedule(schedule: { notifications: LocalNotification[] }) {
      notifications.scheduled = schedule.notifications;
    },
  };
  return notifications satisfies Notifications;
}

export function createFakeLinks() {
  const listeners = new Set<(url: string) => void>();
  const links = {
    /** The link that launched the app. */
    initialUrl: null as string | null,
    /** Delivers a link to the running app. */
    openUrl: (url: string) => listeners.forEach((listener) => listener(url)),
    getInitialUrl: async (): Promise<string | null> => links.initialUrl,
    subscribe(listener: (url: string) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
  return links satisfies Links;
}

export function createFakeSystem(languageTag: string) {
  const system = {
    appVersion: '1.0.0',
    appSettingsOpenCount: 0,
    hapticCount: 0,
    isSplashScreenVisible: true,
    wakeLockIds: new Set<string>(),
    getLocale: (): DeviceLocale => ({
      languageTags: [languageTag],
      regionCode: new Intl.Locale(languageTag).region ?? null,
    }),
    async openAppSettings() {
      system.appSettingsOpenCount += 1;
    },
    playHaptic() {
      system.hapticCount += 1;
    },
    hideSplashScreen() {
      system.isSplashScreenVisible = false;
    },
    acquireWakeLock(lockId: string) {
      system.wakeLockIds.add(lockId);
    },
    releaseWakeLock(lockId: string) {
      system.wakeLockIds.delete(lockId);
    },
  };
  return system satisfies System;
}
