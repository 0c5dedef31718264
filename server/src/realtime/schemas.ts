import {
  deviceStateSchema,
  gameMarkerSchema,
  pollingTopicSchema,
  serverInfoSchema,
  teamSchema,
} from '@breachbell/companion';
import { z } from 'zod';
import { statusSchema } from '../connections/schemas';
import { errorDetailsSchema } from '../errors';
import { alarmPayloadSchema, pairingPayloadSchema } from '../events/schemas';
import { idSchema, timeSchema } from '../schemas';

export const clientEventsSchema = z
  .object({
    'server:connect': z.object({ serverId: idSchema }),
    'server:disconnect': z.object({ serverId: idSchema }),
    'server:watch': z.object({
      serverId: idSchema,
      topics: z
        .array(pollingTopicSchema)
        .max(pollingTopicSchema.options.length),
    }),
    'event:ack': z.object({ eventId: idSchema }),
  })
  .meta({ id: 'ClientEvents' });

export const serverEventsSchema = z
  .object({
    state: z.object({
      serverId: idSchema,
      status: statusSchema,
      detail: z
        .enum(['connectionLimit', 'playerBanned'])
        .optional()
        .describe('A narrower cause than `status.reason`'),
    }),
    info: z.object({
      serverId: idSchema,
      info: serverInfoSchema.meta({ id: 'ServerInfo' }),
    }),
    team: z.object({
      serverId: idSchema,
      team: teamSchema.meta({ id: 'Team' }),
      lastSeenTimes: z
        .record(z.string(), timeSchema)
        .describe(
          'When the backend last saw each member online, by platform ID',
        ),
    }),
    markers: z.object({
      serverId: idSchema,
      markers: z.array(gameMarkerSchema.meta({ id: 'GameMarker' })),
    }),
    device: z.object({
      serverId: idSchema,
      device: deviceStateSchema.meta({ id: 'DeviceState' }),
    }),
    alarm: alarmPayloadSchema,
    pairing: pairingPayloadSchema,
    squad: z.object({
      change: z.enum(['members', 'raids', 'markers', 'status', 'drill']),
    }),
  })
  .meta({ id: 'ServerEvents' });

export const acknowledgementSchema = z
  .object({ error: z.union([errorDetailsSchema, z.null()]) })
  .meta({ id: 'Acknowledgement' });

export type ClientPayloads = z.infer<typeof clientEventsSchema>;
export type ServerPayloads = z.infer<typeof serverEventsSchema>;
export type Acknowledgement = z.infer<typeof acknowledgementSchema>;
