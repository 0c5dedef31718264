import { z } from 'zod';
import { createTextSchema, isSameText } from './text';
import type { AlarmKind } from './alarm';

export const MAX_DEVICE_NAME_LENGTH = 32;

export const deviceNameSchema = createTextSchema(1, MAX_DEVICE_NAME_LENGTH);
export const alertPrioritySchema = z.enum(['high', 'normal']);

export type AlertPriority = z.infer<typeof alertPrioritySchema>;

export interface AlarmDevice {
  entityId: string;
  name: string;
  alarmTitle: string | null;
  alertPriority: AlertPriority;
  muted: boolean;
  /** End of a timed mute. `null` with `muted` means until unmuted. */
  mutedUntil: number | null;
}

export function isDeviceMuted(device: AlarmDevice, time: number): boolean {
  return (
    device.muted && (device.mutedUntil === null || time < device.mutedUntil)
  );
}

/** Returns the members of `alarmDevices` that may have raised `alarm`. */
export function findCandidateDevices<Device extends AlarmDevice>(
  alarm: { kind: AlarmKind; entityId: string | null; title: string },
  alarmDevices: readonly Device[],
): Device[] {
  if (alarm.kind === 'live') {
    return alarmDevices.filter(({ entityId }) => entityId === alarm.entityId);
  }
  const titleMatches = alarmDevices.filter(
    ({ alarmTitle }) => alarmTitle === alarm.title,
  );
  if (titleMatches.length > 0) {
    return titleMatches;
  }
  const nameMatches = alarmDevices.filter(({ name }) =>
    isSameText(name, alarm.title),
  );
  if (nameMatches.length > 0 || alarm.kind === 'plugin') {
    return nameMatches;
  }
  return alarmDevices.filter(({ alarmTitle }) => alarmTitle === null);
}

/** Returns the highest priority among `candidates`, or `high` without any. */
export function getAlarmPriority(
  candidates: readonly AlarmDevice[],
  time: number,
): AlertPriority | 'muted' {
  if (candidates.length === 0) {
    return 'high';
  }
  const unmutedCandidates = candidates.filter(
    (device) => !isDeviceMuted(device, time),
  );
  if (unmutedCandidates.length === 0) {
    return 'muted';
  }
  return unmutedCandidates.some(({ alertPriority }) => alertPriority === 'high')
    ? 'high'
    : 'normal';
}
