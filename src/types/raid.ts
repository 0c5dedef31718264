import { raidResponseSchema } from '@breachbell/domain';
import { z } from 'zod';

export const raidSchema = z.object({
  id: z.string(),
  serverId: z.string(),
  startedAt: z.number(),
  lastAlarmAt: z.number(),
  alarmCount: z.number(),
  /** Copied from its event, so that the Raid screen does not need History. */
  lastAlarm: z.object({
    eventId: z.string(),
    deviceId: z.string().nullable(),
    title: z.string(),
    message: z.string(),
  }),
  answer: z
    .object({ response: raidResponseSchema, respondedAt: z.number() })
    .nullable(),
  silencedAt: z.number().nullable(),
});

export type Raid = z.infer<typeof raidSchema>;
