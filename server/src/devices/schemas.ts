import {
  deviceTypeSchema,
  entityIdSchema,
  MAX_ALARM_TITLE_LENGTH,
} from '@breachbell/companion';
import {
  alertPrioritySchema,
  createTextSchema,
  MAX_DEVICE_NAME_LENGTH,
} from '@breachbell/domain';
import { z } from 'zod';
import { createGameTextSchema, idSchema, timeSchema } from '../schemas';

export const deviceParamsSchema = z.object({
  serverId: idSchema,
  entityId: entityIdSchema,
});

export const deviceInputSchema = z
  .object({
    type: deviceTypeSchema,
    // A phone can hold a name without a visible character. Rejecting it would
    // leave the alarm unsubscribed.
    name: createTextSchema(0, MAX_DEVICE_NAME_LENGTH),
    alarmTitle: createGameTextSchema(MAX_ALARM_TITLE_LENGTH).nullable(),
    muted: z.boolean(),
    mutedUntil: timeSchema.nullable(),
    alertPriority: alertPrioritySchema,
    pairedAt: timeSchema,
    lastValue: z
      .boolean()
      .nullable()
      .describe('Ignored for a known device on a backend-held connection'),
  })
  .meta({ id: 'DeviceInput' });

export const deviceSchema = z
  .object({ entityId: entityIdSchema, ...deviceInputSchema.shape })
  .meta({ id: 'Device' });

export type DeviceInput = z.infer<typeof deviceInputSchema>;
export type Device = z.infer<typeof deviceSchema>;
export type DeviceKey = z.infer<typeof deviceParamsSchema> & {
  accountId: string;
};
