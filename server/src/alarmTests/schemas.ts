import { MAX_DEVICES_PER_ACCOUNT } from '@breachbell/domain';
import { z } from 'zod';
import { idSchema } from '../schemas';

const MAX_ALARM_KEY_LENGTH = 512;

const alarmKeySchema = z
  .string()
  .max(MAX_ALARM_KEY_LENGTH)
  .regex(/^(entity|title):[^\0]+$/, 'must start with entity: or title:');

export const alarmTestParamsSchema = z.object({
  serverId: idSchema,
  testId: idSchema,
});

export const alarmTestInputSchema = z
  .object({ alarmKeys: z.array(alarmKeySchema).max(MAX_DEVICES_PER_ACCOUNT) })
  .meta({ id: 'AlarmTestInput' });
