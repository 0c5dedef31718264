import { z } from 'zod';

export const soundIdSchema = z.enum(['air_raid', 'klaxon', 'bell', 'pulse']);

/** Also the name of the sound's file, without the extension. */
export type SoundId = z.infer<typeof soundIdSchema>;

export const ambientSoundIdSchema = z.enum(['rain', 'fan']);

/** A sleep sound, and the name of its file in `assets/sounds/ambient`. */
export type AmbientSoundId = z.infer<typeof ambientSoundIdSchema>;
