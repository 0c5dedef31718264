import { isStaleAlarm } from '@breachbell/domain';
import { action, makeObservable } from 'mobx';
import { z } from 'zod';
import { MAX_PROCESSED_MESSAGE_IDS } from '../../services/push/PushChannel';
import type { AlarmProcessor } from './AlarmProcessor';
import type { AlertStore } from './AlertStore';
import type { RecordStorage } from '../../services/storage/RecordStorage';
import type { Alarm, PushMessage } from '../../types/messages';
import type { PairingStore } from '../servers/PairingStore';
import type { Scheduler } from '@breachbell/companion';

const messageIdsSchema = z.array(z.string());

interface Dependencies {
  storage: RecordStorage;
  scheduler: Scheduler;
  alarmProcessor: AlarmProcessor;
  alerts: AlertStore;
  pairings: PairingStore;
}

/** Processes each push message once, whichever channel repeats it. */
export class MessageReceiver {
  // Separate lists, so that backend traffic cannot evict the ID of an entry
  // that the notification history still contains.
  private readonly historyMessageIds;
  private readonly backendMessageIds;

  constructor(private readonly dependencies: Dependencies) {
    const { storage } = dependencies;
    this.historyMessageIds = storage.openRecord(
      'historyMessageIds',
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
    const processedIds =
      message.payload.origin === 'companionHistory'
        ? this.historyMessageIds
        : this.backendMessageIds;
    if (!processedIds.value.includes(message.upstreamId)) {
      this.processMessage(message);
      processedIds.update((ids) =>
        [...ids, message.upstreamId].slice(-MAX_PROCESSED_MESSAGE_IDS),
      );
    }
    return this.dependencies.storage.flush();
  }

  private processMessage({ type, payload, isBacklog }: PushMessage): void {
    const { alarmProcessor, pairings } = this.dependencies;
    switch (type) {
      case 'alarm':
        return alarmProcessor.processAlarm(payload, { isBacklog });
      case 'resentAlarm':
        return alarmProcessor.processResend(payload);
      case 'testAlarm':
        return this.processTestAlarm(payload);
      case 'pairing':
        return pairings.processRequest(payload, { isBacklog });
    }
  }

  private processTestAlarm({ title, message, occurredAt }: Alarm): void {
    const { alerts, scheduler } = this.dependencies;
    if (!isStaleAlarm(occurredAt, scheduler.getTime())) {
      alerts.showTestAlert(title, message);
    }
  }
}
