import { z } from 'zod';
import { markerFieldsSchema } from './marker';
import type { ApiSchemas } from '../services/api/apiTypes';

export type Squad = ApiSchemas['Squad'];
export type SquadMember = Squad['members'][number];
export type Drill = ApiSchemas['Drill'];
export type SquadStatus = ApiSchemas['SquadStatus'];
export type MemberStatus = SquadStatus['members'][number];
export type AlarmSource = ApiSchemas['AlarmSource'];
export type SquadMarker = ApiSchemas['SquadMarker'];
export type SquadRaid = ApiSchemas['SquadRaid'];
export type SquadRaidMember = SquadRaid['members'][number];

export const squadSchema: z.ZodType<Squad> = z.object({
  id: z.string(),
  name: z.string(),
  inviteCode: z.string(),
  inviteCodeExpiresAt: z.number(),
  isWebhookShared: z.boolean().default(false),
  members: z.array(
    z.object({
      memberId: z.string(),
      displayName: z.string(),
      joinedAt: z.number(),
      isSelf: z.boolean(),
    }),
  ),
});

export const squadMarkerSchema: z.ZodType<SquadMarker> =
  markerFieldsSchema.extend({
    gameServerKey: z.string(),
    authorName: z.string(),
  });
