import { describeProblem } from '../../services/connections/describeStatus';
import { DAY_MS } from '../../utils/durations';
import { formatDuration } from '../../utils/formatTime';
import { checkListener } from './listenerChecks';
import { isCoveredByListener } from './senderChecks';
import { checkServer } from './serverChecks';
import { getServerCoverages } from './serverCoverage';
import type { ReadinessCheck, ReadinessFix } from './ReadinessCheck';
import type { ReadinessSources } from './ReadinessSources';
import type { CompanionRejection } from '../../services/companion/CompanionAccess';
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

/** Until the squad's status is known, its servers have no checks. */
function checkSquadStatus({
  squad: { squad },
  squadStatus,
  session,
}: ReadinessSources): ReadinessCheck[] {
  if (!squad || squadStatus.alarmSources !== null) {
    return [];
  }
  return [
    session.isMergePending
      ? {
          status: 'warning',
          title: squad.name,
          detail:
            "Your squad's alarms can't reach this phone until the service has moved it to this sign-in.",
          fix: { type: 'openSquad', label: 'Open Squad' },
        }
      : {
          status: 'pending',
          title: squad.name,
          detail: "Checking who watches your squad's servers.",
        },
  ];
}

/** Applies when the player expects alarms from no server. */
function describeAbsentSenders(stores: ReadinessSources): ReadinessCheck {
  const { companion, backendChannel, notificationListener, squadStatus } =
    stores;
  const { squad } = stores.squad;
  const squadFix = { type: 'openSquad', label: 'Open Squad' } as const;
  if (notificationListener.isListening) {
    return {
      status: 'untested',
      title: 'No alarm from Rust+ yet',
      detail: 'Trip an alarm once to prove that it wakes you.',
      fix: { type: 'openNotificationListener', label: 'Show me how' },
    };
  }
  if (squadStatus.members?.some(({ hasSharedWebhook }) => hasSharedWebhook)) {
    return {
      status: 'untested',
      title: 'Only an alert link',
      detail:
        "Your squad's alarms come only through an alert link. Breachbell can't tell if its sender stops.",
      fix: squadFix,
    };
  }
  const failure = {
    status: 'failed',
    title: 'Nothing sends you alarms',
  } as const;
  if (squad && squad.members.length > 1) {
    const detail = 'Nobody in your squad shares a server yet.';
    return { ...failure, detail, fix: squadFix };
  }
  if (backendChannel.hasWebhookDelivered) {
    return {
      status: 'untested',
      title: 'Not tested this wipe',
      detail: 'No alarm has come through your alert link this wipe.',
      fix: { type: 'openWebhook', label: 'Open the alert link' },
    };
  }
  return companion.token === null
    ? {
        ...failure,
        detail: 'Join a squad or set up your alert link to get alarms.',
        fix: squadFix,
      }
    : {
        ...failure,
        detail: 'No server is paired yet.',
        fix: { type: 'openServers', label: 'Pair a server' },
      };
}

/** Takes a server whose wipe would go unseen out of the verdict, as a note. */
function excludeUnknownWipe(checks: ReadinessCheck[]): ReadinessCheck[] {
  return checks.some(({ status }) => status === 'wipeUnknown')
    ? checks.map((check) => ({
        ...check,
        status: check.status === 'wipeUnknown' ? 'info' : check.status,
        coverage: undefined,
      }))
    : checks;
}

function checkServers(
  stores: ReadinessSources,
  clock: Clock,
): ReadinessCheck[] {
  const coverages = getServerCoverages(stores, clock.currentTime);
  const hasOwnServer = coverages.some(
    ({ listedServer, squadSource, hasTeammateWebhook }) =>
      listedServer || !(squadSource || hasTeammateWebhook),
  );
  const hasListedServer = coverages.some(({ listedServer }) => listedServer);
  const checks = coverages.flatMap((coverage) => {
    const serverChecks = checkServer(stores, coverage, clock).map(
      (check): ReadinessCheck => {
        // Only a teammate can resolve this, and may have stopped playing there.
        const isTeammateProblem =
          hasOwnServer &&
          !coverage.listedServer &&
          check.status === 'failed' &&
          check.fix?.type === 'openSquad';
        return isTeammateProblem ? { ...check, status: 'info' } : check;
      },
    );
    return hasListedServer && !coverage.listedServer
      ? excludeUnknownWipe(serverChecks)
      : serverChecks;
  });
  // One drill tests all of the squad's servers, which then have the same check.
  const uniqueChecks = new Map(
    checks.map((check) => [
      check.coverage ?? check.title + check.detail,
      check,
    ]),
  );
  return [...uniqueChecks.values()];
}

export function getGameChecks(
  stores: ReadinessSources,
  clock: Clock,
): ReadinessCheck[] {
  const serverChecks = [
    ...checkServers(stores, clock),
    ...checkSquadStatus(stores),
  ];
  const signInProblem = stores.companion.getSignInProblem(clock.currentTime);
  const isSignInOptional = isCoveredByListener(stores, signInProblem);
  const signInChecks = [...checkSignIn(stores, clock), ...checkHistory(stores)];
  return [
    ...signInChecks.map((check): ReadinessCheck =>
      isSignInOptional && check.status !== 'passed'
        ? { ...check, status: 'info' }
        : check,
    ),
    ...checkListener(stores),
    ...(serverChecks.length > 0
      ? serverChecks
      : [describeAbsentSenders(stores)]),
  ];
}
