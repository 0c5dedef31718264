import { raidResponseSchema } from '@breachbell/domain';
import { z } from 'zod';

const nullableTimeSchema = z.number().nullable().default(null);

/** What a notification and the Raid screen say about one alarm. */
const alarmSummarySchema = z.object({
  eventId: z.string(),
  deviceId: z.string().nullable(),
  deviceName: z.string().nullable().default(null),
  senderName: z.string().nullable().default(null),
  title: z.string(),
  message: z.string(),
});

export const raidSchema = z.object({
  id: z.string(),
  serverId: z.string(),
  startedAt: z.number(),
  lastAlarmAt: z.number(),
  alarmCount: z.number(),
  /** Copied from its event, so that the Raid screen does not need History. */
  lastAlarm: alarmSummarySchema,
  /** The distinct alarms in order of arrival, each with its first event. */
  sources: z
    .array(z.object({ alarmKey: z.string(), eventId: z.string() }))
    .default([]),
  /** When the latest alarm reached the phone. `null` for a missed raid. */
  lastAlertAt: nullableTimeSchema,
  /** `null` while the raid does not ring. */
  ringingSince: nullableTimeSchema,
  /** The response and Silence are reset when the raid rings again. */
  response: raidResponseSchema.nullable().default(null),
  respondedAt: nullableTimeSchema,
  silencedAt: nullableTimeSchema,
  /** The length of `sources` at `respondedAt` and at `silencedAt`. */
  respondedSourceCount: z.number().default(0),
  silencedSourceCount: z.number().default(0),
});

export type AlarmSummary = z.infer<typeof alarmSummarySchema>;
export type Raid = z.infer<typeof raidSchema>;
