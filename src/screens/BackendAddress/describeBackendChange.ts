import { formatBackendUrl } from '../../services/api/backendUrl';

/** Returns what leaving `previousBackendUrl` costs, in the player's words. */
export function describeBackendChange(previousBackendUrl: string): string {
  return `Your squad, alert link and forwarding address stay behind, and your account on ${formatBackendUrl(previousBackendUrl)} is deleted. Your servers, devices, markers and History stay on this phone.`;
}
