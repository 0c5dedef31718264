import { entityIdSchema } from '@breachbell/companion';
import {
  displayNameSchema,
  inviteCodeSchema,
  readinessCodeSchema,
  squadNameSchema,
} from '@breachbell/domain';
import { z } from 'zod';
import { alarmPayloadSchema } from '../events/schemas';
import { idSchema, timeSchema } from '../schemas';

export const squadInputSchema = z
  .object({ name: squadNameSchema, displayName: displayNameSchema })
  .meta({ id: 'SquadInput' });

export const memberInputSchema = z
  .object({
    inviteCode: inviteCodeSchema,
    displayName: displayNameSchema,
    shouldLeaveSquad: z
      .boolean()
      .optional()
      .describe(
        "Leaves the caller's current squad, but only if the join succeeds",
      ),
  })
  .meta({ id: 'MemberInput' });

export const memberChangesSchema = z
  .object({ displayName: displayNameSchema, isWebhookShared: z.boolean() })
  .partial()
  .refine((changes) => Object.keys(changes).length > 0, 'must not be empty')
  .meta({ id: 'MemberChanges' });

export const memberSchema = z.object({
  memberId: idSchema,
  displayName: z.string(),
  isSelf: z.boolean(),
});

export const squadSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    inviteCode: z.string(),
    inviteCodeExpiresAt: timeSchema,
    isWebhookShared: z
      .boolean()
      .describe(
        "The caller shares the webhook alarms that name none of the caller's servers",
      ),
    members: z.array(memberSchema.extend({ joinedAt: timeSchema })),
  })
  .meta({ id: 'Squad' });

const alarmSourceSchema = z
  .object({
    gameServer: alarmPayloadSchema.shape.gameServer,
    wipeTime: timeSchema
      .nullable()
      .describe('The latest wipe that a member or the service has seen'),
    canDetectWipe: z
      .boolean()
      .describe('A watcher has a live connection, so `wipeTime` is current'),
    alarmCount: z
      .int()
      .describe(
        'Unmuted alarms of the priority `high` that exist, unless a wipe went undetected',
      ),
    members: z
      .array(
        memberSchema.extend({
          watchedBy: z.enum(['service', 'phone']).nullable(),
          alarmEntityIds: z.array(entityIdSchema),
        }),
      )
      .describe('The members who share this game server'),
  })
  .meta({ id: 'AlarmSource' });

export const squadStatusSchema = z
  .object({
    members: z.array(
      memberSchema.extend({
        isConnected: z.boolean(),
        lastContactAt: timeSchema.nullable(),
        readinessCode: readinessCodeSchema
          .nullable()
          .describe('Null until the phone has reported'),
        hasSharedWebhook: z
          .boolean()
          .describe("The member's webhook exists and has sent a shared alarm"),
      }),
    ),
    alarmSources: z.array(alarmSourceSchema),
  })
  .meta({ id: 'SquadStatus' });

export type AlarmSource = z.infer<typeof alarmSourceSchema>;
export type SquadStatus = z.infer<typeof squadStatusSchema>;
export type SquadInput = z.infer<typeof squadInputSchema>;
export type MemberInput = z.infer<typeof memberInputSchema>;
export type MemberChanges = z.infer<typeof memberChangesSchema>;
export type Squad = z.infer<typeof squadSchema>;
