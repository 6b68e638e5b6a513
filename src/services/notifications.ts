export interface LocalNotification {
  /** `YYYY-MM-DD`, in the device's time zone. */
  date: string;
  hour: number;
  title: string;
  body: string;
  /** The app link that a tap opens. It arrives through `Links`. */
  url: string;
}

export interface Notifications {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** Cancels every scheduled notification, then schedules these. `channelName` shows in Android's settings. */
  replaceSchedule(schedule: { channelName: string; notifications: LocalNotification[] }): Promise<void>;
}
