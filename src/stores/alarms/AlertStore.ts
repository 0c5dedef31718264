import { decideAlert } from '../../services/alerts/decideAlert';
import { RINGING_DURATION_MS } from '../../services/alerts/raidRules';
import { removeById, updateById } from '../../utils/collections';
import { logError, runDetached } from '../../utils/logError';
import type { AlertSettingsStore } from './AlertSettingsStore';
import type {
  AlertConditions,
  AlertEffects,
} from '../../services/alerts/decideAlert';
import type { AppServices } from '../../services/platform/AppServices';
import type { AlertContent, AppNotification } from '../../types/notification';
import type { SoundId } from '../../types/sound';
import type { RaidAlertLevel } from '@breachbell/domain';

/** Android discards an app's new notifications beyond as few as 24. */
const MAX_DISPLAYED_NOTIFICATIONS = 16;

interface Dependencies {
  services: Pick<AppServices, 'notifier' | 'scheduler'>;
  alertSettings: AlertSettingsStore;
}

function getRaidId({ target }: AlertContent): string | null {
  return target.type === 'raid' ? target.raidId : null;
}

/** Android displays a group summary for each raid, which counts too. */
function countSystemNotifications(notifications: AppNotification[]): number {
  const raidIds = notifications.map(getRaidId).filter((id) => id !== null);
  return notifications.length + new Set(raidIds).size;
}

export function getAlarmConditions(level: RaidAlertLevel): AlertConditions {
  return {
    eventType: 'raid',
    priority: level === 'ringing' ? 'high' : 'normal',
    alarmsEnabled: true,
    isAcknowledged: level === 'silent',
  };
}

/** Displays every notification. `PlaybackStore` plays the looping sound. */
export class AlertStore {
  private displayedAlerts: AppNotification[] = [];
  private readonly displayTimes = new Map<string, number>();

  constructor(private readonly dependencies: Dependencies) {}

  /** Returns the effects that apply, or `null` for no notification. */
  showAlert(
    content: AlertContent,
    conditions: AlertConditions,
  ): AlertEffects | null {
    const { services, alertSettings } = this.dependencies;
    const { settings } = alertSettings;
    const currentTime = services.scheduler.getTime();
    const effects = decideAlert(conditions, settings, currentTime);
    if (!effects) {
      return null;
    }
    const { isLooping, sound, vibration } = effects;
    const notification: AppNotification = {
      ...content,
      style: isLooping
        ? { type: 'alarm', soundId: sound ? settings.soundId : null }
        : { type: 'standard', sound, vibration },
    };
    void this.displayNotification(notification);
    this.trackNotification(notification);
    return effects;
  }

  showAlarm(content: AlertContent, level: RaidAlertLevel) {
    return this.showAlert(content, getAlarmConditions(level));
  }

  /** Confirms a test that the player is waiting for, also in quiet hours. */
  showChime(content: AlertContent): void {
    const notification: AppNotification = {
      ...content,
      style: { type: 'standard', sound: true, vibration: true },
    };
    void this.displayNotification(notification);
    this.trackNotification(notification);
  }

  /** Does nothing if the notification has been cancelled. */
  updateText({ id, title, body, subtitle }: AlertContent): void {
    this.displayedAlerts = updateById(this.displayedAlerts, id, {
      title,
      body,
      subtitle,
    });
    const notification = this.displayedAlerts.find((item) => item.id === id);
    if (notification) {
      void this.displayNotification({ ...notification, isUpdate: true });
    }
  }

  /**
   * Displays the latest alarm of a raid again, with the sound that the alarm
   * player failed to play. A `raidId` of `null` selects a test alert.
   */
  playNotificationSound(raidId: string | null, soundId: SoundId): void {
    const notification = this.displayedAlerts
      .filter((item) => item.style.type === 'alarm')
      .filter((item) => getRaidId(item) === raidId)
      .at(-1);
    if (notification) {
      void this.displayNotification({
        ...notification,
        style: { type: 'alarm', soundId, playsOwnSound: true },
      });
    }
  }

  cancelRaidNotifications(raidId: string): void {
    this.cancelNotifications(
      this.displayedAlerts
        .filter((notification) => getRaidId(notification) === raidId)
        .map(({ id }) => id),
    );
  }

  cancelNotifications(notificationIds: string[]): void {
    this.displayedAlerts = this.displayedAlerts.filter(
      ({ id }) => !notificationIds.includes(id),
    );
    notificationIds.forEach((id) => this.displayTimes.delete(id));
    runDetached(
      'cancelNotifications',
      this.dependencies.services.notifier.cancelNotifications(notificationIds),
    );
  }

  private async displayNotification(notification: AppNotification) {
    const { notifier } = this.dependencies.services;
    try {
      await notifier.displayNotification(notification);
    } catch (error) {
      logError('displayNotification', error);
    }
  }

  private trackNotification(notification: AppNotification): void {
    const currentTime = this.dependencies.services.scheduler.getTime();
    this.displayTimes.set(notification.id, currentTime);
    this.displayedAlerts = [
      ...removeById(this.displayedAlerts, notification.id),
      notification,
    ];
    const canStillRing = ({ id, style }: AppNotification) =>
      style.type === 'alarm' &&
      currentTime - (this.displayTimes.get(id) ?? 0) < RINGING_DURATION_MS;
    // The last of a raid's alarm notifications has the buttons that stop it.
    const keptAlerts = new Map(
      this.displayedAlerts
        .filter(canStillRing)
        .map((item) => [getRaidId(item), item]),
    );
    const excessIds = this.displayedAlerts
      .filter(
        (_, index, items) =>
          countSystemNotifications(items.slice(index)) >
          MAX_DISPLAYED_NOTIFICATIONS,
      )
      .filter((item) => keptAlerts.get(getRaidId(item)) !== item)
      .map(({ id }) => id);
    if (excessIds.length > 0) {
      this.cancelNotifications(excessIds);
    }
  }
}
