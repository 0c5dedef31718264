import { findServerForAlarm } from '@breachbell/domain';
import { DAY_MS } from '../../utils/durations';
import type { Delivery } from './DeliveryLog';
import type { ReadinessSources } from './ReadinessSources';
import type { AlarmSource } from '../../types/device';
import type { KnownServer, Server } from '../../types/server';
import type { AlarmSource as SquadSource } from '../../types/squad';

const THURSDAY = 4;
const DAYS_PER_WEEK = 7;
const FORCED_WIPE_UTC_HOUR = 19;

/** What can send this phone the alarms of one game server. */
export interface ServerCoverage {
  name: string;
  /** `undefined` for a squad's server that has never sent an alarm. */
  server: KnownServer | undefined;
  listedServer: Server | undefined;
  /** Paired alarms, and the titles that Rust+ can deliver again. */
  gameAlarms: AlarmSource[];
  webhookAlarms: AlarmSource[];
  /** Those of the squad's alarms for which this phone has its own settings. */
  squadAlarms: AlarmSource[];
  /** Set if a teammate shares the server. */
  squadSource: SquadSource | undefined;
  /** The start of the current wipe, as far as it is known. */
  wipeTime: number;
  lastRangAt: number | null;
}

/** Every game server wipes at least on the first Thursday of a month. */
export function getForcedWipeTime(currentTime: number): number {
  const date = new Date(currentTime);
  const [thisMonth = 0, lastMonth = 0] = [0, -1].map((monthOffset) => {
    const month = date.getUTCMonth() + monthOffset;
    const firstDay = Date.UTC(
      date.getUTCFullYear(),
      month,
      1,
      FORCED_WIPE_UTC_HOUR,
    );
    const weekday = new Date(firstDay).getUTCDay();
    return (
      firstDay + ((THURSDAY - weekday + DAYS_PER_WEEK) % DAYS_PER_WEEK) * DAY_MS
    );
  });
  return thisMonth <= currentTime ? thisMonth : lastMonth;
}

/** Most servers that wipe more often do so on Thursdays too. */
export function getWeeklyWipeTime(currentTime: number): number {
  const elapsedMs = currentTime - getForcedWipeTime(currentTime);
  return currentTime - (elapsedMs % (DAYS_PER_WEEK * DAY_MS));
}

function getWipeTime(
  { connections }: ReadinessSources,
  server: Server | undefined,
  currentTime: number,
): number {
  const reportedTime = server?.wipeTime ?? 0;
  return server && connections.isLive(server)
    ? reportedTime
    : Math.max(reportedTime, getForcedWipeTime(currentTime));
}

export function getKnownServerCoverage(
  stores: ReadinessSources,
  server: KnownServer,
  currentTime: number,
): ServerCoverage {
  const { servers, devices, titleAlarms, backendChannel } = stores;
  const listedServer = servers.findServer(server.id);
  const wipeTime = getWipeTime(stores, listedServer, currentTime);
  const deliveries = stores.deliveries.getDeliveries(server.id, wipeTime);
  const listedAlarms =
    deliveries.length > 0 ? titleAlarms.getAlarms(server.id) : [];
  const getTitleAlarms = (sender: Delivery['sender']) =>
    listedAlarms.filter(({ id }) =>
      deliveries.some((item) => item.alarmId === id && item.sender === sender),
    );
  // A failing history is reported by a check of its own.
  const canReceiveTitles =
    stores.notificationListener.isListening || stores.companionChannel !== null;
  const ringTimes = deliveries
    .map(({ rangAt }) => rangAt ?? -1)
    .filter((rangAt) => rangAt >= wipeTime);
  return {
    name: server.name,
    server,
    listedServer,
    gameAlarms: [
      ...devices.getWorkingAlarms(server.id),
      ...(canReceiveTitles ? getTitleAlarms('game') : []),
    ],
    webhookAlarms: backendChannel.hasWebhookDelivered
      ? getTitleAlarms('webhook')
      : [],
    squadAlarms: [
      ...getTitleAlarms('squad'),
      ...devices
        .getSubscribedDevices(server.id)
        .filter(({ isRemoved }) => isRemoved),
    ],
    squadSource: stores.squadStatus.findTeammateSource(server),
    wipeTime,
    lastRangAt: ringTimes.length > 0 ? Math.max(...ringTimes) : null,
  };
}

/** Lists the servers from which the player expects alarms. */
export function getServerCoverages(
  stores: ReadinessSources,
  currentTime: number,
): ServerCoverage[] {
  const { knownServers } = stores.servers;
  const knownCoverages = knownServers
    .map((server) => getKnownServerCoverage(stores, server, currentTime))
    .filter(
      ({ server, listedServer, squadSource, gameAlarms, webhookAlarms }) => {
        const hasAlarms = gameAlarms.length + webhookAlarms.length > 0;
        return (
          listedServer || squadSource || (hasAlarms && !server?.isDismissed)
        );
      },
    );
  const squadCoverages = stores.squadStatus.teammateSources
    .filter(({ gameServer }) => !findServerForAlarm(knownServers, gameServer))
    .map((squadSource) => ({
      name: squadSource.gameServer.name,
      server: undefined,
      listedServer: undefined,
      gameAlarms: [],
      webhookAlarms: [],
      squadAlarms: [],
      squadSource,
      wipeTime: getForcedWipeTime(currentTime),
      lastRangAt: null,
    }));
  return [...knownCoverages, ...squadCoverages];
}
