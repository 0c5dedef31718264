import { getAlarmPriority } from '@breachbell/domain';
import type { Device } from '../../types/device';
import type { MessageReceiver } from '../alarms/MessageReceiver';
import type { RaidStore } from '../alarms/RaidStore';
import type { PresenceChecker } from '../servers/PresenceChecker';
import type { ServerStore } from '../servers/ServerStore';
import type { Scheduler } from '@breachbell/companion';

interface Dependencies {
  scheduler: Scheduler;
  servers: ServerStore;
  raids: RaidStore;
  presence: PresenceChecker;
  messageReceiver: MessageReceiver;
}

/**
 * Raises an alarm for a "Wakes me" alarm that raiders have destroyed. The game
 * session reports no device as missing because of a restart or a wipe.
 */
export class DestructionDetector {
  constructor(private readonly dependencies: Dependencies) {}

  /** `device` is the state before it went missing. Resolves to whether raised. */
  async raiseIfDestroyed(device: Device): Promise<boolean> {
    const { scheduler, servers, raids, presence, messageReceiver } =
      this.dependencies;
    const { serverId, entityId, name } = device;
    const server = servers.findServer(serverId);
    const occurredAt = scheduler.getTime();
    if (
      !server ||
      device.type !== 'alarm' ||
      // It was never found, so its pairing is outdated.
      device.availability === null ||
      getAlarmPriority([device], occurredAt) !== 'high'
    ) {
      return false;
    }
    const isDuringRaid = raids.findRaidForAlarm(serverId, occurredAt);
    // A teammate who is in the game may have picked it up.
    if (!isDuringRaid && (await presence.isAnyoneOnline(serverId))) {
      return false;
    }
    await messageReceiver.receiveMessage({
      type: 'alarm',
      upstreamId: null,
      isBacklog: false,
      payload: {
        origin: 'deviceMonitor',
        kind: 'destroyed',
        gameServer: server,
        entityId,
        title: 'Destroyed',
        message: `${name} is gone from your base`,
        occurredAt,
        senderName: null,
      },
    });
    return true;
  }
}
