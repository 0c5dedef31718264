import { v4 as createUuid } from 'uuid';
import type { Device } from '../../types/device';
import type { HistoryEvent } from '../../types/historyEvent';
import type { Alarm } from '../../types/messages';

const DEFAULT_MESSAGE = 'Your alarm went off';

export function createHistoryEvent(
  alarm: Alarm,
  serverId: string,
  device: Device | undefined,
  receivedAt: number,
): HistoryEvent {
  const isLive = alarm.kind === 'live';
  return {
    id: createUuid(),
    type: 'raid',
    serverId,
    deviceId: device?.id ?? null,
    deviceName: device?.name ?? null,
    senderName: alarm.senderName,
    raidId: null,
    title: isLive && device ? device.name : alarm.title,
    message: alarm.message || DEFAULT_MESSAGE,
    occurredAt: alarm.occurredAt,
    receivedAt,
    source: isLive ? 'live' : 'push',
    read: false,
  };
}
