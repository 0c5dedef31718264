import {
  describeRaidSize,
  getRaidBadge,
} from '../../../src/screens/Raid/describeRaid';
import { MINUTE_MS } from '../../../src/utils/durations';

const RAID = {
  startedAt: 0,
  lastAlarmAt: 0,
  alarmCount: 1,
  response: null,
  ringingSince: null,
};

describe('describeRaidSize', () => {
  it('omits the duration of a single alarm', () => {
    expect(describeRaidSize(RAID)).toBe('1 alarm');
  });

  it('gives the duration of several alarms', () => {
    const raid = { ...RAID, alarmCount: 3, lastAlarmAt: 7 * MINUTE_MS };

    expect(describeRaidSize(raid)).toBe('3 alarms in 7 min');
  });
});

describe('getRaidBadge', () => {
  it.each([
    [null, 9, 'Active'],
    [null, 10, undefined],
    ['confirmed', 0, 'Confirmed'],
    ['unavailable', 60, "Can't come"],
    ['falseAlarm', 0, 'False alarm'],
  ])(
    'labels the response %s after %i minutes as %s',
    (response, elapsedMinutes, expectedLabel) => {
      const raid = {
        ...RAID,
        response,
      };
      const clock = { currentTime: elapsedMinutes * MINUTE_MS };

      expect(getRaidBadge(raid, clock)?.label).toBe(expectedLabel);
    },
  );
});
