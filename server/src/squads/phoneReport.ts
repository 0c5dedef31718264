import { entityIdSchema } from '@breachbell/companion';
import { MAX_SERVERS_PER_ACCOUNT } from '@breachbell/domain';
import { z } from 'zod';
import { idSchema, timeSchema } from '../schemas';

export const phoneReportSchema = z
  .object({
    servers: z
      .array(
        z.object({
          serverId: idSchema,
          isWatching: z
            .boolean()
            .describe("The phone receives this server's alarms by itself"),
          wipeTime: timeSchema.nullable(),
          missingEntityIds: z.array(entityIdSchema),
        }),
      )
      .max(MAX_SERVERS_PER_ACCOUNT)
      .describe('The shared servers'),
  })
  .meta({ id: 'PhoneReport' });

export type PhoneReport = z.infer<typeof phoneReportSchema>;
