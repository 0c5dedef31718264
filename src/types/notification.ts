import { raidResponseSchema } from '@breachbell/domain';
import { z } from 'zod';
import type { SoundId } from './sound';

/** What a notification refers to, and so which screen a press opens. */
export const notificationTargetSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('raid'), raidId: z.string() }),
  z.object({ type: z.literal('server'), serverId: z.string() }),
  z.object({
    type: z.enum([
      'servers',
      'history',
      'squad',
      'drill',
      'account',
      'testAlert',
      'alarmTest',
      'keepAwake',
    ]),
  }),
  z.object({ type: z.literal('notificationListener') }),
]);

export const notificationActionIdSchema = z.enum([
  ...raidResponseSchema.options,
  'silence',
]);

export const alertContentSchema = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  subtitle: z.string().optional(),
  timestamp: z.number(),
  /** Notifications with the same `raid` target are displayed as one group. */
  target: notificationTargetSchema,
  /** Android displays at most three. None of them opens the app. */
  actions: z
    .array(z.object({ id: notificationActionIdSchema, label: z.string() }))
    .optional(),
});

export type AlertContent = z.infer<typeof alertContentSchema>;
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;
export type NotificationActionId = z.infer<typeof notificationActionIdSchema>;

export type NotificationStyle =
  /** Accompanies the `AlarmPlayer`, which plays `soundId` and vibrates. */
  | {
      type: 'alarm';
      soundId: SoundId | null;
      /** The player failed, so the notification plays `soundId` itself. */
      playsOwnSound?: boolean;
    }
  /** Uses the system's notification sound and vibration, once. */
  | { type: 'standard'; sound: boolean; vibration: boolean };

export interface AppNotification extends AlertContent {
  style: NotificationStyle;
  /** Silently replaces the text, if the notification is still displayed. */
  isUpdate?: boolean;
}

export interface NotificationInteraction {
  action: 'press' | 'dismiss' | NotificationActionId;
  target: NotificationTarget;
}
