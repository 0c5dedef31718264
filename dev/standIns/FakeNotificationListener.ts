import { makeAutoObservable, observableRef, reaction } from 'mobx';
import type { PhoneSettings } from './phoneSettings';
import type {
  ListenerDiagnostics,
  NotificationListener,
  PostedNotification,
} from '../../src/services/platform/NotificationListener';

export const COMPANION_APP_PACKAGE = 'com.facepunch.rust.companion';

export interface SystemNotification extends Omit<PostedNotification, 'id'> {
  packageName: string;
  key: string;
}

/** What the Kotlin service keeps in its preferences, across processes. */
interface ListenerState {
  isEnabled: boolean;
  pendingNotifications: readonly PostedNotification[];
}

/** Android's notification access, and the Kotlin service behind it. */
export class FakeNotificationListener implements NotificationListener {
  state: ListenerState = { isEnabled: false, pendingNotifications: [] };
  private postingCount = 0;

  constructor(private readonly settings: PhoneSettings) {
    makeAutoObservable<this, 'settings'>(this, {
      settings: false,
      state: observableRef,
    });
  }

  private get isConnected(): boolean {
    return this.state.isEnabled && this.settings.allowsNotificationAccess;
  }

  /** Acts as any app on the phone that shows a notification. */
  postNotification({ packageName, key, ...fields }: SystemNotification): void {
    if (this.isConnected && packageName === COMPANION_APP_PACKAGE) {
      const id = `${key}|${fields.postedAt}`;
      this.removePendingNotification(id);
      this.setPending([...this.state.pendingNotifications, { ...fields, id }]);
      this.postingCount += 1;
    }
  }

  startListening(): void {
    this.state = { ...this.state, isEnabled: true };
  }

  stopListening(): void {
    this.state = { isEnabled: false, pendingNotifications: [] };
  }

  async getPendingNotifications(): Promise<PostedNotification[]> {
    return [...this.state.pendingNotifications];
  }

  removePendingNotification(id: string): void {
    this.setPending(
      this.state.pendingNotifications.filter((item) => item.id !== id),
    );
  }

  async getDiagnostics(): Promise<ListenerDiagnostics> {
    return {
      isCompanionAppInstalled: this.settings.isCompanionAppInstalled,
      isAccessGranted: this.settings.allowsNotificationAccess,
      isConnected: this.isConnected,
    };
  }

  onNotificationPosted(listener: () => void): () => void {
    return reaction(() => this.postingCount, listener);
  }

  onConnectionChange(listener: () => void): () => void {
    return reaction(() => this.isConnected, listener);
  }

  // A settings page acts as a player who makes the change that the app suggests.
  openAccessSettings(): void {
    if (!this.settings.isAccessRestricted) {
      this.settings.allowsNotificationAccess = this.state.isEnabled;
    }
  }

  openCompanionAppListing(): void {
    this.settings.isCompanionAppInstalled = true;
  }

  private setPending(pendingNotifications: PostedNotification[]): void {
    this.state = { ...this.state, pendingNotifications };
  }
}
