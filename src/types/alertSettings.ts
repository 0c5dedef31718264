import { z } from 'zod';
import { soundIdSchema } from './sound';

/** The level to which `raisesAlarmVolume` raises Android's alarm volume. */
export const MIN_ALARM_VOLUME = 0.6;

const minuteOfDaySchema = z.int().min(0).max(1439);

export const alertSettingsSchema = z.object({
  sound: z.boolean(),
  soundId: soundIdSchema,
  raisesAlarmVolume: z.boolean().default(true),
  vibration: z.boolean(),
  flashLight: z.boolean(),
  quietHoursEnabled: z.boolean(),
  quietStart: minuteOfDaySchema,
  quietEnd: minuteOfDaySchema,
  raidsOverrideQuietHours: z.boolean(),
});

export type AlertSettings = z.infer<typeof alertSettingsSchema>;

export const DEFAULT_ALERT_SETTINGS: AlertSettings = {
  sound: true,
  soundId: 'air_raid',
  raisesAlarmVolume: true,
  vibration: true,
  flashLight: false,
  quietHoursEnabled: false,
  // Working hours, because a range over the night would defeat the app.
  quietStart: 9 * 60,
  quietEnd: 17 * 60,
  raidsOverrideQuietHours: false,
};
