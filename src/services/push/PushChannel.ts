import type { PushMessage } from '../../types/messages';

/** How many upstream IDs of one origin are kept to detect a repeated message. */
export const MAX_PROCESSED_MESSAGE_IDS = 1_000;

/** Resolves to whether the message's effects are stored. */
export type PushMessageHandler = (message: PushMessage) => Promise<boolean>;

/** A source of alarms and pairings. It may deliver a message repeatedly. */
export interface PushChannel {
  /** Starts delivery. The channel retries a failed registration itself. */
  register(): void;
  onMessage(handler: PushMessageHandler): void;
  /** Stops delivery to this process, and keeps the registration. */
  close(): void;
  /** Stops delivery and removes the registration. */
  unregister(): Promise<void>;
}
