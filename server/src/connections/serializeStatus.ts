import type { ServerPayloads } from '../realtime/schemas';
import type { ConnectionStatus } from '@breachbell/companion';

/**
 * An app treats a `reason` that it does not know as invalid, so a narrower
 * cause is sent as `detail` beside the general reason.
 */
export function serializeStatus(
  status: ConnectionStatus,
  isAtConnectionLimit: boolean,
): Omit<ServerPayloads['state'], 'serverId'> {
  return isAtConnectionLimit
    ? { status, detail: 'connectionLimit' }
    : { status };
}
