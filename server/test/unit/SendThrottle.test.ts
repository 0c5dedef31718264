import { timerScheduler } from '@breachbell/companion';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { SendThrottle } from '../../src/connections/SendThrottle';

const CAPACITY = 200;

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

it('sends each key once more after a flood', () => {
  const sentKeys = [];
  const throttle = new SendThrottle(timerScheduler, (key) =>
    sentKeys.push(key),
  );

  Array.from({ length: 10_000 }, () => throttle.requestSend('flapping'));
  throttle.requestSend('quiet');
  vi.runAllTimers();

  expect(sentKeys.slice(CAPACITY)).toEqual(['flapping', 'quiet']);
});
