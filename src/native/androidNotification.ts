import {
  AndroidCategory,
  AndroidDefaults,
  AndroidGroupAlertBehavior,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
} from 'react-native-notify-kit';
import { getLoopingSoundId, registerChannel } from './androidChannels';
import type { AlertPlatform } from './alertPlatform';
import type { AppNotification, NotificationStyle } from '../types/notification';
import type {
  Notification,
  NotificationAndroid,
} from 'react-native-notify-kit';

const ICON_COLOR = '#FF8B43';
const VIBRATION_PATTERN_MS = [300, 500];

/** The library parses every text as HTML, and other players write some. */
function escapeHtml(text: string): string {
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('\n', '<br>');
}

function getStyleOptions(style: NotificationStyle): NotificationAndroid {
  // `defaults` and `vibrationPattern` are for Android 7, which has no channels.
  if (style.type === 'standard') {
    return {
      defaults: [style.sound ? AndroidDefaults.ALL : AndroidDefaults.LIGHTS],
      vibrationPattern: style.vibration ? VIBRATION_PATTERN_MS : undefined,
    };
  }
  return {
    defaults: [AndroidDefaults.LIGHTS],
    category: AndroidCategory.ALARM,
    visibility: AndroidVisibility.PUBLIC,
    lightUpScreen: true,
    loopSound: getLoopingSoundId(style) !== null,
  };
}

/** Registers the notification's channel and converts it for the library. */
export async function prepareAndroidNotification(
  platform: AlertPlatform,
  notification: AppNotification,
  overrides: NotificationAndroid = {},
): Promise<Notification> {
  const { id, title, subtitle, timestamp, style, target, actions } =
    notification;
  const body = escapeHtml(notification.body);
  return {
    id,
    title: escapeHtml(title),
    subtitle: subtitle && escapeHtml(subtitle),
    body,
    data: target,
    android: {
      channelId: await registerChannel(platform, style),
      importance: AndroidImportance.HIGH,
      smallIcon: 'ic_notification',
      color: ICON_COLOR,
      timestamp,
      showTimestamp: true,
      // The library rejects an expandable style with an empty text.
      style: body ? { type: AndroidStyle.BIGTEXT, text: body } : undefined,
      pressAction: { id: 'default' },
      actions: actions?.map((action) => ({
        title: escapeHtml(action.label),
        pressAction: { id: action.id },
      })),
      ...(target.type === 'raid' && {
        groupId: target.raidId,
        groupAlertBehavior: AndroidGroupAlertBehavior.CHILDREN,
      }),
      ...getStyleOptions(style),
      ...(notification.isUpdate && {
        lightUpScreen: false,
        onlyAlertOnce: true,
      }),
      ...overrides,
    },
  };
}
