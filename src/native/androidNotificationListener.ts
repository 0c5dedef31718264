import { DeviceEventEmitter, NativeModules } from 'react-native';
import type {
  ListenerDiagnostics,
  NotificationListener,
  PostedNotification,
} from '../services/platform/NotificationListener';

const NOTIFICATION_POSTED_EVENT = 'NotificationListener.notificationPosted';
const CONNECTION_CHANGED_EVENT = 'NotificationListener.connectionChanged';

/** The app's own Android module, NotificationListenerModule.kt. */
interface NotificationListenerModule {
  startListening(): void;
  stopListening(): void;
  /** Resolves to the JSON text of each `PostedNotification`. */
  getPendingNotifications(): Promise<string[]>;
  removePendingNotification(id: string): void;
  getDiagnostics(): Promise<ListenerDiagnostics>;
  openAccessSettings(): void;
  openCompanionAppListing(): void;
}

function subscribeToEvent(eventName: string, listener: () => void) {
  const subscription = DeviceEventEmitter.addListener(eventName, listener);
  return () => subscription.remove();
}

/** Returns `null` if the manifest of this build does not declare the service. */
export function createAndroidNotificationListener(): NotificationListener | null {
  const nativeModule: NotificationListenerModule | null | undefined =
    NativeModules.NotificationListener;
  if (!nativeModule) {
    return null;
  }
  return {
    startListening: () => nativeModule.startListening(),
    stopListening: () => nativeModule.stopListening(),
    getPendingNotifications: async () =>
      (await nativeModule.getPendingNotifications()).map(
        (json): PostedNotification => JSON.parse(json),
      ),
    removePendingNotification: (id) =>
      nativeModule.removePendingNotification(id),
    getDiagnostics: () => nativeModule.getDiagnostics(),
    onNotificationPosted: (listener) =>
      subscribeToEvent(NOTIFICATION_POSTED_EVENT, listener),
    onConnectionChange: (listener) =>
      subscribeToEvent(CONNECTION_CHANGED_EVENT, listener),
    openAccessSettings: () => nativeModule.openAccessSettings(),
    openCompanionAppListing: () => nativeModule.openCompanionAppListing(),
  };
}
