import { useStores } from '../../hooks/useStores';
import type { HistoryEvent } from '../../types/historyEvent';
import type { Raid } from '../../types/raid';

/** Returns the raid's alarms, newest first. The caller must be an `observer`. */
export function useRaidEvents({ id, serverId }: Raid): HistoryEvent[] {
  return useStores()
    .history.getEvents({ serverId, type: 'raid' })
    .filter(({ raidId }) => raidId === id);
}
