import { AlertSettingsStore } from '../alarms/AlertSettingsStore';
import { AlertStore } from '../alarms/AlertStore';
import { EventReporter } from '../alarms/EventReporter';
import { HistoryStore } from '../alarms/HistoryStore';
import { ConnectionStore } from '../connections/ConnectionStore';
import { DeviceStore } from '../devices/DeviceStore';
import { SwitchStore } from '../devices/SwitchStore';
import { TitleAlarmStore } from '../devices/TitleAlarmStore';
import { MapStore } from '../map/MapStore';
import { MarkerStore } from '../map/MarkerStore';
import { TeamStore } from '../map/TeamStore';
import { PairingStore } from '../servers/PairingStore';
import { PresenceChecker } from '../servers/PresenceChecker';
import { ServerInfoStore } from '../servers/ServerInfoStore';
import { ServerStore } from '../servers/ServerStore';
import { SnoozeMonitor } from '../servers/SnoozeMonitor';
import type { SessionStores } from './createSessionStores';

export type GameStores = ReturnType<typeof createGameStores>;

/** The servers, their devices and live data, and what reports on them. */
export function createGameStores(stores: SessionStores) {
  const {
    services,
    scheduler,
    ui,
    phone,
    storage,
    api,
    backend,
    syncQueue,
    companion,
    companionChannel,
  } = stores;
  const servers = new ServerStore({ storage, syncQueue });
  const devices = new DeviceStore({ storage, scheduler, syncQueue, servers });
  const titleAlarms = new TitleAlarmStore({ storage, syncQueue, servers });
  const alertSettings = new AlertSettingsStore({ storage, services });
  const alerts = new AlertStore({ services, alertSettings });
  const history = new HistoryStore({ storage, servers });
  const eventReporter = new EventReporter({
    scheduler,
    servers,
    history,
    alerts,
  });
  const serverInfo = new ServerInfoStore({
    storage,
    scheduler,
    servers,
    devices,
    eventReporter,
  });
  const connections = new ConnectionStore({
    services,
    api,
    backend,
    syncQueue,
    phone,
    companion,
    companionChannel,
    servers,
    devices,
  });
  const switches = new SwitchStore({ connections, devices, ui });
  const teams = new TeamStore({ storage, scheduler });
  const presence = new PresenceChecker({
    scheduler,
    servers,
    connections,
    teams,
  });
  const snooze = new SnoozeMonitor({ scheduler, servers, presence });
  const maps = new MapStore({ services, storage, servers, connections, teams });
  const markers = new MarkerStore({ storage, scheduler, syncQueue, ui });
  const pairings = new PairingStore({
    ui,
    storage,
    scheduler,
    phone,
    servers,
    devices,
    connections,
    alerts,
    eventReporter,
  });
  return {
    ...stores,
    servers,
    devices,
    titleAlarms,
    alertSettings,
    alerts,
    history,
    eventReporter,
    serverInfo,
    connections,
    switches,
    teams,
    presence,
    snooze,
    maps,
    markers,
    pairings,
  };
}
