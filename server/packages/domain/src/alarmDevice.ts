import { z } from 'zod';
import { createTextSchema, isSameText } from './text';
import type { AlarmKind } from './alarm';

export const MAX_DEVICE_NAME_LENGTH = 32;

export const deviceNameSchema = createTextSchema(1, MAX_DEVICE_NAME_LENGTH);
export const alertPrioritySchema = z.enum(['high', 'normal']);

export type AlertPriority = z.infer<typeof alertPrioritySchema>;

/** The priority of an alarm at one time, which a mute overrides. */
export const alarmPrioritySchema = z.enum(['muted', 'normal', 'high']);

export type AlarmPriority = z.infer<typeof alarmPrioritySchema>;

export interface AlarmSettings {
  alarmTitle: string | null;
  alertPriority: AlertPriority;
  muted: boolean;
  /** End of a timed mute. `null` with `muted` means until unmuted. */
  mutedUntil: number | null;
}

export interface AlarmDevice extends AlarmSettings {
  entityId: string;
  name: string;
}

export function isDeviceMuted(
  device: Pick<AlarmSettings, 'muted' | 'mutedUntil'>,
  time: number,
): boolean {
  return (
    device.muted && (device.mutedUntil === null || time < device.mutedUntil)
  );
}

export function isHigherPriority(
  priority: AlarmPriority,
  otherPriority: AlarmPriority,
): boolean {
  const { options } = alarmPrioritySchema;
  return options.indexOf(priority) > options.indexOf(otherPriority);
}

/**
 * Returns the paired `devices` and the `titleAlarms`, which are known only by
 * their title, that could have sent `alarm`.
 */
export function findAlarmSources<
  Device extends AlarmDevice,
  TitleAlarm extends AlarmSettings,
>(
  alarm: { kind: AlarmKind; entityId: string | null; title: string },
  devices: readonly Device[],
  titleAlarms: readonly TitleAlarm[],
): (Device | TitleAlarm)[] {
  const hasTitle = ({ alarmTitle }: AlarmSettings) =>
    alarmTitle === alarm.title;
  if (alarm.entityId !== null) {
    const device = devices.find(({ entityId }) => entityId === alarm.entityId);
    return device ? [device] : titleAlarms.filter(hasTitle);
  }
  const titleMatches = [...devices, ...titleAlarms].filter(hasTitle);
  if (alarm.kind !== 'smartAlarm') {
    return titleMatches.length > 0
      ? titleMatches
      : devices.filter(({ name }) => isSameText(name, alarm.title));
  }
  const untitledDevices = devices.filter(
    ({ alarmTitle }) => alarmTitle === null,
  );
  if (titleMatches.length > 0) {
    return [...titleMatches, ...untitledDevices];
  }
  // The title is new: an untitled device has it, or another one was retitled.
  return untitledDevices.length > 0 ? [...devices] : [];
}

/** Returns the highest priority among `sources`, or `high` without any. */
export function getAlarmPriority(
  sources: readonly AlarmSettings[],
  time: number,
): AlarmPriority {
  if (sources.length === 0) {
    return 'high';
  }
  const unmutedSources = sources.filter(
    (source) => !isDeviceMuted(source, time),
  );
  if (unmutedSources.length === 0) {
    return 'muted';
  }
  return unmutedSources.some(({ alertPriority }) => alertPriority === 'high')
    ? 'high'
    : 'normal';
}
