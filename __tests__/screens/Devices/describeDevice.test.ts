import { describeDevice } from '../../../src/screens/Devices/describeDevice';
import { HOUR_MS } from '../../../src/utils/durations';
import { START_TIME } from '../../../test/factories';

const CLOCK = { currentTime: START_TIME, uses24HourClock: true };
const IDLE_ALARM = {
  type: 'alarm',
  availability: 'available',
  lastValue: false,
  lastAlarmAt: null,
  muted: false,
  mutedUntil: null,
  storage: null,
};

it.each([
  [{}, 'Idle'],
  [{ lastValue: true, lastAlarmAt: START_TIME }, 'Tripped'],
  [{ lastAlarmAt: START_TIME - HOUR_MS }, 'Idle · tripped 03:00'],
  [
    { muted: true, mutedUntil: START_TIME + HOUR_MS },
    'Idle · muted until 05:00',
  ],
  [{ muted: true, mutedUntil: START_TIME - HOUR_MS }, 'Idle'],
  [{ lastAlarmAt: START_TIME - 2_000 }, 'Tripped just now'],
  [
    { type: 'switch', muted: true, mutedUntil: START_TIME + HOUR_MS },
    'Off · muted until 05:00',
  ],
  [{ availability: null }, 'Waiting for the server'],
  [{ availability: 'missing' }, 'Not found. It may have been destroyed'],
  [{ availability: 'refused' }, 'No access. Check your tool cupboard'],
  [{ type: 'switch', lastValue: true }, 'On'],
  [{ type: 'switch' }, 'Off'],
  [
    { type: 'storage', storage: { usedSlotCount: 0, capacity: 29 } },
    '0 of 29 slots used',
  ],
  [{ type: 'storage', storage: { usedSlotCount: 0, capacity: 0 } }, 'No power'],
])('describes %j as "%s"', (fields, expectedText) => {
  expect(describeDevice({ ...IDLE_ALARM, ...fields }, CLOCK)).toBe(
    expectedText,
  );
});
