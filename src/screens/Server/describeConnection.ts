import {
  describeProblem,
  STATE_LABELS,
} from '../../services/connections/describeStatus';
import type { ConnectionSummary } from '../../stores/connections/summarizeConnection';
import type { Clock } from '../../utils/formatTime';
import type { RejectionReason } from '@breachbell/companion';

const OTHER_SOURCE_MESSAGES = {
  listener: 'Alarms still arrive through the Rust+ app.',
  history: 'Alarms can arrive up to 2 minutes late.',
};

/** No other source can deliver an alarm during these. */
const UPSTREAM_PROBLEMS = [
  'noNetwork',
  'gameServerUnreachable',
  'companionUnreachable',
];

const SECOND_CAUSE_MESSAGES: Partial<Record<RejectionReason, string>> = {
  playerTokenRefused: 'Afterwards, this server needs pairing again.',
  companionTokenExpired: 'Your Steam sign-in has also expired.',
  companionRefused: 'Facepunch also refused the connection through Rust+.',
};

interface ConnectionContext {
  /** What delivers this server's alarms without a live connection. */
  otherSource: keyof typeof OTHER_SOURCE_MESSAGES | null;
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
  { otherSource, lockedUntil, clock }: ConnectionContext,
): ConnectionDescription {
  const otherSourceMessage = otherSource && OTHER_SOURCE_MESSAGES[otherSource];
  if (!('reason' in status)) {
    const isAtLimit = problems.some(
      ({ reason }) => reason === 'connectionLimit',
    );
    const messages = {
      disconnected:
        otherSourceMessage ?? "Breachbell isn't watching this server.",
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
  const sentences = [
    message,
    secondCause &&
      (SECOND_CAUSE_MESSAGES[secondCause] ??
        describeProblem(secondCause, lockedUntil, clock).message),
    !UPSTREAM_PROBLEMS.includes(status.reason) && otherSourceMessage,
  ];
  return {
    title,
    message: sentences.filter(Boolean).join(' '),
    rejection: rejections[0],
  };
}
