import notifee from 'react-native-notify-kit';
import { getLoopingSoundId, isRaidChannelBlocked } from './androidChannels';
import { prepareAndroidNotification } from './androidNotification';
import { createNotifier } from './notifier';
import { createTaskQueue, serializeNotifier } from './serializeNotifier';
import type { AlertPlatform } from './alertPlatform';
import type { Notifier } from '../services/platform/Notifier';
import type { AppNotification } from '../types/notification';

interface AndroidNotifier extends Notifier {
  /** Silences the notifications that loop a sound and keeps them displayed. */
  stopLoopingSounds(): Promise<void>;
}

/**
 * Android keeps a group's summary after the app cancels its last member.
 * Cancellation is asynchronous, so `cancelledIds` can still be listed.
 */
async function removeEmptyGroups(cancelledIds: string[]): Promise<void> {
  const displayed = await notifee.getDisplayedNotifications();
  const notifications = displayed.map(({ notification }) => notification);
  const usedGroupIds = notifications
    .filter(
      ({ id = '', android }) =>
        !android?.groupSummary && !cancelledIds.includes(id),
    )
    .map(({ android }) => android?.groupId);
  for (const { id, android } of notifications) {
    if (
      id &&
      android?.groupSummary &&
      !usedGroupIds.includes(android.groupId)
    ) {
      await notifee.cancelDisplayedNotification(id);
    }
  }
}

export function createAndroidNotifier(
  platform: AlertPlatform,
): AndroidNotifier {
  const notifier = createNotifier((notification) =>
    prepareAndroidNotification(platform, notification),
  );
  const loopingNotificationsById = new Map<string, AppNotification>();

  async function displaySilently(
    notification: AppNotification,
    { groupSummary }: { groupSummary: boolean },
  ): Promise<void> {
    await notifee.displayNotification(
      await prepareAndroidNotification(
        platform,
        { ...notification, style: { type: 'alarm', soundId: null } },
        { groupSummary, lightUpScreen: false, onlyAlertOnce: true },
      ),
    );
  }

  async function stopLoopingSounds(): Promise<void> {
    // Android rate-limits updates, so start with the newest: it is audible.
    const notifications = [...loopingNotificationsById.values()].reverse();
    loopingNotificationsById.clear();
    const displayed = await notifee.getDisplayedNotifications();
    for (const notification of notifications) {
      if (displayed.some(({ id }) => id === notification.id)) {
        await displaySilently(notification, { groupSummary: false });
      }
    }
  }

  const androidNotifier: Notifier = {
    ...notifier,
    async getPermission() {
      const permission = await notifier.getPermission();
      return permission === 'granted' && (await isRaidChannelBlocked())
        ? 'channelBlocked'
        : permission;
    },
    openSettings: () => notifee.openNotificationSettings(),
    async displayNotification(notification) {
      const { id, style, target } = notification;
      await notifier.displayNotification(notification);
      if (notification.isUpdate) {
        // A looping notification is displayed again when it is silenced.
        if (loopingNotificationsById.has(id)) {
          loopingNotificationsById.set(id, notification);
        }
        return;
      }
      if (getLoopingSoundId(style) === null) {
        loopingNotificationsById.delete(id);
      } else {
        loopingNotificationsById.set(id, notification);
      }
      // Android displays a group only if it has a summary.
      if (target.type === 'raid') {
        await displaySilently(
          { ...notification, id: `summary:${target.raidId}`, actions: [] },
          { groupSummary: true },
        );
      }
    },
    async cancelNotifications(notificationIds) {
      notificationIds.forEach((id) => loopingNotificationsById.delete(id));
      await notifier.cancelNotifications(notificationIds);
      await removeEmptyGroups(notificationIds);
    },
    cancelAllNotifications() {
      loopingNotificationsById.clear();
      return notifier.cancelAllNotifications();
    },
    onInteraction(handler) {
      notifier.onInteraction(async (interaction) => {
        await handler(interaction);
        // The library cancels a notification whose action was pressed.
        await removeEmptyGroups([]);
      });
    },
  };

  const enqueueTask = createTaskQueue();
  return {
    ...serializeNotifier(androidNotifier, enqueueTask),
    stopLoopingSounds: () => enqueueTask(stopLoopingSounds),
  };
}
