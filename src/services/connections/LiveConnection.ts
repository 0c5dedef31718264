import type { Device } from '../../types/device';
import type {
  ConnectionStatus,
  DeviceState,
  GameMap,
  GameMarker,
  LastSeenTimes,
  LiveAlarm,
  PollingTopic,
  ServerInfo,
  Team,
} from '@breachbell/companion';

export interface GameDataListener {
  onInfo(info: ServerInfo): void;
  onTeam(team: Team, lastSeenTimes: LastSeenTimes): void;
  onMarkers(markers: GameMarker[]): void;
  onDevice(state: DeviceState): void;
  /** Alarms of a backend-held connection arrive through its push channel. */
  onAlarm(alarm: LiveAlarm): void;
}

export interface LiveConnectionListener extends GameDataListener {
  onStatus(status: ConnectionStatus): void;
}

/** A connection to one game server, held by the backend or by the phone. */
export interface LiveConnection {
  start(): void;
  /** Stops the events. A backend-held connection continues without the app. */
  close(): void;
  /** Ends the connection, wherever it is held. */
  disconnect(): void;
  /** Replaces a socket on the phone, which a network change may have broken. */
  reconnect?(): void;
  /** While `false`, a live socket on the phone is kept, but none is opened. */
  setCanOpenSocket?(canOpenSocket: boolean): void;
  setDevices(devices: readonly Device[]): void;
  setPollingTopics(topics: PollingTopic[]): void;
  getMap(): Promise<GameMap>;
  /** Sends one request, also while the app is in the background. */
  getTeam(): Promise<Team>;
  setSwitchValue(entityId: string, value: boolean): Promise<void>;
}
