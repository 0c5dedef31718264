import { formatDayAndTime } from './formatTime';
import type { Clock } from './formatTime';
import type { KnownServer } from '../types/server';

export function describeLastAlarm({ lastAlarmAt }: KnownServer, clock: Clock) {
  return lastAlarmAt === null
    ? 'No alarms yet'
    : `Last alarm ${formatDayAndTime(lastAlarmAt, clock)}`;
}
