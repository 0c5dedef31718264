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
    wipeTime: timeSchema
      .nullable()
      .default(null)
      .describe('The wipe of the map that the marker was last saved on'),
  })
  .meta({ id: 'MarkerInput' });

export const squadMarkerSchema = z
  .object({
    ...markerInputSchema.omit({ serverId: true, isShared: true }).shape,
    gameServerKey: z.string().describe("The key of the caller's own server"),
    authorName: z.string(),
  })
  .meta({ id: 'SquadMarker' });

export const squadMarkersQuerySchema = z.object({
  versions: z
    .string()
    .regex(/^[\da-f,]*$/, 'must be comma-separated versions')
    .default('')
    .describe("The previous response's `versions`, joined by commas"),
});

export const squadMarkerListSchema = z.object({
  markers: z
    .array(squadMarkerSchema)
    .describe('The markers of each group whose version the request lacked'),
  versions: z
    .array(z.string())
    .describe(
      'The version of every group. A group has the markers whose IDs start with the same two characters as its version',
    ),
});

export type SquadMarkerList = z.infer<typeof squadMarkerListSchema>;
export type MarkerInput = z.infer<typeof markerInputSchema>;
