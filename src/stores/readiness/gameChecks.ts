import { isDeviceMuted } from '@breachbell/domain';
import {
  describeProblem,
  STATE_LABELS,
} from '../../services/connections/describeStatus';
import { isDeviceUnavailable } from '../../services/devices/deviceRules';
import { DAY_MS } from '../../utils/durations';
import {
  capitalizeText,
  formatCount,
  joinParts,
  shortenName,
} from '../../utils/formatText';
import { formatDayAndTime, formatDuration } from '../../utils/formatTime';
import type { ReadinessCheck, ReadinessFix } from './ReadinessCheck';
import type { ReadinessSources } from './ReadinessSources';
import type { CompanionRejection } from '../../services/companion/CompanionAccess';
import type { Server } from '../../types/server';
import type { Clock } from '../../utils/formatTime';

const REJECTION_FIXES: Record<CompanionRejection, ReadinessFix> = {
  companionTokenExpired: { type: 'openSignIn', label: 'Sign in again' },
  companionRefused: { type: 'retryRejectedRequests', label: 'Try again' },
  accountLocked: { type: 'openSquad', label: 'Get alerts from your squad' },
};

function checkSignIn(
  { companion }: ReadinessSources,
  clock: Clock,
): ReadinessCheck[] {
  const { currentTime } = clock;
  if (companion.token === null) {
    return [];
  }
  const rejection = companion.getSignInProblem(currentTime);
  if (rejection) {
    const { title, message } = describeProblem(
      rejection,
      companion.lockedUntil,
      clock,
    );
    const fix = REJECTION_FIXES[rejection];
    return [{ status: 'failed', title, detail: message, fix }];
  }
  const remainingMs = (companion.expiresAt ?? Infinity) - currentTime;
  if (remainingMs < DAY_MS) {
    return [
      {
        status: 'warning',
        title: 'Sign-in expires soon',
        detail: `Your game sign-in expires in ${formatDuration(remainingMs)}.`,
        fix: { type: 'openSignIn', label: 'Renew it' },
      },
    ];
  }
  const detail = companion.describeSignIn(clock);
  return [{ status: 'passed', title: 'Signed in', detail }];
}

/** Plugin alarms and alarms during an outage arrive only through the history. */
function checkHistory({
  companion,
  companionChannel,
}: ReadinessSources): ReadinessCheck[] {
  if (
    !companionChannel ||
    companionChannel.isReceiving ||
    companion.rejection
  ) {
    return [];
  }
  return [
    companionChannel.lastRead?.type !== 'failed'
      ? {
          status: 'pending',
          title: 'Rust+ notifications',
          detail: 'Checking your Rust+ notifications.',
        }
      : {
          status: 'warning',
          title: "Can't read Rust+ notifications",
          detail:
            "Facepunch isn't answering, so pairings and some alarms may arrive late.",
          fix: REJECTION_FIXES.companionRefused,
        },
  ];
}

function checkConnection(
  stores: ReadinessSources,
  server: Server,
): ReadinessCheck {
  const { state } = stores.connections.getStatus(server);
  const title = shortenName(server.name);
  if (state === 'live') {
    return { status: 'passed', title, detail: STATE_LABELS.live };
  }
  if (state === 'connecting') {
    return { status: 'pending', title, detail: `Connecting to ${title}.` };
  }
  return {
    status: 'failed',
    title,
    detail:
      state === 'rejected'
        ? `The connection to ${title} was rejected.`
        : `${title} is ${state}.`,
    fix: { type: 'openServer', serverId: server.id, label: 'Open the server' },
  };
}

function checkAlarms(
  { devices }: ReadinessSources,
  server: Server,
  { currentTime }: Clock,
): ReadinessCheck {
  const name = shortenName(server.name);
  const alarms = devices.getActiveAlarms(server.id);
  const effectiveAlarms = alarms.filter(
    (alarm) =>
      alarm.alertPriority === 'high' &&
      !isDeviceMuted(alarm, currentTime) &&
      !isDeviceUnavailable(alarm),
  );
  const fix = { type: 'openDevices', serverId: server.id } as const;
  if (alarms.length === 0) {
    return {
      status: 'failed',
      title: 'No alarm paired this wipe',
      detail: `No alarm is paired on ${name}.`,
      fix: { ...fix, label: 'Pair an alarm' },
    };
  }
  if (effectiveAlarms.length === 0) {
    return {
      status: 'failed',
      title: 'No alarm wakes you',
      detail: `Every alarm on ${name} is muted, missing or only notifies you.`,
      fix: { ...fix, label: 'Check your alarms' },
    };
  }
  const title = `${formatCount(alarms.length, 'alarm')} paired this wipe`;
  if (effectiveAlarms.some(({ availability }) => availability === null)) {
    const detail = `Waiting for the alarms on ${name} to answer.`;
    return { status: 'pending', title, detail };
  }
  const silentCount = alarms.length - effectiveAlarms.length;
  const detail = joinParts(
    name,
    silentCount > 0 && `${silentCount} won't wake you`,
  );
  return { status: 'passed', title, detail };
}

/** Applies when no paired server has its alarms on. */
function checkOtherSources(stores: ReadinessSources): ReadinessCheck {
  const { servers, companion, backendChannel } = stores;
  const { squad } = stores.squad;
  if (servers.pairedServers.length > 0) {
    return {
      status: 'failed',
      code: 'alarmsOff',
      title: 'Alarms are off',
      detail: 'Alarms are off on all your servers.',
      fix: { type: 'openServers', label: 'Open Servers' },
    };
  }
  if (squad && squad.members.length > 1) {
    return {
      status: 'passed',
      title: `In ${squad.name}`,
      detail: 'The raids that your squad shares reach you',
    };
  }
  if (
    backendChannel.hasWebhookDelivered &&
    servers.unpairedServers.some(({ alarmsEnabled }) => alarmsEnabled)
  ) {
    return {
      status: 'passed',
      title: 'Alarms without pairing',
      detail: 'Your alert link can reach you',
    };
  }
  const title = 'Nothing sends you alarms';
  return companion.token === null
    ? {
        status: 'failed',
        title,
        detail: 'Join a squad or set up your alert link to get alarms.',
        fix: { type: 'openSquad', label: 'Open Squad' },
      }
    : {
        status: 'failed',
        title,
        detail: 'No server is paired yet.',
        fix: { type: 'openServers', label: 'Pair a server' },
      };
}

function checkLastAlarm(
  stores: ReadinessSources,
  clock: Clock,
): ReadinessCheck {
  const { lastAlarmAt } = stores.servers;
  // An older alarm is from the backlog, which never alerted.
  if (lastAlarmAt === null || lastAlarmAt < stores.userCreatedAt) {
    return {
      status: 'untested',
      title: 'No real alarm yet',
      detail: 'Trip an alarm once to prove that it reaches this phone.',
      fix: { type: 'openAlarmTest', label: 'Test it in the game' },
    };
  }
  return {
    status: 'passed',
    title: 'Real alarm received',
    detail: capitalizeText(formatDayAndTime(lastAlarmAt, clock)),
    fix: { type: 'openAlarmTest', label: 'Test again' },
  };
}

export function getGameChecks(
  stores: ReadinessSources,
  clock: Clock,
): ReadinessCheck[] {
  const serverChecks = stores.servers.monitoredServers.flatMap((server) => [
    checkConnection(stores, server),
    checkAlarms(stores, server, clock),
  ]);
  return [
    ...checkSignIn(stores, clock),
    ...checkHistory(stores),
    ...(serverChecks.length > 0 ? serverChecks : [checkOtherSources(stores)]),
    checkLastAlarm(stores, clock),
  ];
}
