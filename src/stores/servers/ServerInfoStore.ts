import { isSameWipe, serverInfoSchema } from '@breachbell/companion';
import { makeAutoObservable } from 'mobx';
import { z } from 'zod';
import { measureClockRate } from './gameClock';
import type { ServerStore } from './ServerStore';
import type { RecordStorage } from '../../services/storage/RecordStorage';
import type { Server } from '../../types/server';
import type { EventReporter } from '../alarms/EventReporter';
import type { DeviceStore } from '../devices/DeviceStore';
import type { Scheduler, ServerInfo } from '@breachbell/companion';

const snapshotSchema = serverInfoSchema.extend({
  serverId: z.string(),
  gameHoursPerMinute: z.number().nullable().default(null),
  updatedAt: z.number(),
});

type ServerInfoSnapshot = z.infer<typeof snapshotSchema>;

interface Dependencies {
  storage: RecordStorage;
  scheduler: Scheduler;
  servers: ServerStore;
  devices: DeviceStore;
  eventReporter: EventReporter;
}

/** The last `getInfo` result of each server. Detects wipes. */
export class ServerInfoStore {
  private readonly record;

  constructor(private readonly dependencies: Dependencies) {
    this.record = dependencies.storage.openRecord(
      'serverInfo',
      z.array(snapshotSchema),
      [],
    );
    makeAutoObservable(this);
  }

  findInfo(serverId: string): ServerInfoSnapshot | undefined {
    return this.record.value.find((info) => info.serverId === serverId);
  }

  applyInfo(server: Server, info: ServerInfo): void {
    const { servers, devices, scheduler } = this.dependencies;
    const previousInfo = this.findInfo(server.id);
    const snapshot = {
      ...info,
      gameHoursPerMinute: measureClockRate(previousInfo, info.gameTime),
      serverId: server.id,
      updatedAt: scheduler.getTime(),
    };
    this.removeInfo(server.id);
    this.record.update((snapshots) => [...snapshots, snapshot]);

    const { mapSize } = info;
    // The first reported time stays, because maps and markers refer to it.
    const wipeTime =
      server.wipeTime !== null &&
      isSameWipe(previousInfo?.wipeTime ?? server.wipeTime, info.wipeTime)
        ? server.wipeTime
        : info.wipeTime;
    const name = info.name || server.name;
    if (
      name !== server.name ||
      mapSize !== server.mapSize ||
      wipeTime !== server.wipeTime
    ) {
      servers.updateAndUploadServer(server.id, { name, mapSize, wipeTime });
    }
    // Before the first `getInfo`, only a device from an older wipe reveals one.
    const isWiped =
      server.wipeTime === null
        ? devices.getWipedDevices(server.id).length > 0
        : wipeTime !== server.wipeTime;
    if (isWiped) {
      this.handleWipe(server);
    }
  }

  removeInfo(serverId: string): void {
    this.record.update((snapshots) =>
      snapshots.filter((info) => info.serverId !== serverId),
    );
  }

  private handleWipe(server: Server): void {
    const { servers, devices, eventReporter } = this.dependencies;
    servers.updateAndUploadServer(server.id, { hasWipeNotice: true });
    devices.deleteWipedDevicesFromBackend(server.id);
    const hasAlarm = devices.getActiveAlarms(server.id).length > 0;
    eventReporter.reportEvent({
      type: 'device',
      serverId: server.id,
      title: 'Server wiped',
      message: hasAlarm
        ? 'Devices from the last wipe are gone'
        : 'No alarm is paired for this wipe',
    });
  }
}
