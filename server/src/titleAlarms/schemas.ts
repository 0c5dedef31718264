import { MAX_ALARM_TITLE_LENGTH } from '@breachbell/companion';
import { z } from 'zod';
import { deviceInputSchema } from '../devices/schemas';
import { createGameTextSchema, idSchema } from '../schemas';
import { serverInputSchema } from '../servers/schemas';

export const titleAlarmParamsSchema = z.object({ alarmId: idSchema });

export const titleAlarmInputSchema = deviceInputSchema
  .pick({ muted: true, mutedUntil: true, alertPriority: true })
  .extend({
    gameServer: serverInputSchema.pick({
      gameServerId: true,
      ip: true,
      port: true,
      name: true,
    }),
    alarmTitle: createGameTextSchema(MAX_ALARM_TITLE_LENGTH),
  })
  .meta({ id: 'TitleAlarmInput' });

export type TitleAlarmInput = z.infer<typeof titleAlarmInputSchema>;
