import {
  describeProblem,
  STATE_LABELS,
} from '../../services/connections/describeStatus';
import type { ConnectionSummary } from '../../stores/connections/summarizeConnection';
import type { Clock } from '../../utils/formatTime';
import type { RejectionReason } from '@breachbell/companion';

const LATE_ALARMS_MESSAGE = 'Alarms can arrive up to 2 minutes late.';

const SECOND_CAUSE_MESSAGES: Partial<Record<RejectionReason, string>> = {
  playerTokenRefused: 'Afterwards, this server needs pairing again.',
  companionTokenExpired: 'Your Steam sign-in has also expired.',
  companionRefused: 'Facepunch also refused the connection through Rust+.',
};

interface ConnectionContext {
  /** Whether the notification history delivers this server's alarms. */
  canReceiveAlarms: boolean;
  lockedUntil: number | null;
  clock: Clock;
}

interface ConnectionDescription {
  title: string;
  message: string | undefined;
  /** The rejection that the player can resolve first, if any. */
  rejection: RejectionReason | undefined;
}

/** The words of the Server screen's banner. */
export function describeConnection(
  { status, problems }: ConnectionSummary,
  { canReceiveAlarms, lockedUntil, clock }: ConnectionContext,
): ConnectionDescription {
  if (!('reason' in status)) {
    const isAtLimit = problems.some(
      ({ reason }) => reason === 'connectionLimit',
    );
    const messages = {
      disconnected: canReceiveAlarms
        ? LATE_ALARMS_MESSAGE
        : "Breachbell isn't watching this server.",
      connecting: undefined,
      live: isAtLimit
        ? `Only while this phone is on. ${describeProblem('connectionLimit', null, clock).message}`
        : undefined,
    };
    const title = STATE_LABELS[status.state];
    return { title, message: messages[status.state], rejection: undefined };
  }

  const { title, message } = describeProblem(status.reason, lockedUntil, clock);
  // Without a network or during a ban, resolving anything else has no effect.
  const isBlocked = ['noNetwork', 'playerBanned'].includes(status.reason);
  const rejections = (isBlocked ? [status] : problems).flatMap((problem) =>
    problem.state === 'rejected' ? [problem.reason] : [],
  );
  const secondCause = rejections.find((reason) => reason !== status.reason);
  const isGameServerDown = status.reason === 'gameServerUnreachable';
  const sentences = [
    message,
    secondCause &&
      (SECOND_CAUSE_MESSAGES[secondCause] ??
        describeProblem(secondCause, lockedUntil, clock).message),
    canReceiveAlarms && !isGameServerDown && LATE_ALARMS_MESSAGE,
  ];
  return {
    title,
    message: sentences.filter(Boolean).join(' '),
    rejection: rejections[0],
  };
}
