import { ISLAND, ROTATED_ISLAND } from './maps';
import type {
  AppMapNote,
  AppMarker,
  DeviceType,
  Position,
} from '@breachbell/companion';

const DAY_MS = 24 * 3_600_000;
const INITIAL_SPAWN_AGE_MS = 2 * 3_600_000;
const INITIAL_DEATH_AGE_MS = 3 * 60_000;

/** A position, or the centre of a circular path if `orbitRadius` is set. */
export interface Placement extends Position {
  orbitRadius?: number;
}

interface MemberDefinition extends Placement {
  steamId: string;
  name: string;
  isOnline: boolean;
  isAlive: boolean;
}

interface SimulatedMember extends MemberDefinition {
  spawnedAt: number;
  /** `null` for a member who has not died. */
  diedAt: number | null;
}

export type MemberChanges = Partial<Omit<MemberDefinition, 'steamId'>>;

export interface SimulatedDevice {
  entityId: string;
  type: DeviceType;
  value: boolean;
  itemCount: number;
  capacity: number;
  upkeepExpiresAt: number | null;
  /** The game's answer to every request for the device, such as `access_denied`. */
  errorCode: string | null;
}

export interface WorldSettings {
  name: string;
  playerCount: number;
  maxPlayerCount: number;
  queuedPlayerCount: number;
  /** The first member is the leader. */
  team: MemberDefinition[];
  notes: Partial<AppMapNote>[];
  markers: (Partial<AppMarker> & Placement)[];
  /** If `false`, markers and the time of day move only through `advanceTime`. */
  followsRealTime: boolean;
}

const DEFAULT_SETTINGS: WorldSettings = {
  name: 'Simulated server',
  playerCount: 0,
  maxPlayerCount: 100,
  queuedPlayerCount: 0,
  team: [],
  notes: [],
  markers: [],
  followsRealTime: false,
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
  map = ISLAND;
  isMapHidden = false;
  readonly team: SimulatedMember[];
  private advancedMs = 0;

  constructor(settings?: Partial<WorldSettings>) {
    this.settings = { ...DEFAULT_SETTINGS, ...settings };
    this.team = this.settings.team.map((member) => ({
      ...member,
      spawnedAt: this.createdAt - INITIAL_SPAWN_AGE_MS,
      diedAt: member.isAlive ? null : this.createdAt - INITIAL_DEATH_AGE_MS,
    }));
  }

  /** The time that determines the markers' positions and the time of day. */
  get elapsedMs(): number {
    const realMs = this.settings.followsRealTime
      ? Date.now() - this.createdAt
      : 0;
    return realMs + this.advancedMs;
  }

  advanceTime(durationMs: number): void {
    this.advancedMs += durationMs;
  }

  /** Alternates between two maps. */
  replaceMap(): void {
    this.map = this.map === ISLAND ? ROTATED_ISLAND : ISLAND;
  }

  findMember(steamId: string): SimulatedMember | undefined {
    return this.team.find((member) => member.steamId === steamId);
  }

  updateMember(steamId: string, changes: MemberChanges): void {
    const member = this.findMember(steamId);
    if (!member) {
      throw new RangeError(`steamId must be in the team, received ${steamId}`);
    }
    if (changes.isAlive === !member.isAlive) {
      member[changes.isAlive ? 'spawnedAt' : 'diedAt'] = Date.now();
    }
    Object.assign(member, changes);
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
      errorCode: null,
    });
  }
}
