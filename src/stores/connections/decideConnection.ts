import type { CompanionRejection } from '../../services/companion/CompanionAccess';
import type { ConnectionRoute } from '../../types/connectionRoute';
import type { RejectionReason } from '@breachbell/companion';

export interface ConnectionInputs {
  isEnabled: boolean;
  hasAddress: boolean;
  hasGameServerId: boolean;
  hasNetwork: boolean;
  isSessionRejected: boolean;
  /** The backend has an outage, or its attempts at the address keep failing. */
  hasBackendRouteFailed: boolean;
  hasCompanionToken: boolean;
  /** The companion service's rejection of the whole account. */
  signInRejection: CompanionRejection | null;
  /** The stored rejection of this server, and the route that reported it. */
  serverRejection: RejectionReason | null;
  serverRejectionRoute: ConnectionRoute;
}

export interface ConnectionDecision {
  /** The routes to hold, the preferred one first. */
  routes: ConnectionRoute[];
  /** If `false`, a live companion socket is kept, but none is opened. */
  canOpenCompanionSocket: boolean;
  /** What stops a route that the server needs, until the player acts. */
  rejections: RejectionReason[];
}

/** Whether the game server rejected the player, not a service on the way. */
export function isGameRejection(reason: RejectionReason | null): boolean {
  return reason === 'playerTokenRefused' || reason === 'playerBanned';
}

function findBackendRejection(inputs: ConnectionInputs) {
  const { serverRejection, serverRejectionRoute } = inputs;
  if (inputs.isSessionRejected) {
    return 'sessionRefused';
  }
  return serverRejectionRoute === 'backend' && isGameRejection(serverRejection)
    ? serverRejection
    : null;
}

/**
 * The backend never stops trying an address, because it also watches while the
 * phone is off. The companion socket is added for as long as that route fails.
 */
export function decideConnection(inputs: ConnectionInputs): ConnectionDecision {
  const { hasAddress, hasCompanionToken, serverRejection } = inputs;
  if (!inputs.isEnabled) {
    return { routes: [], canOpenCompanionSocket: false, rejections: [] };
  }
  if (!hasAddress && !hasCompanionToken) {
    const rejections: RejectionReason[] = ['companionTokenExpired'];
    return { routes: [], canOpenCompanionSocket: false, rejections };
  }

  const backendRejection = hasAddress ? findBackendRejection(inputs) : null;
  const usesBackend = hasAddress && backendRejection === null;
  const needsFallback =
    usesBackend &&
    inputs.hasBackendRouteFailed &&
    inputs.hasGameServerId &&
    hasCompanionToken;
  const needsCompanion = !hasAddress || needsFallback;
  // An open socket outlasts its token, so only a lock closes a live one.
  const usesCompanion =
    needsCompanion &&
    inputs.hasNetwork &&
    serverRejection === null &&
    inputs.signInRejection !== 'accountLocked';
  // A new pairing arrives through the companion service.
  const needsSignIn =
    needsCompanion || serverRejection === 'playerTokenRefused';

  const rejections = new Set([
    backendRejection,
    needsSignIn ? inputs.signInRejection : null,
    needsCompanion || isGameRejection(serverRejection) ? serverRejection : null,
  ]);
  return {
    routes: [
      ...(usesBackend ? ['backend' as const] : []),
      ...(usesCompanion ? ['companion' as const] : []),
    ],
    canOpenCompanionSocket: usesCompanion && inputs.signInRejection === null,
    rejections: [...rejections].filter((reason) => reason !== null),
  };
}
