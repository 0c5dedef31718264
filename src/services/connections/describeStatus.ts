import { formatDayAndTime } from '../../utils/formatTime';
import type { Clock } from '../../utils/formatTime';
import type { ConnectionStatus } from '@breachbell/companion';

export type ProblemStatus = Extract<ConnectionStatus, { reason: string }>;
export type ProblemReason = ProblemStatus['reason'];

interface ProblemDescription {
  title: string;
  message: string;
}

const PROBLEM_DESCRIPTIONS: Record<ProblemReason, ProblemDescription> = {
  noNetwork: {
    title: 'Offline',
    message:
      'This phone has no internet connection. Breachbell reconnects as soon as it does.',
  },
  backendUnreachable: {
    title: 'Offline',
    message: "Breachbell's service isn't answering. The app keeps trying.",
  },
  gameServerUnreachable: {
    title: 'Offline',
    message:
      "The game server isn't answering. It may be restarting. Breachbell keeps trying.",
  },
  companionUnreachable: {
    title: 'Offline',
    message: "Facepunch's Rust+ service isn't answering. The app keeps trying.",
  },
  addressNotAllowed: {
    title: 'Offline',
    message:
      "Breachbell's service isn't allowed to connect to this server's address.",
  },
  connectionLimit: {
    title: 'Offline',
    message:
      "This server takes only a few players through Breachbell's service, usually 5, and that limit is reached. Its admin can raise app.maxconnectionsperip.",
  },
  playerBanned: {
    title: 'Banned from this server',
    message:
      "The game server says that you're banned, so it sends you no alarms. Only its admins can lift the ban.",
  },
  playerTokenRefused: {
    title: 'Token rejected',
    message:
      'This server no longer accepts your pairing. In the game, open the companion menu and choose Pair again.',
  },
  companionTokenExpired: {
    title: 'Sign-in needed',
    message:
      'Facepunch needs a current Steam sign-in. Your pairings and History are kept.',
  },
  sessionRefused: {
    title: 'Account rejected',
    message:
      "Breachbell's service no longer knows this phone. Sign in again. Your pairings and History are kept.",
  },
  companionRefused: {
    title: 'Refused by Facepunch',
    message:
      "Facepunch refused the connection. Breachbell won't retry by itself, because repeated tries can get Rust+ locked.",
  },
  accountLocked: {
    title: 'Rust+ is locked',
    message: 'Your squad and alert link still ring.',
  },
};

/** Why a connection is not live, in the player's words. */
export function describeProblem(
  reason: ProblemReason,
  lockedUntil: number | null,
  clock: Clock,
): ProblemDescription {
  const { title, message } = PROBLEM_DESCRIPTIONS[reason];
  if (reason !== 'accountLocked' || lockedUntil === null) {
    return { title, message };
  }
  const lockEnd = formatDayAndTime(lockedUntil, clock);
  return {
    title,
    message: `Facepunch locked your Rust+, so Breachbell leaves it alone until ${lockEnd}. ${message}`,
  };
}

export const STATE_LABELS: Record<ConnectionStatus['state'], string> = {
  disconnected: 'Disconnected',
  connecting: 'Connecting',
  live: 'Live',
  offline: 'Offline',
  rejected: 'Rejected',
};
