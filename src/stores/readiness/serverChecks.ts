import { getRaidAlertLevel } from '../../services/alerts/raidRules';
import { describeSnoozeEnd } from '../../services/alerts/snooze';
import { capitalizeText, joinParts, shortenName } from '../../utils/formatText';
import { formatDayAndTime } from '../../utils/formatTime';
import {
  checkAlarms,
  checkConnection,
  checkSquadSource,
  describeAbsentAlarms,
} from './senderChecks';
import { getWeeklyWipeTime } from './serverCoverage';
import type { Delivery } from './DeliveryLog';
import type { ReadinessCheck } from './ReadinessCheck';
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

/** Only a game connection reports a wipe, and only a paired alarm has one. */
function canDetectWipe(
  { connections }: ReadinessSources,
  { listedServer, squadSource }: ServerCoverage,
  sender: Delivery['sender'],
): boolean {
  const isLive = listedServer !== undefined && connections.isLive(listedServer);
  const members = sender === 'squad' ? (squadSource?.members ?? []) : [];
  return (
    isLive ||
    members.some(
      ({ watchedBy, alarmEntityIds }) => watchedBy && alarmEntityIds.length > 0,
    )
  );
}

function checkLastAlarm(
  stores: ReadinessSources,
  coverage: ServerCoverage,
  sender: Delivery['sender'],
  clock: Clock,
): ReadinessCheck {
  const { name: fullName, server, lastRangAt, wipeTime } = coverage;
  const isWipeKnown = canDetectWipe(stores, coverage, sender);
  const startTime = isWipeKnown
    ? wipeTime
    : Math.max(wipeTime, getWeeklyWipeTime(clock.currentTime));
  const name = shortenName(fullName);
  const describeTime = (time: number) =>
    capitalizeText(formatDayAndTime(time, clock));
  const serverId = server?.id;
  if (lastRangAt !== null && lastRangAt >= startTime) {
    return {
      status: 'passed',
      title: 'An alarm got through',
      detail: joinParts(name, describeTime(lastRangAt)),
      fix:
        sender === 'game'
          ? { type: 'openAlarmTest', serverId, label: 'Test again' }
          : undefined,
    };
  }
  const drillTime = sender === 'squad' ? stores.deliveries.lastDrillAt : null;
  if (drillTime !== null && drillTime >= startTime) {
    const detail = describeTime(drillTime);
    return { status: 'passed', title: 'A drill got through', detail };
  }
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
  const { detail, fix } = descriptions[sender];
  const wasTested = (lastRangAt ?? drillTime ?? -1) >= wipeTime;
  return wasTested
    ? {
        status: 'untested',
        title: 'Not tested this week',
        detail: `${name} may have wiped on Thursday. Check its alarms, and test again.`,
        fix,
      }
    : { status: 'untested', title: 'Not tested this wipe', detail, fix };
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
    // The squad is told only about the servers that it can ring this phone for.
    return [{ ...silence, code: squadSource && silence.code }];
  }
  const connectionChecks = listedServer
    ? [checkConnection(stores, listedServer, clock)]
    : [];
  if (server && !server.isDismissed && gameAlarms.length > 0) {
    return [
      ...connectionChecks,
      checkAlarms(stores, server, gameAlarms, clock),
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
