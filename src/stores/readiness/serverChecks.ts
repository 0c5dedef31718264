import { getRaidAlertLevel } from '../../services/alerts/raidRules';
import { describeSnoozeEnd } from '../../services/alerts/snooze';
import { isDevice } from '../../types/device';
import { hasCredentials } from '../../types/server';
import { capitalizeText, joinParts, shortenName } from '../../utils/formatText';
import { formatDayAndTime } from '../../utils/formatTime';
import {
  checkAlarms,
  checkConnection,
  checkSquadSource,
  describeAbsentAlarms,
} from './senderChecks';
import type { Delivery } from './DeliveryLog';
import type { ReadinessCheck, ReadinessFix } from './ReadinessCheck';
import type { ReadinessSources } from './ReadinessSources';
import type { ServerCoverage } from './serverCoverage';
import type { KnownServer } from '../../types/server';
import type { Clock } from '../../utils/formatTime';

/** Returns the reason why `server` is silent, whatever sends its alarms. */
function findSilence(
  { raids }: ReadinessSources,
  server: KnownServer,
  clock: Clock,
): ReadinessCheck | undefined {
  const { id: serverId, alarmsEnabled, isDismissed } = server;
  const { currentTime } = clock;
  const name = shortenName(server.name);
  if (!alarmsEnabled && !isDismissed) {
    return {
      status: 'failed',
      code: 'alarmsOff',
      title: 'Alarms are off',
      detail: `Alarms are off for ${name}.`,
      fix: { type: 'enableAlarms', serverId, label: 'Turn alarms on' },
    };
  }
  const snoozeEnd = describeSnoozeEnd(server, clock);
  if (snoozeEnd !== null) {
    return {
      status: 'warning',
      code: 'snoozed',
      title: 'Snoozed',
      detail: `${name} is snoozed until ${snoozeEnd}.`,
      fix: { type: 'endSnooze', serverId, label: 'End the snooze' },
    };
  }
  const raid = raids.findRaidForAlarm(serverId, currentTime);
  const hasQuietAlarm = raid?.sources.some(
    ({ alarmKey }) =>
      getRaidAlertLevel(raid, alarmKey, currentTime) !== 'ringing',
  );
  if (raid && hasQuietAlarm) {
    return {
      status: 'warning',
      title: 'A raid is under way',
      detail: `The alarms that you answered or silenced on ${name} don't ring again yet.`,
      fix: { type: 'openRaid', raidId: raid.id, label: 'Open the raid' },
    };
  }
  return undefined;
}

function describeUntestedSender(
  { name: fullName, server }: ServerCoverage,
  sender: Delivery['sender'],
): ReadinessCheck {
  const name = shortenName(fullName);
  const serverId = server?.id;
  const descriptions = {
    game: {
      detail: `Trip an alarm on ${name} once to prove that it wakes you.`,
      fix: { type: 'openAlarmTest', serverId, label: 'Test it in the game' },
    },
    webhook: {
      detail: `No alarm from ${name} has rung through your alert link yet.`,
      fix: { type: 'openWebhook', label: 'Open the alert link' },
    },
    squad: {
      detail: 'Ask a teammate to run a drill, to prove that it wakes you.',
      fix: { type: 'openSquad', label: 'Open Squad' },
    },
  } as const;
  return {
    status: 'untested',
    title: 'Not tested this wipe',
    ...descriptions[sender],
  };
}

function describeUnknownWipe(
  { name: fullName, listedServer }: ServerCoverage,
  sender: Delivery['sender'],
  time: string,
): string {
  const name = shortenName(fullName);
  switch (sender) {
    case 'game':
      return listedServer && hasCredentials(listedServer)
        ? `${name} isn't connected, so Breachbell can't see a wipe. It last rang ${time}.`
        : `${name} last rang ${time}. Test again after a wipe, which Breachbell can't see there.`;
    case 'webhook':
      return `${name} last rang ${time}. Check your alert link's sender after a wipe, which Breachbell can't see there.`;
    case 'squad':
      return `No teammate has a live connection to ${name}. After a wipe, ask them to test its alarms.`;
  }
}

function checkLastAlarm(
  { deliveries }: ReadinessSources,
  coverage: ServerCoverage,
  sender: Delivery['sender'],
  clock: Clock,
): ReadinessCheck {
  const { server, squadSource, lastRangAt, wipeTime } = coverage;
  const rangAt =
    lastRangAt ?? (sender === 'squad' ? deliveries.lastDrillAt : null);
  if (rangAt === null || rangAt < wipeTime) {
    return describeUntestedSender(coverage, sender);
  }
  const name = shortenName(coverage.name);
  const time = formatDayAndTime(rangAt, clock);
  const fix: ReadinessFix | undefined =
    sender === 'game'
      ? { type: 'openAlarmTest', serverId: server?.id, label: 'Test again' }
      : undefined;
  // A drill shows no alarm, so the squad's count of them has to be current.
  const canDetectWipe =
    lastRangAt === null ? squadSource?.canDetectWipe : coverage.canDetectWipe;
  if (!canDetectWipe) {
    const detail = describeUnknownWipe(coverage, sender, time);
    return { status: 'wipeUnknown', title: "Can't see a wipe", detail, fix };
  }
  return lastRangAt === null
    ? {
        status: 'passed',
        title: 'A drill got through',
        detail: capitalizeText(time),
      }
    : {
        status: 'passed',
        title: 'An alarm got through',
        detail: joinParts(name, capitalizeText(time)),
        fix,
      };
}

/** If so, the settings of this phone's devices apply to every squad alarm. */
function hasPairedAllSquadAlarms({ squadSource, gameAlarms }: ServerCoverage) {
  if (!squadSource?.alarmCount) {
    return false;
  }
  const entityIds = squadSource.members.flatMap(
    ({ alarmEntityIds }) => alarmEntityIds,
  );
  const pairedAlarms = gameAlarms.filter(
    (alarm) => isDevice(alarm) && entityIds.includes(alarm.entityId),
  );
  return pairedAlarms.length >= squadSource.alarmCount;
}

/**
 * The player's own alarms have to work if there are any, because another sender
 * may have different ones. Otherwise one working sender is enough.
 */
export function checkServer(
  stores: ReadinessSources,
  coverage: ServerCoverage,
  clock: Clock,
): ReadinessCheck[] {
  const { server, listedServer, squadSource, gameAlarms, webhookAlarms } =
    coverage;
  const silence = server && findSilence(stores, server, clock);
  if (silence) {
    // The squad is told only about the servers that one of its members shares.
    const hasSharedWebhook =
      webhookAlarms.length > 0 && stores.squad.squad?.isWebhookShared;
    const isShared =
      squadSource !== undefined ||
      coverage.hasTeammateWebhook ||
      (listedServer?.isShared ?? hasSharedWebhook);
    return [{ ...silence, code: isShared ? silence.code : undefined }];
  }
  const connectionChecks = listedServer
    ? [checkConnection(stores, listedServer, clock)]
    : [];
  if (server && !server.isDismissed && gameAlarms.length > 0) {
    const alarmCheck = checkAlarms(stores, server, gameAlarms, clock);
    const isSquadSilent =
      alarmCheck.status === 'failed' && hasPairedAllSquadAlarms(coverage);
    return [
      ...connectionChecks,
      isSquadSilent ? { ...alarmCheck, code: 'alarmsOff' } : alarmCheck,
      checkLastAlarm(stores, coverage, 'game', clock),
    ];
  }

  const alternatives: ReadinessCheck[][] = [];
  if (squadSource) {
    alternatives.push([
      checkSquadSource(coverage, squadSource, clock),
      checkLastAlarm(stores, coverage, 'squad', clock),
    ]);
  }
  if (server && webhookAlarms.length > 0) {
    alternatives.push([
      checkAlarms(stores, server, webhookAlarms, clock),
      checkLastAlarm(stores, coverage, 'webhook', clock),
    ]);
  }
  const workingChecks = alternatives.find(
    ([check]) => check?.status !== 'failed',
  );
  const failedChecks = alternatives.flatMap((checks) => checks.slice(0, 1));
  return (
    workingChecks ?? [
      ...failedChecks,
      ...connectionChecks,
      ...(listedServer ? [describeAbsentAlarms(stores, listedServer)] : []),
    ]
  );
}
