import { getAlarmPriority } from '@breachbell/domain';
import { describeProblem } from '../../services/connections/describeStatus';
import { isDevice } from '../../types/device';
import { hasCredentials } from '../../types/server';
import { formatCount, joinParts, shortenName } from '../../utils/formatText';
import type { ReadinessCheck } from './ReadinessCheck';
import type { ReadinessSources } from './ReadinessSources';
import type { ServerCoverage } from './serverCoverage';
import type { ProblemReason } from '../../services/connections/describeStatus';
import type { AlarmSource } from '../../types/device';
import type { KnownServer, Server } from '../../types/server';
import type { AlarmSource as SquadSource } from '../../types/squad';
import type { Clock } from '../../utils/formatTime';

/** These stop the Rust+ app's alarms too. */
const GAME_ACCOUNT_PROBLEMS: ProblemReason[] = [
  'accountLocked',
  'playerBanned',
  'playerTokenRefused',
  'gameServerUnreachable',
];

function getWakingAlarms(alarms: AlarmSource[], { currentTime }: Clock) {
  return alarms.filter(
    (alarm) =>
      getAlarmPriority([alarm], currentTime) === 'high' &&
      !(isDevice(alarm) && alarm.availability === 'refused'),
  );
}

/** Whether the Rust+ app is known to deliver alarms in spite of `problem`. */
export function isCoveredByListener(
  { notificationListener }: ReadinessSources,
  problem: ProblemReason | null,
): boolean {
  return (
    notificationListener.status === 'working' &&
    (problem === null || !GAME_ACCOUNT_PROBLEMS.includes(problem))
  );
}

export function checkConnection(
  stores: ReadinessSources,
  server: Server,
  clock: Clock,
): ReadinessCheck {
  const title = shortenName(server.name);
  const listenerCheck = {
    status: 'passed',
    title,
    detail: 'Through the Rust+ app',
  } as const;
  if (!hasCredentials(server)) {
    return stores.notificationListener.isListening
      ? listenerCheck
      : {
          status: 'failed',
          title,
          detail: `Alarms from ${title} come only through the Rust+ app, and Breachbell isn't listening to it.`,
          fix: {
            type: 'openNotificationListener',
            label: 'Open Rust+ app alerts',
          },
        };
  }
  const status = stores.connections.getStatus(server);
  const problem = 'reason' in status ? status.reason : null;
  if (status.state === 'live') {
    return { status: 'passed', title, detail: 'Live' };
  }
  if (status.state === 'connecting') {
    return { status: 'pending', title, detail: `Connecting to ${title}.` };
  }
  if (isCoveredByListener(stores, problem)) {
    return listenerCheck;
  }
  const cause = problem && describeProblem(problem, null, clock).title;
  return {
    status: 'failed',
    title,
    detail:
      status.state === 'rejected'
        ? `${title} isn't connected: ${cause}.`
        : `${title} is ${status.state}.`,
    fix: { type: 'openServer', serverId: server.id, label: 'Open the server' },
  };
}

function describeSilentAlarms(serverId: string, name: string): ReadinessCheck {
  return {
    status: 'failed',
    title: 'No alarm wakes you',
    detail: `Every alarm on ${name} is muted, out of reach or only notifies you.`,
    fix: { type: 'openDevices', serverId, label: 'Check your alarms' },
  };
}

export function describeAbsentAlarms(
  { devices }: ReadinessSources,
  server: Server,
): ReadinessCheck {
  const name = shortenName(server.name);
  const serverId = server.id;
  if (!hasCredentials(server)) {
    return {
      status: 'untested',
      title: 'No alarm this wipe',
      detail: `Pair an alarm on ${name} in the Rust+ app, and trip it once.`,
      fix: { type: 'openAlarmTest', serverId, label: 'Test it in the game' },
    };
  }
  return {
    status: 'failed',
    title: 'No alarm paired this wipe',
    detail:
      devices.getActiveAlarms(serverId).length > 0
        ? `Every alarm on ${name} is missing from the game.`
        : `No alarm is paired on ${name}.`,
    fix: { type: 'openDevices', serverId, label: 'Pair an alarm' },
  };
}

/** `alarms` are those that the game or the webhook can send. */
export function checkAlarms(
  stores: ReadinessSources,
  server: KnownServer,
  alarms: AlarmSource[],
  clock: Clock,
): ReadinessCheck {
  const name = shortenName(server.name);
  const wakingAlarms = getWakingAlarms(alarms, clock);
  if (wakingAlarms.length === 0) {
    return describeSilentAlarms(server.id, name);
  }
  const title = formatCount(alarms.length, 'alarm');
  const listedServer = stores.servers.findServer(server.id);
  const isUnanswered =
    listedServer &&
    stores.connections.isLive(listedServer) &&
    wakingAlarms.some(
      (alarm) => isDevice(alarm) && !stores.deviceMonitor.hasAnswered(alarm),
    );
  if (isUnanswered) {
    const detail = `Waiting for the alarms on ${name} to answer.`;
    return { status: 'pending', title, detail };
  }
  const silentCount = alarms.length - wakingAlarms.length;
  const detail = joinParts(
    name,
    silentCount > 0 && `${silentCount} won't wake you`,
  );
  return {
    status: 'passed',
    title,
    detail,
    coverage: { serverName: name, alarmCount: wakingAlarms.length },
  };
}

export function checkSquadSource(
  { server, name: fullName, squadAlarms }: ServerCoverage,
  { members, alarmCount }: SquadSource,
  clock: Clock,
): ReadinessCheck {
  const name = shortenName(fullName);
  const fix = { type: 'openSquad', label: 'Open Squad' } as const;
  if (!members.some(({ isSelf, watchedBy }) => !isSelf && watchedBy)) {
    return {
      status: 'failed',
      title: 'Nobody is watching',
      detail: `Nobody in your squad is watching ${name}.`,
      fix,
    };
  }
  if (alarmCount === 0) {
    return {
      status: 'failed',
      title: 'No alarm this wipe',
      detail: `Your squad has no alarm on ${name} this wipe.`,
      fix,
    };
  }
  const silentCount =
    squadAlarms.length - getWakingAlarms(squadAlarms, clock).length;
  if (server && silentCount >= alarmCount) {
    return { ...describeSilentAlarms(server.id, name), code: 'alarmsOff' };
  }
  const wakingCount = alarmCount - silentCount;
  return {
    status: 'passed',
    title: name,
    detail: `${formatCount(wakingCount, 'alarm')} through your squad`,
    coverage: { serverName: name, alarmCount: wakingCount },
  };
}
