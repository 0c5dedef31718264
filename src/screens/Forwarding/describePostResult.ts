import { formatDayAndTime } from '../../utils/formatTime';
import type { PostResult } from '../../stores/forwarding/ForwardingStore';
import type { Clock } from '../../utils/formatTime';

const EXPLANATIONS: Record<PostResult['outcome'], string> = {
  delivered: 'The address accepted it.',
  rejected: "The address doesn't take this kind of message.",
  redirected:
    "The address points to another one, and Breachbell doesn't follow it. Use the final address.",
  addressNotAllowed:
    "The address is on a private network, which Breachbell's service doesn't connect to.",
  hostNotFound: "The address's name wasn't found. Check its spelling.",
  tlsFailed: 'The address has no valid security certificate.',
  unreachable: 'Nothing answers at the address.',
  timedOut: 'The address took too long to answer.',
  rateLimited: 'Too many messages are going to this address right now.',
};

function explainRejection(httpStatus: number): string {
  if (httpStatus === 401 || httpStatus === 403) {
    return "The address didn't accept its token. Check that you pasted all of it.";
  }
  if (httpStatus === 404 || httpStatus === 410) {
    return "The address doesn't exist any more, or has a typo.";
  }
  if (httpStatus === 429) {
    return EXPLANATIONS.rateLimited;
  }
  return httpStatus >= 500
    ? 'The service at the address is having trouble.'
    : EXPLANATIONS.rejected;
}

export function describePostResult(result: PostResult, clock: Clock) {
  const { outcome, httpStatus, isTest, willRetry } = result;
  const subject = isTest ? 'Test' : 'Raid';
  const verb = outcome === 'delivered' ? 'delivered' : 'not delivered';
  const explanation =
    outcome === 'rejected' && httpStatus !== null
      ? `${explainRejection(httpStatus)} (Error ${httpStatus})`
      : EXPLANATIONS[outcome];
  return {
    title: `${subject} ${verb} ${formatDayAndTime(result.attemptedAt, clock)}`,
    subtitle: willRetry ? `${explanation} Trying again soon.` : explanation,
  };
}
