import { ForwardingStore } from '../forwarding/ForwardingStore';
import { SquadMarkerStore } from '../map/SquadMarkerStore';
import { AlarmSourceMonitor } from '../squad/AlarmSourceMonitor';
import { SquadRaidStore } from '../squad/SquadRaidStore';
import { SquadStatusStore } from '../squad/SquadStatusStore';
import { SquadStore } from '../squad/SquadStore';
import type { GameStores } from './createGameStores';

export type SquadStores = ReturnType<typeof createSquadStores>;

/** What the player shares, with the squad or a forwarding address. */
export function createSquadStores(stores: GameStores) {
  const { scheduler, storage, api, backend, session, servers, alerts } = stores;
  const squad = new SquadStore({
    storage,
    scheduler,
    api,
    backend,
    session,
    servers,
  });
  const squadMarkers = new SquadMarkerStore({
    storage,
    scheduler,
    api,
    backend,
    squad,
  });
  const squadStatus = new SquadStatusStore({
    scheduler,
    api,
    backend,
    session,
    squad,
  });
  const squadRaids = new SquadRaidStore({
    scheduler,
    api,
    backend,
    servers,
    squad,
  });
  const alarmSourceMonitor = new AlarmSourceMonitor({
    storage,
    scheduler,
    backend,
    servers,
    alerts,
    squad,
    squadStatus,
  });
  const forwarding = new ForwardingStore({ storage, api, backend });
  return {
    ...stores,
    squad,
    squadMarkers,
    squadStatus,
    squadRaids,
    alarmSourceMonitor,
    forwarding,
  };
}
