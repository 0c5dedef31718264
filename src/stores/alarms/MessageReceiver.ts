import { isStaleAlarm } from '@breachbell/domain';
import { action, makeObservable } from 'mobx';
import { z } from 'zod';
import { MAX_PROCESSED_MESSAGE_IDS } from '../../services/push/PushChannel';
import { SECOND_MS } from '../../utils/durations';
import type { AlarmProcessor } from './AlarmProcessor';
import type { ResendProcessor } from './ResendProcessor';
import type { WebhookTestAlerter } from './WebhookTestAlerter';
import type { AppServices } from '../../services/platform/AppServices';
import type { RecordStorage } from '../../services/storage/RecordStorage';
import type { Alarm, PushMessage } from '../../types/messages';
import type { NotificationListenerStore } from '../listener/NotificationListenerStore';
import type { DeliveryLog } from '../readiness/DeliveryLog';
import type { PairingStore } from '../servers/PairingStore';
import type { DrillStore } from '../squad/DrillStore';

/** Covers a held push, the notification, the write and the acknowledgement. */
const WAKE_LOCK_TIMEOUT_MS = 15 * SECOND_MS;

const messageIdsSchema = z.array(z.string());

interface Dependencies {
  storage: RecordStorage;
  services: Pick<AppServices, 'scheduler' | 'backgroundService'>;
  alarmProcessor: AlarmProcessor;
  resendProcessor: ResendProcessor;
  webhookTestAlerter: WebhookTestAlerter;
  pairings: PairingStore;
  deliveries: DeliveryLog;
  drills: DrillStore;
  notificationListener: NotificationListenerStore;
}

/** The one entry point of alarms and pairings. It drops a repeated message. */
export class MessageReceiver {
  // Separate lists, so that backend traffic cannot evict the ID of an entry
  // that the notification history or Android's shade still contains.
  private readonly historyMessageIds;
  private readonly listenerMessageIds;
  private readonly backendMessageIds;

  constructor(private readonly dependencies: Dependencies) {
    const { storage } = dependencies;
    this.historyMessageIds = storage.openRecord(
      'historyMessageIds',
      messageIdsSchema,
      [],
    );
    this.listenerMessageIds = storage.openRecord(
      'listenerMessageIds',
      messageIdsSchema,
      [],
    );
    this.backendMessageIds = storage.openRecord(
      'backendMessageIds',
      messageIdsSchema,
      [],
    );
    makeObservable(this, { receiveMessage: action });
  }

  /** Resolves to whether the message's effects are stored. */
  receiveMessage(message: PushMessage): Promise<boolean> {
    const { backgroundService } = this.dependencies.services;
    const { upstreamId, payload } = message;
    const processedIds = this.getProcessedIds(payload.origin);
    if (upstreamId === null || !processedIds.value.includes(upstreamId)) {
      backgroundService?.acquireWakeLock(WAKE_LOCK_TIMEOUT_MS);
      this.processMessage(message);
      if (upstreamId !== null) {
        processedIds.update((ids) =>
          [...ids, upstreamId].slice(-MAX_PROCESSED_MESSAGE_IDS),
        );
      }
    }
    return this.dependencies.storage.flush();
  }

  private getProcessedIds(origin: Alarm['origin']) {
    switch (origin) {
      case 'companionHistory':
        return this.historyMessageIds;
      case 'notificationListener':
        return this.listenerMessageIds;
      default:
        return this.backendMessageIds;
    }
  }

  private processMessage({ type, payload, isBacklog }: PushMessage): void {
    const { alarmProcessor, resendProcessor, pairings, notificationListener } =
      this.dependencies;
    switch (type) {
      case 'alarm':
        return alarmProcessor.processAlarm(
          payload.origin === 'notificationListener'
            ? notificationListener.acceptAlarm(payload)
            : payload,
          { isBacklog },
        );
      case 'resentAlarm':
        return resendProcessor.processResend(payload);
      case 'testAlarm':
        return this.processTestAlarm(payload);
      case 'pairing':
        return pairings.processRequest(payload, { isBacklog });
    }
  }

  private processTestAlarm(alarm: Alarm): void {
    const { webhookTestAlerter, deliveries, drills, services } =
      this.dependencies;
    if (alarm.origin === 'squad') {
      deliveries.recordDrill(alarm.occurredAt);
    }
    if (isStaleAlarm(alarm.occurredAt, services.scheduler.getTime())) {
      return;
    }
    if (alarm.raidId) {
      drills.receiveDrill(alarm.raidId, alarm);
    } else {
      webhookTestAlerter.alertForTest(alarm);
    }
  }
}
