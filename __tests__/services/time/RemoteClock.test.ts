import { RemoteClock } from '../../../src/services/time/RemoteClock';
import { HOUR_MS, SECOND_MS } from '../../../src/utils/durations';
import { START_TIME } from '../../../test/factories';
import { ManualScheduler } from '../../../test/ManualScheduler';

const MAX_ERROR_MS = 2.1 * SECOND_MS;

/** Each response is `[offsetMs, durationMs]`, and is created halfway. */
function estimateOffset(...responses) {
  const scheduler = new ManualScheduler(START_TIME + 700);
  const clock = new RemoteClock(scheduler);
  for (const [offsetMs, durationMs] of responses) {
    const requestedAt = scheduler.getTime();
    scheduler.skipTime(durationMs);
    const date = new Date(requestedAt + durationMs / 2 + offsetMs);
    clock.updateOffset(date.toUTCString(), requestedAt);
  }
  return clock.convertToRemoteTime(0);
}

it.each([100, 40 * SECOND_MS, HOUR_MS])(
  'finds no offset between equal clocks in a response after %i ms',
  (durationMs) => {
    expect(estimateOffset([0, durationMs])).toBe(0);
  },
);

describe.each([15 * SECOND_MS, -15 * SECOND_MS, HOUR_MS, -HOUR_MS])(
  'an offset of %i ms',
  (offsetMs) => {
    it.each([
      ['is measured', []],
      ['outlasts a slow response', [[offsetMs, 40 * SECOND_MS]]],
      ['outlasts an invalid Date header', [[NaN, 100]]],
    ])('%s', (_, laterResponses) => {
      const estimateMs = estimateOffset([offsetMs, 100], ...laterResponses);

      expect(Math.abs(estimateMs - offsetMs)).toBeLessThan(MAX_ERROR_MS);
    });

    it("is dropped when the phone's clock is corrected", () => {
      expect(Math.abs(estimateOffset([offsetMs, 100], [0, 100]))).toBeLessThan(
        MAX_ERROR_MS,
      );
    });
  },
);
