import {
  entityIdSchema,
  MAX_ALARM_MESSAGE_LENGTH,
  MAX_ALARM_TITLE_LENGTH,
} from '@breachbell/companion';
import {
  alarmKindSchema,
  alertPrioritySchema,
  raidResponseSchema,
} from '@breachbell/domain';
import { z } from 'zod';
import { isPolledSchema } from '../events/schemas';
import { createGameTextSchema, idSchema, timeSchema } from '../schemas';
import { memberSchema } from '../squads/schemas';

const gameServerKeySchema = z
  .string()
  .regex(/^[\da-fA-F.:-]{1,64}$/, 'must be a UUID or ip:port');

export const alarmInputSchema = z
  .object({
    id: idSchema,
    serverId: idSchema,
    kind: alarmKindSchema,
    entityId: entityIdSchema.nullable(),
    title: createGameTextSchema(MAX_ALARM_TITLE_LENGTH),
    message: createGameTextSchema(MAX_ALARM_MESSAGE_LENGTH),
    occurredAt: timeSchema,
    isPolled: isPolledSchema,
    alertPriority: alertPrioritySchema
      .optional()
      .describe("The phone's result. Without it, the stored devices decide"),
  })
  .meta({ id: 'AlarmInput' });

export const raidResponseInputSchema = z
  .object({
    gameServerKey: gameServerKeySchema,
    alarmOccurredAt: timeSchema,
    response: raidResponseSchema,
    respondedAt: timeSchema,
  })
  .meta({ id: 'RaidResponseInput' });

export const squadRaidSchema = z
  .object({
    id: idSchema,
    gameServerKey: gameServerKeySchema,
    startedAt: timeSchema,
    lastAlarmAt: timeSchema,
    lastResendAt: timeSchema.nullable(),
    closedAt: timeSchema.nullable().describe('The first `falseAlarm` response'),
    members: z.array(
      memberSchema.extend({
        deliveredAt: timeSchema.nullable(),
        response: raidResponseSchema
          .nullable()
          .describe('Null again once an alarm has rung the member'),
        respondedAt: timeSchema.nullable(),
      }),
    ),
  })
  .meta({ id: 'SquadRaid' });

export type AlarmInput = z.infer<typeof alarmInputSchema>;
export type RaidResponseInput = z.infer<typeof raidResponseInputSchema>;
export type SquadRaid = z.infer<typeof squadRaidSchema>;
