import { z } from 'zod';

/** `ready`, or why a squad's alarm would not ring a member's phone. */
export const readinessCodeSchema = z.enum([
  'ready',
  'notificationsOff',
  'soundOff',
  'volumeLow',
  'quietHours',
  'backgroundRestricted',
  'foregroundOnly',
  'alarmsOff',
  'snoozed',
]);

export type ReadinessCode = z.infer<typeof readinessCodeSchema>;
