import { alarmKindSchema } from '@breachbell/domain';
import { z } from 'zod';

export const historyEventSchema = z.object({
  id: z.string(),
  serverId: z.string(),
  deviceId: z.string().nullable(),
  /** The name at the time of the event, for a device that is removed later. */
  deviceName: z.string().nullable(),
  /** The squad member who shared the alarm. */
  senderName: z.string().nullable(),
  raidId: z.string().nullable(),
  type: z.enum(['raid', 'device', 'pairing', 'connection']),
  /** Absent from other types than `raid`, and in records of format 1. */
  alarmKind: alarmKindSchema.optional(),
  title: z.string(),
  message: z.string(),
  occurredAt: z.number(),
  receivedAt: z.number(),
  source: z.enum(['push', 'live']),
  read: z.boolean(),
});

export type HistoryEvent = z.infer<typeof historyEventSchema>;
export type EventType = HistoryEvent['type'];
