import notifee from 'react-native-notify-kit';
import { createNotifier } from './notifier';
import { serializeNotifier } from './serializeNotifier';
import type { Notifier } from '../services/platform/Notifier';
import type { AppNotification, NotificationStyle } from '../types/notification';
import type {
  IOSNotificationCategory,
  NotificationIOS,
} from 'react-native-notify-kit';

function getSoundOptions(style: NotificationStyle): NotificationIOS {
  if (style.type === 'standard') {
    return style.sound ? { sound: 'default' } : {};
  }
  if (style.soundId === null) {
    return {};
  }
  // In the background it always sounds: iOS may suspend the app before the
  // alarm player has reported a failure.
  return {
    sound: `${style.soundId}.wav`,
    foregroundPresentationOptions: { sound: style.playsOwnSound ?? false },
  };
}

function getAlertOptions(notification: AppNotification): NotificationIOS {
  const { style, target, isUpdate } = notification;
  if (isUpdate) {
    return {
      interruptionLevel: 'passive',
      foregroundPresentationOptions: { banner: false, sound: false },
    };
  }
  // A Focus, such as Sleep, holds back the other levels.
  const isUrgent = style.type === 'alarm' || target.type === 'keepAwake';
  return {
    interruptionLevel: isUrgent ? 'timeSensitive' : 'active',
    ...getSoundOptions(style),
  };
}

export function createIosNotifier(): Notifier {
  const categoriesById = new Map<string, IOSNotificationCategory>();

  // A notification without actions needs a category too, to report dismissal.
  async function registerCategory({
    actions = [],
  }: AppNotification): Promise<string> {
    const categoryId = `actions:${actions.map(({ id }) => id).join(',')}`;
    categoriesById.set(categoryId, {
      id: categoryId,
      actions: actions.map(({ id, label }) => ({ id, title: label })),
    });
    // The call replaces all of the app's categories.
    await notifee.setNotificationCategories([...categoriesById.values()]);
    return categoryId;
  }

  const notifier = createNotifier(async (notification) => {
    const { id, title, subtitle, body, target } = notification;
    return {
      id,
      title,
      subtitle,
      body,
      data: target,
      ios: {
        categoryId: await registerCategory(notification),
        threadId: target.type === 'raid' ? target.raidId : target.type,
        ...getAlertOptions(notification),
      },
    };
  });
  return serializeNotifier(notifier);
}
