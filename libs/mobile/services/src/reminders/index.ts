import type { NotificationPayload } from '@holdall/domain';

/** Only iOS reports `undetermined`; Android reports `denied` until the user has agreed. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface NotificationEvent {
  /** `open` is a tap on the notification; `snooze` and `done` are its actions. */
  type: 'open' | 'snooze' | 'done' | 'delivered' | 'dismissed';
  notificationId: string | undefined;
  target: NotificationPayload['target'];
}

/** The system keeps a headless process alive until the returned promise settles. */
export type NotificationListener = (event: NotificationEvent) => Promise<void>;

export interface Notifier {
  /** Replaces a pending notification with the same `id`. Rejects unless `fireAt` is in the future. */
  scheduleNotification(
    id: string,
    fireAt: string,
    payload: NotificationPayload,
  ): Promise<'scheduled' | 'denied'>;
  /** Removes the notification, whether pending or displayed. */
  cancelNotification(id: string): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  /** Lists both pending and displayed notifications. */
  listNotificationIds(): Promise<string[]>;
  getPermission(): Promise<NotificationPermission>;
  /** Resolves without a prompt when the system no longer allows one. */
  requestPermission(): Promise<NotificationPermission>;
  /** Call it once, while the bundle loads. It also reports the tap that started the app. */
  setEventListener(listener: NotificationListener): void;
}

export type HibernationStatus = 'unavailable' | 'enabled' | 'exempt';

/** Android stops the alarms of an app that has not been opened for a few months. */
export interface AppHibernation {
  getStatus(): Promise<HibernationStatus>;
  /** Opens the system screen that has the exemption switch. */
  openSettings(): Promise<void>;
}

export interface ReminderServices {
  appHibernation: AppHibernation;
  notifier: Notifier;
}
