import {
  displayNameSchema,
  inviteCodeSchema,
  squadNameSchema,
} from '@breachbell/domain';
import { z } from 'zod';
import { idSchema, timeSchema } from '../schemas';

export const squadInputSchema = z
  .object({ name: squadNameSchema, displayName: displayNameSchema })
  .meta({ id: 'SquadInput' });

export const memberInputSchema = z
  .object({ inviteCode: inviteCodeSchema, displayName: displayNameSchema })
  .meta({ id: 'MemberInput' });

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
    members: z.array(memberSchema.extend({ joinedAt: timeSchema })),
  })
  .meta({ id: 'Squad' });

export type SquadInput = z.infer<typeof squadInputSchema>;
export type MemberInput = z.infer<typeof memberInputSchema>;
export type Squad = z.infer<typeof squadSchema>;
