import { getAlarmPriority } from '@breachbell/domain';
import { compareStructural, createAtom, reaction } from 'mobx';
import { isDeviceUnavailable } from '../../services/devices/deviceRules';
import { Timer } from '../../services/time/Timer';
import { isDevice } from '../../types/device';
import { MINUTE_MS } from '../../utils/durations';
import { getReadinessCode } from '../readiness/getReadiness';
import { getKnownServerCoverage } from '../readiness/serverCoverage';
import { SquadTask } from './SquadTask';
import type { ApiSchemas } from '../../services/api/apiTypes';
import type { BackendApi } from '../../services/api/BackendApi';
import type { Server } from '../../types/server';
import type { ReadinessSources } from '../readiness/ReadinessSources';
import type { Scheduler } from '@breachbell/companion';

/** The phone has no event for a change of volume or the end of a snooze. */
const CHECK_INTERVAL_MS = MINUTE_MS;

type PhoneReport = ApiSchemas['PhoneReport'];

interface Dependencies extends ReadinessSources {
  scheduler: Scheduler;
  api: BackendApi;
}

function getServerReport(
  stores: Dependencies,
  server: Server,
): PhoneReport['servers'][number] {
  const { connections, notificationListener, devices } = stores;
  const currentTime = stores.scheduler.getTime();
  const { gameAlarms, webhookAlarms } = getKnownServerCoverage(
    stores,
    server,
    currentTime,
  );
  // A title that came from a teammate does not make this phone its source.
  const ownAlarms = [...new Set([...gameAlarms, ...webhookAlarms])];
  return {
    serverId: server.id,
    isWatching:
      notificationListener.isListening || connections.canReceiveAlarms(server),
    isLive: connections.isLive(server),
    wipeTime: server.wipeTime,
    missingEntityIds: devices
      .getActiveDevices(server.id)
      .filter(
        (device) => device.type === 'alarm' && isDeviceUnavailable(device),
      )
      .map(({ entityId }) => entityId),
    titleAlarmCount: ownAlarms.filter(
      (alarm) =>
        !isDevice(alarm) && getAlarmPriority([alarm], currentTime) === 'high',
    ).length,
  };
}

/** An alarm that names a listed server follows that server's sharing. */
function hasSharedWebhook(stores: Dependencies): boolean {
  const currentTime = stores.scheduler.getTime();
  return stores.servers.knownServers.some((server) => {
    const { listedServer, webhookAlarms } = getKnownServerCoverage(
      stores,
      server,
      currentTime,
    );
    return (
      (listedServer?.isShared ?? stores.squad.squad?.isWebhookShared) &&
      webhookAlarms.some(
        (alarm) => getAlarmPriority([alarm], currentTime) === 'high',
      )
    );
  });
}

/** Returns `null` without a squad, and while the phone is being checked. */
function getPhoneReport(stores: Dependencies): PhoneReport | null {
  // The clock's format affects only the checks' texts.
  const clock = {
    currentTime: stores.scheduler.getTime(),
    uses24HourClock: true,
  };
  const readinessCode = stores.squad.squad && getReadinessCode(stores, clock);
  return (
    readinessCode && {
      readinessCode,
      hasSharedWebhook: hasSharedWebhook(stores),
      servers: stores.servers.listedServers
        .filter(({ isShared }) => isShared)
        .map((server) => getServerReport(stores, server)),
    }
  );
}

/**
 * Tells the squad whether this phone would ring and which servers it watches,
 * whenever that changes. Returns the function that stops the reports.
 */
export function startPhoneReports(stores: Dependencies): () => void {
  const { api, phone, scheduler, session, squad } = stores;
  const checkTimer = new Timer(scheduler);
  const checkSignal = createAtom('checkSignal');
  const uploadTask = new SquadTask(stores, async () => {
    const report = getPhoneReport(stores);
    if (report) {
      await api.savePhoneReport(report);
    }
  });

  function scheduleCheck(): void {
    checkTimer.start(CHECK_INTERVAL_MS, () => {
      phone.refreshStatus();
      checkSignal.reportChanged();
      scheduleCheck();
    });
  }

  uploadTask.start();
  const disposers = [
    reaction(
      () => {
        checkSignal.reportObserved();
        // A merge brings the report of the player's previous account.
        return [
          squad.squad?.id,
          session.isMergePending,
          getPhoneReport(stores),
        ];
      },
      () => uploadTask.run(),
      { equals: compareStructural },
    ),
    reaction(
      () => squad.squad !== null,
      (hasSquad) => (hasSquad ? scheduleCheck() : checkTimer.cancel()),
      { fireImmediately: true },
    ),
    () => checkTimer.cancel(),
  ];
  return () => disposers.forEach((dispose) => dispose());
}
