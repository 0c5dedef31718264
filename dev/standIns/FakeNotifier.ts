import { makeAutoObservable, observableRef } from 'mobx';
import { removeById, updateById } from '../../src/utils/collections';
import type { PhoneSettings } from './phoneSettings';
import type {
  NotificationPermission,
  Notifier,
} from '../../src/services/platform/Notifier';
import type {
  AppNotification,
  NotificationInteraction,
} from '../../src/types/notification';

type InteractionHandler = Parameters<Notifier['onInteraction']>[0];

export class FakeNotifier implements Notifier {
  /** Every notification that was ever displayed, without its updates. */
  displayedNotifications: AppNotification[] = [];
  /** Those that have not been cancelled, pressed or dismissed. */
  visibleNotifications: AppNotification[] = [];
  scheduledNotifications: AppNotification[] = [];
  private handler: InteractionHandler | null = null;

  constructor(private readonly settings: PhoneSettings) {
    makeAutoObservable(this, {
      displayedNotifications: observableRef,
      visibleNotifications: observableRef,
      scheduledNotifications: observableRef,
    });
  }

  async getPermission(): Promise<NotificationPermission> {
    return this.settings.allowsNotifications ? 'granted' : 'denied';
  }

  /** `allowsNotifications` already holds the answer. */
  async requestPermission(): Promise<void> {}

  /** Acts as a player who turns notifications on in the system settings. */
  async openSettings(): Promise<void> {
    this.settings.allowsNotifications = true;
  }

  async displayNotification(notification: AppNotification): Promise<void> {
    if (!this.settings.allowsNotifications) {
      throw new Error('The notification permission is denied');
    }
    if (notification.isUpdate) {
      this.visibleNotifications = updateById(
        this.visibleNotifications,
        notification.id,
        notification,
      );
      return;
    }
    this.displayedNotifications = [
      ...this.displayedNotifications,
      notification,
    ];
    this.visibleNotifications = [
      ...removeById(this.visibleNotifications, notification.id),
      notification,
    ];
  }

  async scheduleNotification(notification: AppNotification): Promise<void> {
    this.scheduledNotifications = [
      ...removeById(this.scheduledNotifications, notification.id),
      notification,
    ];
  }

  displayDueNotifications(currentTime: number): void {
    const isDue = ({ timestamp }: AppNotification) => timestamp <= currentTime;
    const dueNotifications = this.scheduledNotifications.filter(isDue);
    this.scheduledNotifications = this.scheduledNotifications.filter(
      (notification) => !isDue(notification),
    );
    if (this.settings.allowsNotifications) {
      dueNotifications.forEach((item) => this.displayNotification(item));
    }
  }

  async cancelNotifications(notificationIds: string[]): Promise<void> {
    const isKept = ({ id }: AppNotification) => !notificationIds.includes(id);
    this.visibleNotifications = this.visibleNotifications.filter(isKept);
    this.scheduledNotifications = this.scheduledNotifications.filter(isKept);
  }

  async cancelAllNotifications(): Promise<void> {
    this.visibleNotifications = [];
    this.scheduledNotifications = [];
  }

  onInteraction(handler: InteractionHandler): void {
    this.handler = handler;
  }

  async sendInteraction(
    { id, target }: AppNotification,
    action: NotificationInteraction['action'],
  ): Promise<void> {
    this.visibleNotifications = removeById(this.visibleNotifications, id);
    await this.handler?.({ action, target });
  }
}
