import { isDeviceMuted, RAID_GAP_MS } from '@breachbell/domain';
import { joinParts } from '../../utils/formatText';
import { formatAge, formatShortTime } from '../../utils/formatTime';
import type { Device, TitleAlarm } from '../../types/device';
import type { Clock } from '../../utils/formatTime';

function describeAlarm(device: Device, clock: Clock): string {
  const { lastValue, lastAlarmAt } = device;
  if (lastValue) {
    return 'Tripped';
  }
  if (lastAlarmAt === null) {
    return 'Idle';
  }
  // Most sensors send a pulse, so the alarm is off again within a second.
  return clock.currentTime - lastAlarmAt < RAID_GAP_MS
    ? `Tripped ${formatAge(lastAlarmAt, clock)}`
    : `Idle · tripped ${formatShortTime(lastAlarmAt, clock)}`;
}

function describeValue(device: Device, clock: Clock): string {
  const { type, lastValue, storage } = device;
  if (type === 'alarm') {
    return describeAlarm(device, clock);
  }
  if (type === 'switch') {
    return lastValue ? 'On' : 'Off';
  }
  return storage?.capacity
    ? `${storage.usedSlotCount} of ${storage.capacity} slots used`
    : 'No power';
}

/** Returns the last known state of `device`, in the player's words. */
export function describeDevice(device: Device, clock: Clock): string {
  const { availability, mutedUntil } = device;
  if (availability === 'missing') {
    return 'Not found. It may have been destroyed';
  }
  if (availability === 'refused') {
    return 'No access. Check your tool cupboard';
  }
  if (availability === null) {
    return 'Waiting for the server';
  }
  return joinParts(
    describeValue(device, clock),
    isDeviceMuted(device, clock.currentTime) &&
      mutedUntil !== null &&
      `muted until ${formatShortTime(mutedUntil, clock)}`,
  );
}

export function describeTitleAlarm(alarm: TitleAlarm, clock: Clock): string {
  const { mutedUntil, lastAlarmAt } = alarm;
  return isDeviceMuted(alarm, clock.currentTime) && mutedUntil !== null
    ? `Muted until ${formatShortTime(mutedUntil, clock)}`
    : `Tripped ${formatShortTime(lastAlarmAt, clock)}`;
}
