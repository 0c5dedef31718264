import { isStaleAlarm } from '@breachbell/domain';
import { v4 as createUuid } from 'uuid';
import { isDevice } from '../../types/device';
import type { AttributedAlarm } from './AlarmAttributor';
import type { SyncQueue } from '../../services/sync/SyncQueue';
import type { MessageOrigin } from '../../types/messages';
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
}

/** Offers "Wakes me" alarms to the backend, which decides on sharing. */
export class AlarmUploader {
  constructor(private readonly dependencies: Dependencies) {}

  uploadAlarm(alarm: AttributedAlarm): void {
    const { scheduler, syncQueue, servers, squad } = this.dependencies;
    const { server, source } = alarm;
    if (
      !alarm.isShareable ||
      !UPLOADED_ORIGINS.includes(alarm.origin) ||
      !squad.squad ||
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
}
