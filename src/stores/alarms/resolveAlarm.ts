import { findCandidateDevices, getAlarmPriority } from '@breachbell/domain';
import { createHistoryEvent } from '../../services/alerts/createHistoryEvent';
import { getOnlyItem } from '../../utils/collections';
import type { ReceivedAlarm } from '../../services/alerts/alarmLog';
import type { Device } from '../../types/device';
import type { HistoryEvent } from '../../types/historyEvent';
import type { Alarm } from '../../types/messages';
import type { KnownServer } from '../../types/server';
import type { DeviceStore } from '../devices/DeviceStore';
import type { ServerStore } from '../servers/ServerStore';
import type { Scheduler } from '@breachbell/companion';

export interface ResolvedAlarm extends Alarm, ReceivedAlarm {
  server: KnownServer;
  serverAlarmDevices: Device[];
  /** The event that it becomes, unless it is a duplicate or merges. */
  event: HistoryEvent;
}

interface Dependencies {
  scheduler: Scheduler;
  servers: ServerStore;
  devices: DeviceStore;
}

/** Assigns `alarm` to a server and a device, which determine its priority. */
export function resolveAlarm(
  { scheduler, servers, devices }: Dependencies,
  alarm: Alarm,
  { isBacklog = false } = {},
): ResolvedAlarm {
  const server = servers.resolveAlarmServer(alarm.gameServer);
  const serverAlarmDevices = devices.getActiveAlarms(server.id);
  // A teammate's push may come from a device that this player never paired,
  // so like a plugin alarm it has only the candidates that match its title.
  const isSquadPush = alarm.origin === 'squad' && alarm.kind !== 'live';
  const candidates = findCandidateDevices(
    isSquadPush ? { ...alarm, kind: 'plugin' } : alarm,
    serverAlarmDevices,
  );
  const device = getOnlyItem(candidates);
  const event = createHistoryEvent(
    alarm,
    server.id,
    device,
    scheduler.getTime(),
  );
  return {
    ...alarm,
    serverId: server.id,
    server,
    serverAlarmDevices,
    event: { ...event, read: isBacklog },
    priority:
      server.alarmsEnabled && !isBacklog
        ? getAlarmPriority(candidates, alarm.occurredAt)
        : 'muted',
  };
}
