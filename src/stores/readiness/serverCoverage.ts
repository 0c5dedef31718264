import { findServerForAlarm } from '@breachbell/domain';
import { getWipeState } from './wipeState';
import type { Delivery } from './DeliveryLog';
import type { ReadinessSources } from './ReadinessSources';
import type { WipeState } from './wipeState';
import type { AlarmSource } from '../../types/device';
import type { KnownServer, Server } from '../../types/server';
import type { AlarmSource as SquadSource } from '../../types/squad';

/** What can send this phone the alarms of one game server. */
export interface ServerCoverage extends WipeState {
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
  /** The squad's alarms from it can have come only through a teammate's webhook. */
  hasTeammateWebhook: boolean;
  lastRangAt: number | null;
}

export function getKnownServerCoverage(
  stores: ReadinessSources,
  server: KnownServer,
  currentTime: number,
): ServerCoverage {
  const { servers, devices, titleAlarms, backendChannel } = stores;
  const listedServer = servers.findServer(server.id);
  const squadSource = stores.squadStatus.findTeammateSource(server);
  const { wipeTime, canDetectWipe } = getWipeState(
    stores.connections,
    listedServer,
    squadSource,
    currentTime,
  );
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
    squadSource,
    hasTeammateWebhook:
      !squadSource &&
      stores.squadStatus.hasTeammateWebhook &&
      deliveries.some(({ sender }) => sender === 'squad'),
    wipeTime,
    canDetectWipe,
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
    .filter((coverage) => {
      const { server, listedServer, squadSource, gameAlarms, webhookAlarms } =
        coverage;
      const hasAlarms = gameAlarms.length + webhookAlarms.length > 0;
      return (
        listedServer ||
        squadSource ||
        coverage.hasTeammateWebhook ||
        (hasAlarms && !server?.isDismissed)
      );
    });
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
      hasTeammateWebhook: false,
      ...getWipeState(stores.connections, undefined, squadSource, currentTime),
      lastRangAt: null,
    }));
  return [...knownCoverages, ...squadCoverages];
}
