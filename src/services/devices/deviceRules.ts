import { DEFAULT_ALARM_TITLE } from '@breachbell/companion';
import { deviceNameSchema, MAX_DEVICE_NAME_LENGTH } from '@breachbell/domain';
import { HOUR_MS } from '../../utils/durations';
import { shortenName } from '../../utils/formatText';
import type { Device } from '../../types/device';

export const LOW_UPKEEP_MS = 6 * HOUR_MS;

const GENERIC_ALARM_NAME_PATTERN = /^Smart Alarm( \d+)?$/;

export function isDeviceUnavailable({ availability }: Device): boolean {
  return availability === 'missing' || availability === 'refused';
}

/** Numbers the game's generic name if `otherDevices` already use it. */
export function getUniqueDeviceName(
  baseName: string,
  otherDevices: readonly Device[],
): string {
  const usedNames = new Set(otherDevices.map(({ name }) => name));
  let name = baseName;
  for (let number = 2; usedNames.has(name); number += 1) {
    name = `${baseName} ${number}`;
  }
  // The backend would reject a name that is too long, and so never subscribe.
  return deviceNameSchema.safeParse(name).success ? name : baseName;
}

/** An alarm that the player has not named takes its title from the game. */
export function getNameForAlarmTitle(
  { name }: Device,
  alarmTitle: string,
  otherDevices: readonly Device[],
): string {
  if (
    !GENERIC_ALARM_NAME_PATTERN.test(name) ||
    alarmTitle === DEFAULT_ALARM_TITLE
  ) {
    return name;
  }
  return getUniqueDeviceName(
    shortenName(alarmTitle, MAX_DEVICE_NAME_LENGTH),
    otherDevices,
  );
}
