import type {
  AppMapNote,
  AppMarker,
  DeviceType,
  Position,
} from '@breachbell/companion';

const DAY_MS = 24 * 3_600_000;

/** A position, or the centre of a circular path if `orbitRadius` is set. */
export interface Placement extends Position {
  orbitRadius?: number;
}

interface SimulatedMember extends Placement {
  steamId: string;
  name: string;
  isOnline: boolean;
  isAlive: boolean;
}

export interface SimulatedDevice {
  entityId: string;
  type: DeviceType;
  value: boolean;
  itemCount: number;
  capacity: number;
  upkeepExpiresAt: number | null;
}

export interface WorldSettings {
  name: string;
  playerCount: number;
  maxPlayerCount: number;
  /** The first member is the leader. */
  team: SimulatedMember[];
  notes: Partial<AppMapNote>[];
  markers: (Partial<AppMarker> & Placement)[];
}

const DEFAULT_SETTINGS: WorldSettings = {
  name: 'Simulated server',
  playerCount: 0,
  maxPlayerCount: 100,
  team: [],
  notes: [],
  markers: [],
};

/** What exists on one game server. It survives a restart. */
export class GameWorld {
  readonly settings: WorldSettings;
  readonly createdAt = Date.now();
  /** Keyed by Steam ID. */
  readonly playerTokens = new Map<string, number>();
  /** Keyed by entity ID. */
  readonly devices = new Map<string, SimulatedDevice>();
  // Whole days, so that restarting the simulator does not look like a wipe.
  wipeTime = (Math.floor(this.createdAt / DAY_MS) - 2) * DAY_MS;
  isMapHidden = false;

  constructor(settings?: Partial<WorldSettings>) {
    this.settings = { ...DEFAULT_SETTINGS, ...settings };
  }

  addDevice({
    entityId,
    type,
    value = false,
    itemCount = 0,
    capacity = 0,
    upkeepExpiresAt = null,
  }: Pick<SimulatedDevice, 'entityId' | 'type'> &
    Partial<SimulatedDevice>): void {
    this.devices.set(entityId, {
      entityId,
      type,
      value,
      itemCount,
      capacity,
      upkeepExpiresAt,
    });
  }
}
