import {
  AppMapNoteType,
  AppMarkerType,
  type DeviceType,
} from '@breachbell/companion';
import type { WorldSettings } from './game/GameWorld';

export interface TestPlayer {
  steamId: string;
  name: string;
}

export interface DeviceDefinition {
  key: string;
  entityId: string;
  type: DeviceType;
  /** For an alarm, also the title of its notification. */
  name: string;
  message?: string;
  value?: boolean;
  itemCount?: number;
  capacity?: number;
  upkeepHours?: number;
}

export interface ServerDefinition {
  key: string;
  gameServerId: string;
  hasAddress: boolean;
  world: Omit<WorldSettings, 'followsRealTime'>;
  devices: DeviceDefinition[];
}

export const DEFAULT_PLAYER = { steamId: '76561198000000042', name: 'Rook' };
const MOSS = { steamId: '76561198000000043', name: 'Moss' };
const KESTREL = { steamId: '76561198000000044', name: 'Kestrel' };
const BRAMBLE = { steamId: '76561198000000045', name: 'Bramble' };
const TIN_CAN = { steamId: '76561198000000046', name: 'Tin Can' };

export const TEST_PLAYERS: TestPlayer[] = [
  DEFAULT_PLAYER,
  MOSS,
  KESTREL,
  BRAMBLE,
  TIN_CAN,
];

const ONLINE = { isOnline: true, isAlive: true };
const DEAD = { isOnline: true, isAlive: false };
const OFFLINE = { isOnline: false, isAlive: true };

export const SERVER_DEFINITIONS: ServerDefinition[] = [
  {
    key: 'ironwood',
    gameServerId: '3f2b8c1e-5a47-4d09-9b6e-7c0d1e2f3a4b',
    hasAddress: true,
    world: {
      name: 'Ironwood EU Main',
      playerCount: 250,
      maxPlayerCount: 250,
      // A count of 0 is omitted on the wire, and rustplus.js requires the field.
      queuedPlayerCount: 12,
      team: [
        { ...DEFAULT_PLAYER, ...ONLINE, x: 1725, y: 2475, orbitRadius: 50 },
        { ...MOSS, ...ONLINE, x: 2325, y: 2025, orbitRadius: 65 },
        { ...KESTREL, ...DEAD, x: 1910, y: 1230 },
        { ...BRAMBLE, ...OFFLINE, x: 2060, y: 2130 },
        { ...TIN_CAN, ...OFFLINE, x: 2020, y: 2170 },
      ],
      notes: [
        { type: AppMapNoteType.DEATH, x: 1310, y: 1720, label: '' },
        {
          type: AppMapNoteType.NOTE,
          x: 2650,
          y: 2950,
          icon: 10,
          colourIndex: 2,
          label: 'Sulfur nodes',
        },
      ],
      markers: [
        {
          type: AppMarkerType.VENDING_MACHINE,
          x: 1400,
          y: 2580,
          name: 'Ammo for scrap',
        },
        {
          type: AppMarkerType.VENDING_MACHINE,
          x: 1440,
          y: 2550,
          name: 'Tea shop',
        },
        { type: AppMarkerType.EXPLOSION, x: 520, y: 2340 },
        { type: AppMarkerType.CRATE, x: 2640, y: 1440 },
        { type: AppMarkerType.GENERIC_RADIUS, x: 3050, y: 1900, name: 'Arena' },
        { type: AppMarkerType.CH47, x: 1100, y: 1300, orbitRadius: 400 },
        {
          type: AppMarkerType.PATROL_HELICOPTER,
          x: 2700,
          y: 900,
          orbitRadius: 300,
        },
        {
          type: AppMarkerType.TRAVELLING_VENDOR,
          x: 1875,
          y: 1875,
          orbitRadius: 1150,
        },
        { type: AppMarkerType.CARGO_SHIP, x: 1875, y: 1875, orbitRadius: 2550 },
      ],
    },
    devices: [
      {
        key: 'core-seismic',
        entityId: '5000000001',
        type: 'alarm',
        name: 'Core seismic',
        message: 'Explosion at the core',
      },
      {
        key: 'gate-sensor',
        entityId: '5000000002',
        type: 'alarm',
        name: 'Gate sensor',
        message: 'Someone is at the gate',
      },
      {
        key: 'roof-turrets',
        entityId: '5000000003',
        type: 'switch',
        name: 'Roof turrets',
        value: true,
      },
      {
        key: 'compound-lights',
        entityId: '5000000004',
        type: 'switch',
        name: 'Compound lights',
      },
      {
        key: 'tool-cupboard',
        entityId: '5000000005',
        type: 'storage',
        name: 'Main tool cupboard',
        itemCount: 14,
        capacity: 29,
        upkeepHours: 30.5,
      },
    ],
  },
  {
    key: 'saltflats',
    gameServerId: '9d41c7aa-02be-4f6c-8a35-e1b7f09c5d28',
    hasAddress: false,
    world: {
      name: 'Saltflats 2x Duo',
      playerCount: 62,
      maxPlayerCount: 100,
      queuedPlayerCount: 0,
      team: [
        { ...DEFAULT_PLAYER, ...ONLINE, x: 2625, y: 825, orbitRadius: 50 },
        { ...MOSS, ...OFFLINE, x: 2470, y: 690 },
      ],
      notes: [],
      markers: [],
    },
    devices: [
      {
        key: 'front-door',
        entityId: '116501',
        type: 'alarm',
        name: 'Front door',
        message: 'Your base is under attack!',
      },
      {
        key: 'loot-room',
        entityId: '116502',
        type: 'alarm',
        name: 'Loot room',
        message: 'Movement in the loot room',
      },
      { key: 'furnaces', entityId: '116503', type: 'switch', name: 'Furnaces' },
      {
        key: 'tool-cupboard',
        entityId: '116504',
        type: 'storage',
        name: 'Tool cupboard',
        itemCount: 6,
        capacity: 29,
        upkeepHours: 52.5,
      },
    ],
  },
];
