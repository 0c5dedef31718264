import { isStaleAlarm } from '@breachbell/domain';
import { v4 as createUuid } from 'uuid';
import { isDevice } from '../../types/device';
import type { SyncQueue } from '../../services/sync/SyncQueue';
import type { AttributedAlarm } from '../../types/attributedAlarm';
import type { MessageOrigin } from '../../types/messages';
import type { AlarmTestStore } from '../alarmTest/AlarmTestStore';
import type { ForwardingStore } from '../forwarding/ForwardingStore';
import type { ServerStore } from '../servers/ServerStore';
import type { SquadStore } from '../squad/SquadStore';
import type { Scheduler } from '@breachbell/companion';

/** The backend has the alarms of the other origins already. */
const UPLOADED_ORIGINS: MessageOrigin[] = [
  'companionSocket',
  'companionHistory',
  'notificationListener',
  'deviceMonitor',
];

interface Dependencies {
  scheduler: Scheduler;
  syncQueue: SyncQueue;
  servers: ServerStore;
  squad: SquadStore;
  forwarding: ForwardingStore;
  alarmTest: AlarmTestStore;
}

/** Offers "Wakes me" alarms to the backend, which shares and forwards them. */
export class AlarmUploader {
  constructor(private readonly dependencies: Dependencies) {}

  uploadAlarm(alarm: AttributedAlarm): void {
    const { scheduler, syncQueue, servers, squad, forwarding } =
      this.dependencies;
    const { server, source } = alarm;
    if (
      !alarm.isShareable ||
      !this.needsUpload(alarm) ||
      !(squad.squad || forwarding.isEnabled) ||
      !servers.findServer(server.id) ||
      isStaleAlarm(alarm.occurredAt, scheduler.getTime())
    ) {
      return;
    }
    syncQueue.enqueue({
      type: 'uploadAlarm',
      serverId: server.id,
      alarm: {
        ...alarm,
        id: createUuid(),
        entityId: source && isDevice(source) ? source.entityId : alarm.entityId,
        alertPriority: 'high',
      },
    });
  }

  // The backend withholds what it takes for the first trip of a test, which it
  // can misjudge after an outage. It drops the upload of an alarm that it shared.
  private needsUpload({
    origin,
    server,
    occurredAt,
  }: AttributedAlarm): boolean {
    const { lease } = this.dependencies.alarmTest;
    return (
      UPLOADED_ORIGINS.includes(origin) ||
      (origin !== 'squad' && lease.coversAlarm(server.id, occurredAt))
    );
  }
}
