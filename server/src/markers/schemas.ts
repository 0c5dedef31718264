import { markerContentSchema } from '@breachbell/domain';
import { z } from 'zod';
import { idSchema, timeSchema } from '../schemas';

export const markerInputSchema = z
  .object({
    id: idSchema,
    serverId: idSchema,
    x: z.number(),
    y: z.number(),
    ...markerContentSchema.shape,
    createdAt: timeSchema,
    updatedAt: timeSchema,
  })
  .meta({ id: 'MarkerInput' });

export const squadMarkerSchema = z
  .object({
    ...markerInputSchema.omit({ serverId: true, isShared: true }).shape,
    gameServerKey: z.string().describe("The key of the caller's own server"),
    authorName: z.string(),
  })
  .meta({ id: 'SquadMarker' });

export type MarkerInput = z.infer<typeof markerInputSchema>;
export type SquadMarker = z.infer<typeof squadMarkerSchema>;
