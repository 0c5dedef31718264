/** A notification of the official Rust+ app, as Android showed it. */
export interface PostedNotification {
  /** Android's key and `postedAt`. A later notification can reuse the key. */
  id: string;
  postedAt: number;
  isGroupSummary: boolean;
  /** `null` before Android 8. */
  channelId: string | null;
  title: string | null;
  text: string | null;
  /** The push's JSON text. A pairing's contains a player token. */
  body: string | null;
}

export interface ListenerDiagnostics {
  isCompanionAppInstalled: boolean;
  isAccessGranted: boolean;
  /** Android has bound the service, and passes it notifications. */
  isConnected: boolean;
}

/** Android's notification listener. It keeps only the Rust+ app's postings. */
export interface NotificationListener {
  /** Listens now and after each restart, once access is granted. Idempotent. */
  startListening(): void;
  /** Also erases the pending notifications. */
  stopListening(): void;
  /** A notification stays pending, across restarts, until it is removed. */
  getPendingNotifications(): Promise<PostedNotification[]>;
  removePendingNotification(id: string): void;
  getDiagnostics(): Promise<ListenerDiagnostics>;
  /** Each returns the function that unsubscribes. */
  onNotificationPosted(listener: () => void): () => void;
  onConnectionChange(listener: () => void): () => void;
  openAccessSettings(): void;
  openCompanionAppListing(): void;
}
