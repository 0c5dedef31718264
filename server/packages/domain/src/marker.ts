import { z } from 'zod';
import { createTextSchema } from './text';

export const MAX_MARKER_LABEL_LENGTH = 32;
export const MAX_MARKER_NOTE_LENGTH = 200;

export const markerContentSchema = z.object({
  label: createTextSchema(1, MAX_MARKER_LABEL_LENGTH),
  colour: z.int().min(0).max(7),
  icon: z.int().min(0).max(5),
  note: createTextSchema(0, MAX_MARKER_NOTE_LENGTH).default(''),
  isShared: z.boolean().default(false),
});

export type MarkerContent = z.infer<typeof markerContentSchema>;

/**
 * Teammates' markers are synchronised in groups with the same first characters
 * of the ID. A group's version starts with those characters too.
 */
export const MARKER_GROUP_PREFIX_LENGTH = 2;
