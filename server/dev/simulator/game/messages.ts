import {
  AppEntityPayload,
  AppInfo,
  AppMapMarkers,
  AppMarkerType,
  AppTeamInfo,
  AppTime,
  type Position,
} from '@breachbell/companion';
import type { GameWorld, Placement, SimulatedDevice } from './GameWorld';

const UNITS_PER_SECOND = 4;
/** At this angle, in radians, no moving marker is near another marker. */
const INITIAL_ORBIT_ANGLE = 5;
const DAY_LENGTH_MINUTES = 60;
const INITIAL_HOUR = 16;
const WOOD_STACK = { itemId: -151838493, quantity: 1000 };

export function getUnixSeconds(time: number): number {
  return Math.floor(time / 1000);
}

function getPosition(
  { x, y, orbitRadius }: Placement,
  { elapsedMs }: GameWorld,
): Position {
  if (!orbitRadius) {
    return { x, y };
  }
  const angle =
    INITIAL_ORBIT_ANGLE + ((elapsedMs / 1000) * UNITS_PER_SECOND) / orbitRadius;
  return {
    x: x + orbitRadius * Math.cos(angle),
    y: y + orbitRadius * Math.sin(angle),
  };
}

export function buildInfo({ settings, map, wipeTime }: GameWorld): AppInfo {
  return AppInfo.create({
    name: settings.name,
    headerImage: '',
    url: '',
    map: 'Procedural Map',
    mapSize: map.mapSize,
    wipeTime: getUnixSeconds(wipeTime),
    players: settings.playerCount,
    maxPlayers: settings.maxPlayerCount,
    queuedPlayers: settings.queuedPlayerCount,
    mapImageUrl: '',
  });
}

export function buildTime({ elapsedMs }: GameWorld): AppTime {
  const elapsedDays = elapsedMs / (DAY_LENGTH_MINUTES * 60_000);
  return AppTime.create({
    dayLengthMinutes: DAY_LENGTH_MINUTES,
    timeScale: 1,
    sunrise: 7.5,
    sunset: 19.75,
    time: (INITIAL_HOUR + elapsedDays * 24) % 24,
  });
}

export function buildTeamInfo(world: GameWorld, steamId: string): AppTeamInfo {
  const { team } = world;
  const { notes } = world.settings;
  const leaderSteamId = team[0]?.steamId;
  return AppTeamInfo.create({
    leaderSteamId,
    members: team.map((member) => ({
      ...member,
      ...getPosition(member, world),
      spawnTime: getUnixSeconds(member.spawnedAt),
      deathTime: getUnixSeconds(member.diedAt ?? 0),
    })),
    mapNotes: steamId === leaderSteamId ? notes : [],
    leaderMapNotes: steamId === leaderSteamId ? [] : notes,
  });
}

export function buildMapMarkers(world: GameWorld): AppMapMarkers {
  const playerMarkers = world.team
    .filter(({ isOnline, isAlive }) => isOnline && isAlive)
    .map((member) => ({ ...member, type: AppMarkerType.PLAYER }));
  return AppMapMarkers.create({
    markers: [...playerMarkers, ...world.settings.markers].map(
      (marker, index) => ({
        ...marker,
        ...getPosition(marker, world),
        id: index + 1,
      }),
    ),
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
