import { SECOND_MS } from '../src/utils/durations';

/** Returns the times between consecutive recorded `requests`. */
export function getIntervalSeconds(requests) {
  return requests
    .slice(1)
    .map(
      ({ receivedAt }, index) =>
        (receivedAt - requests[index].receivedAt) / SECOND_MS,
    );
}
