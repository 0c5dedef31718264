import { deviceStateSchema, deviceTypeSchema } from '@breachbell/companion';
import { alertPrioritySchema } from '@breachbell/domain';
import { z } from 'zod';

/** The fields that the backend also stores. */
export const deviceInputSchema = z.object({
  type: deviceTypeSchema,
  name: z.string(),
  /** The title set in the game, which only the alarm's push copy carries. */
  alarmTitle: z.string().nullable(),
  alertPriority: alertPrioritySchema,
  muted: z.boolean(),
  mutedUntil: z.number().nullable(),
  pairedAt: z.number(),
  lastValue: z.boolean().nullable(),
});

export const deviceSchema = deviceInputSchema.extend({
  id: z.string(),
  serverId: z.string(),
  entityId: z.string(),
  /** `null` until the game server has answered for this device. */
  availability: deviceStateSchema.shape.availability.nullable(),
  storage: deviceStateSchema.shape.storage,
  isLowUpkeepReported: z.boolean(),
  isDecayReported: z.boolean().default(false),
  /** An upkeep warning fell due during a mute, and notifies when that ends. */
  isUpkeepNoticePending: z.boolean().default(false),
  lastAlarmAt: z.number().nullable(),
  /**
   * A removed or declined alarm is hidden and muted, and stays subscribed: only
   * its broadcast distinguishes its push from that of another alarm.
   */
  isRemoved: z.boolean().default(false),
  /** A pinned switch is among the Raid screen's defences. */
  isPinned: z.boolean().default(false),
});

export type Device = z.infer<typeof deviceSchema>;

/** An alarm without a paired device, which is known only by its title. */
export const titleAlarmSchema = deviceSchema
  .pick({
    id: true,
    serverId: true,
    name: true,
    alertPriority: true,
    muted: true,
    mutedUntil: true,
  })
  .extend({
    alarmTitle: z.string(),
    firstAlarmAt: z.number(),
    lastAlarmAt: z.number(),
  });

export type TitleAlarm = z.infer<typeof titleAlarmSchema>;
export type AlarmSource = Device | TitleAlarm;

export function isDevice(source: AlarmSource): source is Device {
  return 'entityId' in source;
}
