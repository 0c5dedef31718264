import { isDevice } from '../types/device';
import { useStores } from './useStores';
import type { AlarmSource } from '../types/device';
import type { AlertPriority } from '@breachbell/domain';

/** Changes a paired device, or an alarm that is known only by its title. */
export function useAlarmSettings() {
  const { devices, titleAlarms, scheduler } = useStores();
  return {
    setPriority: (source: AlarmSource, alertPriority: AlertPriority) =>
      isDevice(source)
        ? devices.updateAndUploadDevice(source.id, { alertPriority })
        : titleAlarms.updateAlarm(source, { alertPriority }),
    /** A `durationMs` of `null` mutes it until it is unmuted. */
    muteSource: (source: AlarmSource, durationMs: number | null) =>
      isDevice(source)
        ? devices.muteDevice(source.id, durationMs)
        : titleAlarms.updateAlarm(source, {
            muted: true,
            mutedUntil: durationMs && scheduler.getTime() + durationMs,
          }),
    unmuteSource: (source: AlarmSource) =>
      isDevice(source)
        ? devices.unmuteDevice(source.id)
        : titleAlarms.updateAlarm(source, { muted: false, mutedUntil: null }),
  };
}
