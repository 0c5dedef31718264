import { expect, it } from 'vitest';
import { isStaleAlarm } from '../src';

it.each([
  [-86_400_000, false],
  [600_000, false],
  [600_001, true],
])('an alarm that is %i ms old is stale: %s', (ageMs, expected) => {
  expect(isStaleAlarm(0, ageMs)).toBe(expected);
});
