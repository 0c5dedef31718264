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

/**
 * Identifies an alarm by its device, or by its title if it has none. The
 * destruction of a device is another alarm than its trips.
 */
export function getAlarmKey(alarm: {
  kind?: AlarmKind;
  entityId: string | null;
  title: string;
}): string {
  if (alarm.entityId === null) {
    return `title:${alarm.title}`;
  }
  const prefix = alarm.kind === 'destroyed' ? 'destroyed' : 'entity';
  return `${prefix}:${alarm.entityId}`;
}

/** Each connection notices a destroyed device at another time. */
export function getDuplicateWindowMs(kind: AlarmKind): number {
  return kind === 'destroyed' ? STALE_ALARM_AGE_MS : DUPLICATE_WINDOW_MS;
}
