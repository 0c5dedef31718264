import { Linking } from 'react-native';
import notifee, {
  AuthorizationStatus,
  EventType,
  TriggerType,
} from 'react-native-notify-kit';
import {
  notificationActionIdSchema,
  notificationTargetSchema,
} from '../types/notification';
import { runDetached } from '../utils/logError';
import type {
  NotificationPermission,
  Notifier,
} from '../services/platform/Notifier';
import type {
  AppNotification,
  NotificationInteraction,
} from '../types/notification';
import type { Event, Notification } from 'react-native-notify-kit';

async function getPermission(): Promise<NotificationPermission> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  switch (authorizationStatus) {
    case AuthorizationStatus.NOT_DETERMINED:
      return 'undetermined';
    case AuthorizationStatus.DENIED:
      return 'denied';
    default:
      return 'granted';
  }
}

async function isDisplayed(notificationId: string): Promise<boolean> {
  const displayed = await notifee.getDisplayedNotifications();
  return displayed.some(({ id }) => id === notificationId);
}

function getAction({
  type,
  detail,
}: Event): NotificationInteraction['action'] | null {
  switch (type) {
    case EventType.PRESS:
      return 'press';
    case EventType.DISMISSED:
      return 'dismiss';
    case EventType.ACTION_PRESS:
      return (
        notificationActionIdSchema.safeParse(detail.pressAction?.id).data ??
        null
      );
    default:
      return null;
  }
}

/**
 * Creates the part of the notifier that both platforms share.
 * `prepareNotification` registers the channel or category that a notification
 * needs and converts it to the library's format.
 */
export function createNotifier(
  prepareNotification: (notification: AppNotification) => Promise<Notification>,
): Notifier {
  return {
    getPermission,
    async requestPermission() {
      await notifee.requestPermission();
    },
    openSettings: () => Linking.openSettings(),
    async displayNotification(notification) {
      // Before Android 13, the library resolves without displaying anything.
      const permission = await getPermission();
      if (permission !== 'granted') {
        throw new Error(
          `notification permission must be granted, received ${permission}`,
        );
      }
      if (notification.isUpdate && !(await isDisplayed(notification.id))) {
        return;
      }
      await notifee.displayNotification(
        await prepareNotification(notification),
      );
    },
    async scheduleNotification(notification) {
      await notifee.createTriggerNotification(
        await prepareNotification(notification),
        {
          type: TriggerType.TIMESTAMP,
          timestamp: notification.timestamp,
        },
      );
    },
    cancelNotifications: (notificationIds) =>
      notifee.cancelAllNotifications(notificationIds),
    cancelAllNotifications: () => notifee.cancelAllNotifications(),
    onInteraction(handler) {
      async function handleEvent(event: Event): Promise<void> {
        const action = getAction(event);
        const target = notificationTargetSchema.safeParse(
          event.detail.notification?.data,
        );
        if (action !== null && target.success) {
          await handler({ action, target: target.data });
        }
      }

      // The library queues the press that launched the app and emits it to
      // these listeners. `getInitialNotification` would deliver it again.
      notifee.onBackgroundEvent(handleEvent);
      notifee.onForegroundEvent((event) =>
        runDetached('Handling a notification event', handleEvent(event)),
      );
    },
  };
}
