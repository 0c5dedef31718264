import { formatCount, shortenName } from '../../utils/formatText';
import type { EventType, HistoryEvent } from '../../types/historyEvent';

const EVENT_TILES = {
  raid: { icon: 'flame-outline', tone: 'danger' },
  device: { icon: 'cube-outline', tone: 'warning' },
  pairing: { icon: 'link-outline', tone: 'success' },
  connection: { icon: 'cloud-offline-outline', tone: 'neutral' },
} as const;

const SILENT_ALARM_TILE = { icon: 'notifications-off-outline' } as const;

export function getEventTile({ type, raidId }: HistoryEvent) {
  return type === 'raid' && raidId === null
    ? SILENT_ALARM_TILE
    : EVENT_TILES[type];
}

/** Says which events "Clear all" deletes under a filter. */
export function describeClearing(
  eventCount: number,
  type: EventType | null,
  serverName: string | undefined,
): string {
  const events = formatCount(eventCount, type ? `${type} event` : 'event');
  const source = serverName ? shortenName(serverName) : 'all servers';
  const isFiltered = type !== null || serverName !== undefined;
  return isFiltered
    ? `This deletes what is shown: ${events} from ${source}. Other events stay. It can't be undone.`
    : `This deletes ${events} from ${source}. It can't be undone.`;
}
