import { entityIdSchema } from '@breachbell/companion';
import {
  MAX_DEVICES_PER_ACCOUNT,
  MAX_SERVERS_PER_ACCOUNT,
  readinessCodeSchema,
} from '@breachbell/domain';
import { z } from 'zod';
import { idSchema, timeSchema } from '../schemas';

export const phoneReportSchema = z
  .object({
    readinessCode: readinessCodeSchema,
    hasSharedWebhook: z
      .boolean()
      .optional()
      .describe(
        'A shared alarm of the priority `high` has come through the webhook since the last known wipe',
      ),
    servers: z
      .array(
        z.object({
          serverId: idSchema,
          isWatching: z
            .boolean()
            .describe("The phone receives this server's alarms by itself"),
          isLive: z
            .boolean()
            .optional()
            .describe('The phone has a live connection, which reports a wipe'),
          wipeTime: timeSchema.nullable(),
          missingEntityIds: z.array(entityIdSchema),
          titleAlarmCount: z
            .int()
            .min(0)
            .max(MAX_DEVICES_PER_ACCOUNT)
            .describe('Alarms of the priority `high` that have no entity ID'),
        }),
      )
      .max(MAX_SERVERS_PER_ACCOUNT)
      .describe('The shared servers'),
  })
  .meta({ id: 'PhoneReport' });

export type PhoneReport = z.infer<typeof phoneReportSchema>;
