import { mapSizeSchema, type ServerInfo } from '../gameData';
import { MAX_SERVER_NAME_LENGTH, sanitizeGameText } from '../text';
import type { AppInfo, AppTime } from '../generated/companion';

// An invalid map size must not keep a connection, and its alarms, offline.
const DEFAULT_MAP_SIZE = 4_000;
const HOURS_PER_DAY = 24;

export function convertInfo(
  info: AppInfo,
  gameTime: ServerInfo['gameTime'],
): ServerInfo {
  return {
    name: sanitizeGameText(info.name ?? '', MAX_SERVER_NAME_LENGTH),
    mapSize: mapSizeSchema.safeParse(info.mapSize).data ?? DEFAULT_MAP_SIZE,
    wipeTime: info.wipeTime * 1000,
    playerCount: info.players,
    maxPlayerCount: info.maxPlayers,
    queuedPlayerCount: info.queuedPlayers,
    gameTime,
  };
}

export function convertGameTime(
  { time, sunrise, sunset, dayLengthMinutes }: AppTime,
  sampledAt: number,
): ServerInfo['gameTime'] {
  const isValid =
    [time, sunrise, sunset].every(
      (hour) => hour >= 0 && hour <= HOURS_PER_DAY,
    ) &&
    Number.isFinite(dayLengthMinutes) &&
    dayLengthMinutes > 0;
  if (!isValid) {
    return null;
  }
  return {
    hour: time,
    sunriseHour: sunrise,
    sunsetHour: sunset,
    dayLengthMinutes,
    sampledAt,
  };
}
