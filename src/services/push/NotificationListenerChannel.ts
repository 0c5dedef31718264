import { z } from 'zod';
import { runDetached } from '../../utils/logError';
import { parsePostedNotification } from './parsePostedNotification';
import type { PushChannel, PushMessageHandler } from './PushChannel';
import type {
  NotificationListener,
  PostedNotification,
} from '../platform/NotificationListener';
import type { RecordStorage } from '../storage/RecordStorage';
import type { Scheduler } from '@breachbell/companion';

interface Dependencies {
  listener: NotificationListener;
  scheduler: Scheduler;
  storage: RecordStorage;
}

/** Delivers the alarms that the Rust+ app shows. It makes no request. */
export class NotificationListenerChannel implements PushChannel {
  private handler: PushMessageHandler | null = null;
  private unsubscribe: (() => void) | null = null;
  /** When the player turned the channel on, or `null` while it is off. */
  private readonly enabledAt;

  constructor(private readonly dependencies: Dependencies) {
    this.enabledAt = dependencies.storage.openRecord(
      'listenerEnabledAt',
      z.number().nullable(),
      null,
    );
  }

  get isEnabled(): boolean {
    return this.enabledAt.value !== null;
  }

  enable(): void {
    const { listener, scheduler } = this.dependencies;
    this.enabledAt.update((enabledAt) => enabledAt ?? scheduler.getTime());
    listener.startListening();
  }

  disable(): void {
    this.enabledAt.set(null);
    this.dependencies.listener.stopListening();
  }

  // The native switch decides what is pending, so alarms are delivered even
  // while `enabledAt` cannot be read.
  register(): void {
    const deliverPending = () =>
      runDetached('deliverPending', this.deliverPendingNotifications());
    this.unsubscribe =
      this.dependencies.listener.onNotificationPosted(deliverPending);
    if (this.isEnabled) {
      this.dependencies.listener.startListening();
    }
    deliverPending();
  }

  onMessage(handler: PushMessageHandler): void {
    this.handler = handler;
  }

  close(): void {
    this.unsubscribe?.();
    this.handler = null;
  }

  async unregister(): Promise<void> {
    this.close();
    this.disable();
  }

  private async deliverPendingNotifications(): Promise<void> {
    const { listener } = this.dependencies;
    const notifications = await listener.getPendingNotifications();
    // No alarm waits for the write of the one before it.
    await Promise.all(
      notifications
        .sort((first, second) => first.postedAt - second.postedAt)
        .map((notification) => this.deliverNotification(notification)),
    );
  }

  private async deliverNotification(notification: PostedNotification) {
    const payload = parsePostedNotification(notification);
    const isProcessed =
      payload === null ||
      (await this.handler?.({
        type: 'alarm',
        upstreamId: notification.id,
        isBacklog: this.isBacklog(notification),
        payload,
      }));
    if (isProcessed) {
      this.dependencies.listener.removePendingNotification(notification.id);
    }
  }

  /** A newly bound service also reports what Android was already showing. */
  private isBacklog({ postedAt }: PostedNotification): boolean {
    const enabledAt = this.enabledAt.value ?? 0;
    // An `enabledAt` in the future means that the phone's clock was set back.
    return (
      postedAt < enabledAt && enabledAt <= this.dependencies.scheduler.getTime()
    );
  }
}
