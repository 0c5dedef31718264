import { isDeviceMuted } from '@breachbell/domain';
import { joinParts } from '../../utils/formatText';
import { formatShortTime } from '../../utils/formatTime';
import type { Device, TitleAlarm } from '../../types/device';
import type { Clock } from '../../utils/formatTime';

function describeAlarm(device: Device, clock: Clock): string {
  const { lastValue, mutedUntil, lastAlarmAt } = device;
  const state = lastValue ? 'Tripped' : 'Idle';
  if (isDeviceMuted(device, clock.currentTime) && mutedUntil !== null) {
    return `${state} · muted until ${formatShortTime(mutedUntil, clock)}`;
  }
  return joinParts(
    state,
    !lastValue &&
      lastAlarmAt !== null &&
      `tripped ${formatShortTime(lastAlarmAt, clock)}`,
  );
}

/** Returns the last known state of `device`, in the player's words. */
export function describeDevice(device: Device, clock: Clock): string {
  const { availability, type, lastValue, storage } = device;
  if (availability === 'missing') {
    return 'Not found. It may have been destroyed';
  }
  if (availability === 'refused') {
    return 'No access. Check your tool cupboard';
  }
  if (availability === null) {
    return 'Waiting for the server';
  }
  if (type === 'alarm') {
    return describeAlarm(device, clock);
  }
  if (type === 'switch') {
    return lastValue ? 'On' : 'Off';
  }
  return storage?.capacity
    ? `${storage.usedSlotCount} of ${storage.capacity} slots used`
    : 'No reading. Check its power';
}

export function describeTitleAlarm(alarm: TitleAlarm, clock: Clock): string {
  const { mutedUntil, lastAlarmAt } = alarm;
  return isDeviceMuted(alarm, clock.currentTime) && mutedUntil !== null
    ? `Muted until ${formatShortTime(mutedUntil, clock)}`
    : `Tripped ${formatShortTime(lastAlarmAt, clock)}`;
}
