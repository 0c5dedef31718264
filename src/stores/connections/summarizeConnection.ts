import { isGameRejection } from './decideConnection';
import type { ConnectionDecision } from './decideConnection';
import type {
  ProblemReason,
  ProblemStatus,
} from '../../services/connections/describeStatus';
import type { ConnectionRoute } from '../../types/connectionRoute';
import type { ConnectionStatus } from '@breachbell/companion';

/** Each cause hides the later ones, or has to be resolved before them. */
const PROBLEM_RANKS: Record<ProblemReason, number> = {
  noNetwork: 0,
  sessionRefused: 1,
  playerBanned: 2,
  gameServerUnreachable: 3,
  backendUnreachable: 4,
  accountLocked: 5,
  companionTokenExpired: 6,
  companionRefused: 7,
  playerTokenRefused: 8,
  companionUnreachable: 9,
  connectionLimit: 10,
  addressNotAllowed: 11,
};

const NO_NETWORK_STATUS: ProblemStatus = {
  state: 'offline',
  reason: 'noNetwork',
  failedAttemptCount: 0,
};

export interface ConnectionSummary {
  status: ConnectionStatus;
  liveRoute: ConnectionRoute | null;
  /** In the order in which to resolve them. A live server can have some. */
  problems: ProblemStatus[];
}

/** Combines the statuses of a server's routes into the one that is shown. */
export function summarizeConnection(
  { routes, canOpenCompanionSocket, rejections }: ConnectionDecision,
  getRouteStatus: (route: ConnectionRoute) => ConnectionStatus,
  hasNetwork: boolean,
): ConnectionSummary {
  // A game server that has rejected the player is not down.
  const isRouteStatusRelevant = hasNetwork && !rejections.some(isGameRejection);
  const routeStatuses = (isRouteStatusRelevant ? routes : [])
    .filter((route) => route === 'backend' || canOpenCompanionSocket)
    .map(getRouteStatus);
  const problems = [
    ...(hasNetwork ? [] : [NO_NETWORK_STATUS]),
    ...routeStatuses.filter((status) => status.state === 'offline'),
    ...rejections.map((reason) => ({ state: 'rejected' as const, reason })),
  ].sort(
    (first, second) =>
      PROBLEM_RANKS[first.reason] - PROBLEM_RANKS[second.reason],
  );

  const liveRoute = routes.find(
    (route) => hasNetwork && getRouteStatus(route).state === 'live',
  );
  if (liveRoute) {
    return { status: { state: 'live' }, liveRoute, problems };
  }
  const [firstProblem] = problems;
  const isConnecting = routeStatuses.some(
    ({ state }) => state === 'connecting',
  );
  const status: ConnectionStatus =
    firstProblem && !isConnecting ? firstProblem : { state: 'connecting' };
  return { status, liveRoute: null, problems };
}
