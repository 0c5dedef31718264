import { readFileSync } from 'node:fs';
import {
  AppEntityPayload,
  AppInfo,
  AppMap,
  AppMapMarkers,
  AppMarkerType,
  AppTeamInfo,
  AppTime,
  type Position,
} from '@breachbell/companion';
import island from '../fixtures/island.json' with { type: 'json' };
import type { GameWorld, Placement, SimulatedDevice } from './GameWorld';

const UNITS_PER_SECOND = 4;
const DAY_LENGTH_MINUTES = 60;
const INITIAL_HOUR = 16;
const TIME_SINCE_SPAWN_MS = 2 * 3_600_000;
const TIME_SINCE_DEATH_MS = 3 * 60_000;
const WOOD_STACK = { itemId: -151838493, quantity: 1000 };

export const ISLAND_MAP_SIZE = island.mapSize;
export const ISLAND_MAP = AppMap.create({
  ...island,
  jpgImage: readFileSync(new URL('../fixtures/island.jpg', import.meta.url)),
});

export function getUnixSeconds(time: number): number {
  return Math.floor(time / 1000);
}

function getPosition({ x, y, orbitRadius }: Placement): Position {
  if (!orbitRadius) {
    return { x, y };
  }
  const angle = ((Date.now() / 1000) * UNITS_PER_SECOND) / orbitRadius;
  return {
    x: x + orbitRadius * Math.cos(angle),
    y: y + orbitRadius * Math.sin(angle),
  };
}

export function buildInfo({ settings, wipeTime }: GameWorld): AppInfo {
  return AppInfo.create({
    name: settings.name,
    mapSize: ISLAND_MAP_SIZE,
    wipeTime: getUnixSeconds(wipeTime),
    players: settings.playerCount,
    maxPlayers: settings.maxPlayerCount,
    mapImageUrl: '',
  });
}

export function buildTime({ createdAt }: GameWorld): AppTime {
  const elapsedDays = (Date.now() - createdAt) / (DAY_LENGTH_MINUTES * 60_000);
  return AppTime.create({
    dayLengthMinutes: DAY_LENGTH_MINUTES,
    sunrise: 7.5,
    sunset: 19.75,
    time: (INITIAL_HOUR + elapsedDays * 24) % 24,
  });
}

export function buildTeamInfo(world: GameWorld, steamId: string): AppTeamInfo {
  const { team, notes } = world.settings;
  const leaderSteamId = team[0]?.steamId;
  const deathTime = getUnixSeconds(world.createdAt - TIME_SINCE_DEATH_MS);
  return AppTeamInfo.create({
    leaderSteamId,
    members: team.map((member) => ({
      ...member,
      ...getPosition(member),
      spawnTime: getUnixSeconds(world.createdAt - TIME_SINCE_SPAWN_MS),
      deathTime: member.isAlive ? 0 : deathTime,
    })),
    mapNotes: steamId === leaderSteamId ? notes : [],
    leaderMapNotes: steamId === leaderSteamId ? [] : notes,
  });
}

export function buildMapMarkers({ settings }: GameWorld): AppMapMarkers {
  const playerMarkers = settings.team
    .filter(({ isOnline, isAlive }) => isOnline && isAlive)
    .map((member) => ({ ...member, type: AppMarkerType.PLAYER }));
  return AppMapMarkers.create({
    markers: [...playerMarkers, ...settings.markers].map((marker, index) => ({
      ...marker,
      ...getPosition(marker),
      id: index + 1,
    })),
  });
}

export function buildEntityPayload(device: SimulatedDevice): AppEntityPayload {
  const upkeepExpiresAt = device.upkeepExpiresAt ?? 0;
  const hasProtection = upkeepExpiresAt > Date.now();
  return AppEntityPayload.create({
    value: device.value,
    items: Array.from({ length: device.itemCount }, () => WOOD_STACK),
    capacity: device.capacity,
    hasProtection,
    protectionExpiry: hasProtection ? getUnixSeconds(upkeepExpiresAt) : 0,
  });
}
