import { z } from 'zod';

// Text lengths are checked on input. Counting graphemes again on each load
// would dominate the time to open a map with thousands of markers.
export const markerFieldsSchema = z.object({
  id: z.string(),
  x: z.number(),
  y: z.number(),
  label: z.string(),
  colour: z.int(),
  icon: z.int(),
  note: z.string(),
  createdAt: z.number(),
  updatedAt: z.number(),
  /** Of the map that it was last saved on. `null` if an older app saved it. */
  wipeTime: z.number().nullable().default(null),
});

export const markerInputSchema = markerFieldsSchema.extend({
  serverId: z.string(),
  isShared: z.boolean(),
});

export const userMarkerSchema = markerInputSchema.extend({
  /** Why the backend rejected the last save, in the player's words. */
  refusalMessage: z.string().nullable(),
});

export type UserMarker = z.infer<typeof userMarkerSchema>;
