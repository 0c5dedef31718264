import { z } from 'zod';

export const DUPLICATE_WINDOW_MS = 10_000;
const STALE_ALARM_AGE_MS = 10 * 60_000;

/**
 * `live` is an entity broadcast, which has an entity ID and no title.
 * `smartAlarm` is its push copy, which has a title and no entity ID.
 * `plugin` is a push without a corresponding broadcast.
 * `death` is the push for the death of the player's character.
 * `destroyed` is a Smart Alarm that the game server no longer finds.
 */
export const alarmKindSchema = z.enum([
  'live',
  'smartAlarm',
  'plugin',
  'death',
  'destroyed',
]);

export type AlarmKind = z.infer<typeof alarmKindSchema>;

export function isStaleAlarm(occurredAt: number, currentTime: number): boolean {
  return currentTime - occurredAt > STALE_ALARM_AGE_MS;
}

/** Identifies an alarm by its device, or by its title if it has none. */
export function getAlarmKey(alarm: {
  entityId: string | null;
  title: string;
}): string {
  return alarm.entityId === null
    ? `title:${alarm.title}`
    : `entity:${alarm.entityId}`;
}
