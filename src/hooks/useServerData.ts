import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useStores } from './useStores';
import type { PollingTopic } from '@breachbell/companion';

/** Polls `topics` while the screen is focused. Pass a constant array. */
export function usePolling(serverId: string, topics: readonly PollingTopic[]) {
  const { connections } = useStores();
  useFocusEffect(
    useCallback(
      () => connections.subscribeToTopics(serverId, topics),
      [connections, serverId, topics],
    ),
  );
}

/** Loads a server's cached map, team and markers. Returns whether it is done. */
export function useCachedServerData(serverId: string): boolean {
  const { maps, teams, markers, squadMarkers } = useStores();
  const [isLoaded, setIsLoaded] = useState(false);
  useEffect(() => {
    void Promise.allSettled([
      maps.loadCachedMap(serverId),
      maps.loadGameMarkers(serverId),
      teams.loadTeam(serverId),
      markers.loadMarkers(serverId),
      squadMarkers.loadMarkers(),
    ]).then(() => setIsLoaded(true));
  }, [maps, teams, markers, squadMarkers, serverId]);
  return isLoaded;
}
