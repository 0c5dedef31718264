import { MAX_SQUAD_MEMBERS } from '@breachbell/domain';
import { formatDuration } from '../../utils/formatTime';
import { convertToBackendError } from './BackendError';
import type { BackendErrorCode } from './BackendError';

export const OUTSIDE_MAP_MESSAGE = 'That spot is outside the map.';

const ERROR_MESSAGES: Partial<Record<BackendErrorCode, string>> = {
  unreachable: "Can't reach Breachbell. Check your connection and try again.",
  badCertificate:
    "That service's security certificate isn't valid. Check the address, or tell whoever runs it.",
  notBreachbell:
    'Something answers at that address, but not as Breachbell. Check the address, or ask whoever runs it to update it.',
  appOutdated: 'That service is newer than this app. Update the app first.',
  backendOutdated:
    'That service is older than this app. Ask whoever runs it to update it.',
  signupKeyRequired:
    "That isn't this service's key, or the invite has expired.",
  databaseUnavailable:
    "Breachbell's service is having trouble. Try again in a moment.",
  unauthorized: 'Breachbell no longer knows this phone. Sign in again.',
  invalidInviteCode:
    'That code is wrong or has expired. Ask your teammate for a new one.',
  squadFull: `That squad already has ${MAX_SQUAD_MEMBERS} players.`,
  alreadyInSquad: "You're already in a squad. Leave it first.",
  displayNameTaken:
    'Someone in the squad already has that name. Choose another.',
  limitExceeded: 'Your account is full. Remove some you no longer need.',
  outsideMap: OUTSIDE_MAP_MESSAGE,
  rateLimited: 'Too many tries. Wait a moment and try again.',
};

/** Returns the cause of a failed backend request, in the player's words. */
export function describeBackendError(error: unknown): string {
  const { code, retryAfterMs } = convertToBackendError(error);
  if (code === 'rateLimited' && retryAfterMs !== null) {
    return `Too many tries. Try again in ${formatDuration(retryAfterMs)}.`;
  }
  return ERROR_MESSAGES[code] ?? "That didn't work. Try again in a moment.";
}
