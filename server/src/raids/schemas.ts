import {
  entityIdSchema,
  MAX_ALARM_MESSAGE_LENGTH,
  MAX_ALARM_TITLE_LENGTH,
} from '@breachbell/companion';
import {
  alarmKindSchema,
  alertOutcomeSchema,
  alertPrioritySchema,
  raidNoteSchema,
  raidResponseSchema,
} from '@breachbell/domain';
import { z } from 'zod';
import { alarmPayloadSchema, isPolledSchema } from '../events/schemas';
import { createGameTextSchema, idSchema, timeSchema } from '../schemas';
import { memberSchema } from '../squads/schemas';

const gameServerKeySchema = z
  .string()
  .regex(
    /^([\da-fA-F.:-]{1,64}|name:[^\0]{1,1024})$/,
    'must be a UUID, ip:port or name:<server name>',
  );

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

export const raidReportSchema = z
  .object({ alertOutcome: alertOutcomeSchema, note: raidNoteSchema })
  .partial()
  .refine((report) => Object.keys(report).length > 0, 'must not be empty')
  .meta({ id: 'RaidReport' });

export const squadRaidSchema = z
  .object({
    id: idSchema,
    gameServerKey: gameServerKeySchema,
    gameServer: alarmPayloadSchema.shape.gameServer,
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
        alertOutcome: alertOutcomeSchema
          .nullable()
          .describe('Null until the phone has reported'),
        note: z.string().nullable(),
      }),
    ),
  })
  .meta({ id: 'SquadRaid' });

export type AlarmInput = z.infer<typeof alarmInputSchema>;
export type RaidResponseInput = z.infer<typeof raidResponseInputSchema>;
export type RaidReport = z.infer<typeof raidReportSchema>;
export type SquadRaid = z.infer<typeof squadRaidSchema>;
