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
  if (status.state === 'rejected' && status.reason === 'playerBanned') {
    return {
      status: { ...status, reason: 'playerTokenRefused' },
      detail: 'playerBanned',
    };
  }
  return isAtConnectionLimit
    ? { status, detail: 'connectionLimit' }
    : { status };
}
