import type { ServerPayloads } from '../api/apiTypes';
import type { ConnectionStatus } from '@breachbell/companion';

/** The backend sends a narrower cause as `detail` beside the general reason. */
export function getDetailedStatus({
  status,
  detail,
}: ServerPayloads['state']): ConnectionStatus {
  if (status.state === 'offline' && detail === 'connectionLimit') {
    return { ...status, reason: detail };
  }
  if (status.state === 'rejected' && detail === 'playerBanned') {
    return { ...status, reason: detail };
  }
  return status;
}
