import { getAddress } from '@breachbell/domain';
import type { Server } from '../../types/server';

/** Consecutive failed attempts after which an address counts as failed. */
export const MAX_ADDRESS_ATTEMPTS = 3;

export type ConnectionRoute = 'backend' | 'companion';

export function chooseConnectionRoute(
  server: Server,
  conditions: { hasAddressFailed: boolean; isCompanionAvailable: boolean },
): ConnectionRoute {
  const canFallBack =
    server.gameServerId !== null && conditions.isCompanionAvailable;
  return getAddress(server) === null ||
    (conditions.hasAddressFailed && canFallBack)
    ? 'companion'
    : 'backend';
}
