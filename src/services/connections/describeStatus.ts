import type { ConnectionStatus } from '@breachbell/companion';

type ProblemReason = Extract<ConnectionStatus, { reason: string }>['reason'];

/** Why a connection is not live, in the player's words. */
export const PROBLEM_DESCRIPTIONS: Record<
  ProblemReason,
  { title: string; message: string }
> = {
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
    message:
      'Facepunch locked Rust+ for your account, usually for about a day. Breachbell leaves it alone for 24 hours. Your squad and alert link still ring.',
  },
};

export const STATE_LABELS: Record<ConnectionStatus['state'], string> = {
  disconnected: 'Disconnected',
  connecting: 'Connecting',
  live: 'Live',
  offline: 'Offline',
  rejected: 'Rejected',
};
