import type {PermissionStatus, Unsubscribe} from './deviceTypes';

export type ScheduledNotification = {
  id: string;
  /** Delivery time on the device's own clock. */
  at: Date;
  title: string;
  body: string;
};

/** Local notifications, scheduled on the device. */
export interface Notifier {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Replaces any notification with the same `id`. A past `at` delivers immediately. */
  schedule(id: string, at: Date, title: string, body: string): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Lists the notifications that have not been delivered yet. */
  listScheduled(): Promise<ScheduledNotification[]>;
  /** Reports taps, including the tap that launched the app. */
  subscribeToPress(listener: (id: string) => void): Unsubscribe;
  /** False when Android withholds exact alarms, so delivery can be minutes late. */
  canScheduleExactly(): Promise<boolean>;
  openExactAlarmSettings(): Promise<void>;
}
