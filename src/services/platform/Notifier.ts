import type {
  AppNotification,
  NotificationInteraction,
} from '../../types/notification';

/** `channelBlocked`: the app may notify, but a raid channel is turned off. */
export type NotificationPermission =
  'granted' | 'undetermined' | 'denied' | 'channelBlocked';

export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<void>;
  openSettings(): Promise<void>;
  /** Rejects if notifications are not permitted. */
  displayNotification(notification: AppNotification): Promise<void>;
  /** Displays it at its `timestamp`, replacing one with the same `id`. */
  scheduleNotification(notification: AppNotification): Promise<void>;
  /** Removes displayed and scheduled notifications with these IDs. */
  cancelNotifications(notificationIds: string[]): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  /**
   * Sets the one handler, at module scope. It also receives, once, the press
   * that launched the app.
   */
  onInteraction(
    handler: (interaction: NotificationInteraction) => Promise<void>,
  ): void;
}
